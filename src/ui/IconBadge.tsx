import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';
import { getRoundedStyle } from './tokens';

export type Tone = 'accent' | 'warning' | 'danger';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** A decorative icon on a tinted tile. */
export function IconBadge({ icon: Glyph, tone = 'accent', size = 72 }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  const tileStyle = { width: size, height: size, backgroundColor: colors[`${tone}Tint`] };
  return (
    <View aria-hidden style={[styles.tile, tileStyle, getRoundedStyle(size * 0.28)]}>
      <Glyph color={colors[tone]} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
