import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from './theme';
import { getRoundedStyle, MIN_TOUCH_SIZE } from './tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {options.map(({ value, label }) => (
        <Touchable
          key={label}
          label={label}
          accessibilityState={{ selected: value === selectedValue }}
          style={styles.segment}
          onPress={() => onSelect(value)}
        >
          <View style={[styles.thumb, value === selectedValue && styles.selectedThumb]}>
            <Text variant="label" maxFontScale={1.7} isCentered>
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { ...getRoundedStyle(13), flexDirection: 'row', backgroundColor: colors.inputFill },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  thumb: { ...getRoundedStyle(10), flexGrow: 1, justifyContent: 'center', paddingVertical: 6 },
  selectedThumb: { backgroundColor: colors.raisedFill, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
}));
