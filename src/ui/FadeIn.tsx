import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from './theme';
import { TRANSITION_DURATION_MS } from './tokens';

const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: TRANSITION_DURATION_MS,
};

interface FadeInProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Fades in when it mounts, unless Reduce Motion is on. */
export function FadeIn({ style, children }: FadeInProps): ReactNode {
  const { isReduceMotionEnabled } = useTheme();
  return (
    <Animated.View style={[style, !isReduceMotionEnabled && FADE_IN]}>{children}</Animated.View>
  );
}
