import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Display } from '../services/display';
import { ThemeContext, type Theme } from './theme';
import {
  DARK_COLORS,
  LIGHT_COLORS,
  MIN_WIDE_WINDOW_WIDTH,
  SCREEN_MARGIN,
  SIDEBAR_WIDTH,
  WIDE_SCREEN_MARGIN,
} from './tokens';
import { useObservable } from './useObservable';

/** Between the largest standard size (1.353) and the first accessibility size (1.786). */
const MIN_LARGE_FONT_SCALE = 1.5;
const MAX_SHORT_WINDOW_HEIGHT = 700;

interface ThemeProviderProps {
  display: Display;
  children: ReactNode;
}

export function ThemeProvider({ display, children }: ThemeProviderProps): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const { width, height, fontScale } = useObservable(display.windowMetrics);
  const isReduceMotionEnabled = useObservable(display.isReduceMotionEnabled);
  const insets = useSafeAreaInsets();
  const safeWidth = width - insets.left - insets.right;
  const isWide = width >= MIN_WIDE_WINDOW_WIDTH;
  const isShort = height <= MAX_SHORT_WINDOW_HEIGHT;

  const theme = useMemo<Theme>(
    () => ({
      colors: isDark ? DARK_COLORS : LIGHT_COLORS,
      isDark,
      fontScale,
      isLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
      isReduceMotionEnabled,
      isWide,
      isShort,
      contentWidth: isWide ? safeWidth - SIDEBAR_WIDTH : safeWidth,
      screenMargin: isWide ? WIDE_SCREEN_MARGIN : SCREEN_MARGIN,
    }),
    [fontScale, isDark, isReduceMotionEnabled, isShort, isWide, safeWidth],
  );

  return (
    <ThemeContext value={theme}>
      <View style={[styles.root, { backgroundColor: theme.colors.background }]}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
