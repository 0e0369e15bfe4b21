import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';
import type { ColorName } from './tokens';

const MAX_ICON_SCALE = 1.5;

interface IconProps {
  icon: LucideIcon;
  color: ColorName;
  /** In points, at the default text size. */
  size: number;
}

/** A decorative icon that grows with the text beside it. */
export function Icon({ icon: Glyph, color, size }: IconProps): ReactNode {
  const { colors, fontScale } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size * Math.min(fontScale, MAX_ICON_SCALE)} />
    </View>
  );
}
