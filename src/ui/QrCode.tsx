import { create } from 'qrcode';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { FIXED_COLORS } from './tokens';

/** The white border that ISO/IEC 18004 requires, in modules. */
const QUIET_ZONE = 4;

/** Returns an SVG path with one unit square per dark module, and the side length in modules. */
function createQrPath(text: string): { path: string; sideLength: number } {
  const { modules } = create(text, { errorCorrectionLevel: 'L' });
  let path = '';
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
    }
  }
  return { path, sideLength: modules.size + 2 * QUIET_ZONE };
}

interface QrCodeProps {
  text: string;
  label: string;
  size: number;
}

export function QrCode({ text, label, size }: QrCodeProps): ReactNode {
  const { path, sideLength } = useMemo(() => createQrPath(text), [text]);
  return (
    <View accessible role="img" aria-label={label} accessibilityIgnoresInvertColors>
      <Svg width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
        <Rect width={sideLength} height={sideLength} rx={2} fill={FIXED_COLORS.white} />
        <Path d={path} fill={FIXED_COLORS.black} />
      </Svg>
    </View>
  );
}
