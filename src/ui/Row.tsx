import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import {
  CONTROL_HEIGHT,
  FIXED_COLORS,
  getRoundedStyle,
  TILE_COLORS,
  type ColorName,
} from './tokens';
import { Touchable } from './Touchable';

export interface RowProps {
  label: string;
  labelColor?: ColorName;
  tile?: { icon: LucideIcon; color: keyof typeof TILE_COLORS };
  /** Shown under the label. */
  detail?: ReactNode;
  /** Shown after the label, or under it at the accessibility text sizes. */
  value?: string;
  valueColor?: ColorName;
  accessory?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => unknown;
}

/** A row of a `Section`. It is a button if it has `onPress`. */
export function Row({
  label,
  labelColor,
  tile,
  detail,
  value,
  valueColor = 'secondaryText',
  accessory,
  hasChevron = false,
  isDisabled,
  onPress,
}: RowProps): ReactNode {
  const { isLargeText } = useTheme();
  const hasInlineValue = value !== undefined && !isLargeText;

  const content = (
    <>
      {tile && (
        <View aria-hidden style={[styles.tile, { backgroundColor: TILE_COLORS[tile.color] }]}>
          <tile.icon color={FIXED_COLORS.white} size={18} />
        </View>
      )}
      <View style={hasInlineValue ? styles.fixedLabel : styles.flexibleLabel}>
        <Text color={labelColor}>{label}</Text>
        {detail}
        {value !== undefined && isLargeText && <Text color={valueColor}>{value}</Text>}
      </View>
      <View style={[styles.trailing, hasInlineValue && styles.flexibleLabel]}>
        {hasInlineValue && (
          <Text color={valueColor} numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        )}
        {accessory}
        {hasChevron && <Icon icon={ChevronRight} color="secondaryText" size={18} />}
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={value === undefined ? label : `${label}, ${value}`}
      feedback="fill"
      disabled={isDisabled}
      style={styles.row}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 13,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 9,
  },
  tile: {
    ...getRoundedStyle(8),
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fixedLabel: { flexShrink: 1 },
  flexibleLabel: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
  value: { flexShrink: 1 },
});
