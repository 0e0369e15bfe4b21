import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PERIOD_SECONDS } from '../core/totp';
import { formatSecondsLeft } from '../ui/format';
import { Ring } from '../ui/Ring';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { useRemainingSeconds } from './useCountdown';

const MAX_URGENT_SECONDS = 5;
const FONT_SIZE_RATIO = 0.37;

export function CountdownRing({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  const remainingSeconds = useRemainingSeconds();
  const isUrgent = remainingSeconds <= MAX_URGENT_SECONDS;

  return (
    <View accessible role="progressbar" aria-label={formatSecondsLeft(remainingSeconds)}>
      <Ring
        fraction={remainingSeconds / PERIOD_SECONDS}
        color={isUrgent ? colors.danger : colors.accent}
        size={size}
      />
      <Text
        variant="label"
        color={isUrgent ? 'danger' : 'secondaryText'}
        isCentered
        style={[styles.seconds, { fontSize: size * FONT_SIZE_RATIO, lineHeight: size }]}
      >
        {remainingSeconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  seconds: { ...StyleSheet.absoluteFill, fontVariant: ['tabular-nums'] },
});
