import type { TextStyle, ViewStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F3F4F8',
  surface: '#FFFFFF',
  text: '#12141A',
  secondaryText: '#5F6675',
  separator: '#E3E5EC',
  inputFill: '#E6E8EF',
  /** The selected segment, above `inputFill`. */
  raisedFill: '#FFFFFF',
  hoveredFill: '#FAFBFD',
  pressedFill: '#ECEEF4',
  accent: '#2453E6',
  onAccent: '#FFFFFF',
  accentTint: '#E3EAFD',
  danger: '#CB212C',
  dangerTint: '#FDEBEC',
  warning: '#8A5300',
  warningTint: '#FCF0DA',
  success: '#0F7554',
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0B0C10',
  surface: '#191B22',
  text: '#F4F5F8',
  secondaryText: '#9BA2B2',
  separator: '#2A2D37',
  inputFill: '#1F222B',
  raisedFill: '#3A3E4B',
  hoveredFill: '#1F222B',
  pressedFill: '#252832',
  accent: '#7FA0FF',
  onAccent: '#0B0C10',
  accentTint: '#1B2544',
  danger: '#FF7078',
  dangerTint: '#3A1D23',
  warning: '#F5B85A',
  warningTint: '#33270F',
  success: '#4CD7A0',
};

/** Colors that are the same in light and dark. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  cameraBackground: '#15171D',
  cameraScrim: 'rgba(11, 12, 16, 0.78)',
};

/** Backgrounds for a white glyph. */
export const TILE_COLORS = {
  blue: '#2453E6',
  sky: '#0A84D6',
  green: '#0F8A6A',
  gray: '#6B7280',
  purple: '#7C4DDB',
  orange: '#C76A00',
};

export interface TextVariant {
  fontSize: number;
  lineHeight: number;
  fontWeight: TextStyle['fontWeight'];
  /** Large styles grow less with Dynamic Type, as the system's do. */
  maxFontScale: number;
}

export const TEXT_VARIANTS = {
  title: { fontSize: 34, lineHeight: 41, fontWeight: '700', maxFontScale: 1.3 },
  heading: { fontSize: 26, lineHeight: 32, fontWeight: '700', maxFontScale: 1.5 },
  subheading: { fontSize: 21, lineHeight: 26, fontWeight: '700', maxFontScale: 1.7 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600', maxFontScale: 2 },
  body: { fontSize: 17, lineHeight: 23, fontWeight: '400', maxFontScale: 2 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600', maxFontScale: 2 },
  callout: { fontSize: 15, lineHeight: 20, fontWeight: '400', maxFontScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400', maxFontScale: 2.2 },
} satisfies Record<string, TextVariant>;

export const MONOSPACE_FONT = 'Menlo';

// Lengths are in points.
export const SCREEN_MARGIN = 16;
export const WIDE_SCREEN_MARGIN = 28;
export const CARD_RADIUS = 18;
export const CARD_GAP = 8;
export const CONTROL_RADIUS = 16;
export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;
export const MAX_FORM_WIDTH = 560;
export const MIN_WIDE_WINDOW_WIDTH = 700;
export const SIDEBAR_WIDTH = 240;

export const TRANSITION_DURATION_MS = 200;

export function getRoundedStyle(borderRadius: number): ViewStyle {
  return { borderRadius, borderCurve: 'continuous' };
}
