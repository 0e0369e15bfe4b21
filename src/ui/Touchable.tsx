import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What VoiceOver reads. */
  label: string;
  /** `fill` tints the background, for rows; `opacity` dims the control. */
  feedback?: 'opacity' | 'fill';
  style?: StyleProp<ViewStyle>;
  onPress: () => unknown;
}

/** A button with pressed, hovered and disabled states. */
export function Touchable({
  label,
  feedback = 'opacity',
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  const hoveredStyle = feedback === 'fill' ? styles.filled : styles.hovered;
  const pressedStyle = feedback === 'fill' ? styles.filled : styles.pressed;

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => void onPress()}
      // On iOS, Pressable does not call `onHoverIn`.
      onPointerEnter={({ nativeEvent }) => setIsHovered(nativeEvent.pointerType !== 'touch')}
      onPointerLeave={() => setIsHovered(false)}
      style={({ pressed }) => [
        styles.base,
        isHovered && hoveredStyle,
        style,
        pressed && pressedStyle,
        props.disabled === true && props['aria-busy'] !== true && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // iPadOS shows its pointer effect on a view with this cursor.
  base: { cursor: 'pointer' },
  filled: { backgroundColor: colors.pressedFill },
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
}));
