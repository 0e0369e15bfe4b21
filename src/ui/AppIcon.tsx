import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import appIconImage from '../../assets/appIcon.png';
import { getRoundedStyle } from './tokens';

const CORNER_RATIO = 0.225;

/** The image is rendered from `assets/appIcon.svg` by `npm run generate:app-icon`. */
export function AppIcon({ size, hasGlow = false }: { size: number; hasGlow?: boolean }): ReactNode {
  const shape = getRoundedStyle(size * CORNER_RATIO);
  return (
    <View aria-hidden accessibilityIgnoresInvertColors style={[shape, hasGlow && styles.glow]}>
      <View style={[shape, styles.mask]}>
        <Image source={appIconImage} style={{ width: size, height: size }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { boxShadow: '0 8px 32px rgba(36, 83, 230, 0.32)' },
  mask: { overflow: 'hidden' },
});
