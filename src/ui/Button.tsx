import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useTheme } from './theme';
import {
  CONTROL_HEIGHT,
  CONTROL_RADIUS,
  getRoundedStyle,
  MIN_TOUCH_SIZE,
  type ColorName,
} from './tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentTint' },
  plain: { foreground: 'accent', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** A capsule that is as wide as its label. */
  isCompact?: boolean;
  /** Shows a spinner instead of the icon and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  const textVariant = variant === 'plain' ? 'body' : 'headline';

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isCompact ? COMPACT_HIT_SLOP : undefined}
      style={[
        styles.button,
        isCompact && styles.compact,
        background === null ? styles.plain : { backgroundColor: colors[background] },
      ]}
      onPress={onPress}
    >
      {isBusy && <Spinner color={foreground} />}
      {!isBusy && !isLargeText && icon && <Icon icon={icon} color={foreground} size={20} />}
      <Text
        variant={isCompact ? 'label' : textVariant}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const COMPACT_HEIGHT = 34;
const COMPACT_HIT_SLOP = (MIN_TOUCH_SIZE - COMPACT_HEIGHT) / 2;

const styles = StyleSheet.create({
  button: {
    ...getRoundedStyle(CONTROL_RADIUS),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  compact: {
    minHeight: COMPACT_HEIGHT,
    borderRadius: COMPACT_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  plain: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});
