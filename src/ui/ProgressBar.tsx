import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from './theme';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
      </View>
      <Text variant="caption" color="secondaryText" isCentered style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 8, paddingHorizontal: 16, paddingTop: 8 },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.separator },
  fill: { height: '100%', backgroundColor: colors.accent },
  label: { fontVariant: ['tabular-nums'] },
}));
