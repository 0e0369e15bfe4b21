import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  fontScale: number;
  /** `true` at the accessibility text sizes, where rows stack. */
  isLargeText: boolean;
  isReduceMotionEnabled: boolean;
  /** `true` if the window has a sidebar instead of a tab bar. */
  isWide: boolean;
  /** `true` in a window as low as an iPhone SE's, or an iPhone's in landscape. */
  isShort: boolean;
  /** The width in points between the sidebar and the side insets of the safe area. */
  contentWidth: number;
  screenMargin: number;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (theme === null) throw new Error('Expected a ThemeProvider above this component');
  return theme;
}

/** Creates a light and a dark style sheet once, and returns the hook that selects one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
