import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './theme';
import { TEXT_VARIANTS, type ColorName, type TextVariant } from './tokens';

type VariantName = keyof typeof TEXT_VARIANTS;

type ScaledFont = Omit<TextVariant, 'maxFontScale'>;

/**
 * Applies Dynamic Type in JavaScript, not natively, so that a layout can derive icon sizes and
 * the width of a code from the same numbers.
 */
export function useScaledFont(variant: VariantName, maxFontScale?: number): ScaledFont {
  const font: TextVariant = TEXT_VARIANTS[variant];
  const scale = Math.min(useTheme().fontScale, maxFontScale ?? font.maxFontScale);
  return {
    fontSize: font.fontSize * scale,
    lineHeight: Math.round(font.lineHeight * scale),
    fontWeight: font.fontWeight,
  };
}

interface TextProps extends NativeTextProps {
  variant?: VariantName;
  color?: ColorName;
  isCentered?: boolean;
  maxFontScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxFontScale,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const font = useScaledFont(variant, maxFontScale);
  return (
    <NativeText
      allowFontScaling={false}
      style={[font, { color: colors[color], textAlign: isCentered ? 'center' : 'left' }, style]}
      {...props}
    />
  );
}
