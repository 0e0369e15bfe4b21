import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCode } from '../core/totp';
import { Text } from '../ui/Text';
import type { ColorName } from '../ui/tokens';

/** An upper bound for the width of `123 456`, as a multiple of the font size. */
export const CODE_WIDTH_RATIO = 4.35;

export const CODE_LINE_HEIGHT_RATIO = 1.2;

interface CodeTextProps {
  code: string;
  /** In points, with Dynamic Type applied. The caller makes sure that the code fits. */
  fontSize: number;
  color: ColorName;
}

export function CodeText({ code, fontSize, color }: CodeTextProps): ReactNode {
  const lineHeight = Math.round(fontSize * CODE_LINE_HEIGHT_RATIO);
  return (
    <Text color={color} style={[styles.code, { fontSize, lineHeight }]}>
      {formatCode(code)}
    </Text>
  );
}

const styles = StyleSheet.create({
  code: { fontWeight: '600', fontVariant: ['tabular-nums'], letterSpacing: 0.3 },
});
