import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/Card';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { CARD_GAP, getRoundedStyle } from '../../ui/tokens';
import { useScreenInsets } from '../../ui/useScreenInsets';
import { MIN_ROW_HEIGHT } from './RowContent';

const ROW_OPACITIES = [1, 0.7, 0.4];

export function LoadingRows(): ReactNode {
  const styles = useStyles();
  const { screenMargin } = useTheme();
  const insets = useScreenInsets();
  const padding = {
    paddingLeft: insets.left + screenMargin,
    paddingRight: insets.right + screenMargin,
  };

  return (
    <View accessible role="progressbar" aria-label="Loading entries" style={[styles.list, padding]}>
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.icon} />
          <View style={styles.texts}>
            <View style={styles.name} />
            <View style={styles.code} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: CARD_GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, height: MIN_ROW_HEIGHT, padding: 16 },
  icon: { ...getRoundedStyle(12), width: 44, height: 44, backgroundColor: colors.separator },
  texts: { gap: 9 },
  name: { width: 90, height: 12, borderRadius: 6, backgroundColor: colors.separator },
  code: { width: 130, height: 22, borderRadius: 6, backgroundColor: colors.separator },
}));
