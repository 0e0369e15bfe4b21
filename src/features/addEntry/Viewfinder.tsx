import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../ui/Text';
import { FIXED_COLORS } from '../../ui/tokens';

const CORNERS_PATH =
  'M3 58V33A30 30 0 0 1 33 3H58M174 3H199A30 30 0 0 1 229 33V58M229 174V199A30 30 0 0 1 199 229H174M58 229H33A30 30 0 0 1 3 199V174';

export function Viewfinder(): ReactNode {
  return (
    <View style={styles.overlay}>
      <View aria-hidden style={styles.corners}>
        <Svg width="100%" height="100%" viewBox="0 0 232 232">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={FIXED_COLORS.white}
            strokeLinecap="round"
            strokeWidth={5}
          />
        </Svg>
      </View>
      <View style={styles.caption}>
        <Text variant="callout" isCentered maxFontScale={1.5} style={styles.captionText}>
          Point the camera at the QR code
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: 16,
    pointerEvents: 'none',
  },
  corners: { width: 232, height: 232, flexShrink: 1 },
  // The scrim keeps the text legible above a bright screen.
  caption: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 18,
    backgroundColor: FIXED_COLORS.cameraScrim,
  },
  captionText: { color: FIXED_COLORS.white },
});
