import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppStore } from '../../stores/storeContext';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { CARD_GAP, CONTROL_RADIUS, getRoundedStyle } from '../../ui/tokens';
import { BuyButton } from '../paywall/BuyButton';
import { formatDaysLeft } from '../../ui/format';
import { COLUMN_GAP } from './rowLayout';

const MAX_DAYS_LEFT = 3;

export function TrialBanner(): ReactNode {
  const styles = useStyles();
  const { access, daysLeft } = useAppStore('entitlement', (state) => state);
  if (access !== 'trial' || daysLeft > MAX_DAYS_LEFT) return null;

  return (
    <View style={styles.banner}>
      <Text variant="label" color="accent" style={styles.text}>
        {formatDaysLeft(daysLeft)} in trial
      </Text>
      <BuyButton />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    ...getRoundedStyle(CONTROL_RADIUS),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginHorizontal: COLUMN_GAP / 2,
    marginBottom: CARD_GAP,
    padding: 7,
    paddingLeft: 16,
    backgroundColor: colors.accentTint,
  },
  text: { flexShrink: 1 },
}));
