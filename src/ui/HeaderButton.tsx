import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { MIN_TOUCH_SIZE } from './tokens';
import { Touchable } from './Touchable';

/** The system header has a fixed height. */
const MAX_FONT_SCALE = 1.2;

interface HeaderButtonProps {
  label: string;
  onPress: () => unknown;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function HeaderButton({
  label,
  onPress,
  isPrimary = false,
  isDisabled = false,
}: HeaderButtonProps): ReactNode {
  return (
    <Touchable label={label} disabled={isDisabled} style={styles.button} onPress={onPress}>
      <Text variant={isPrimary ? 'headline' : 'body'} color="accent" maxFontScale={MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
});
