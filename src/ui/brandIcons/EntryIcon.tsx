import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, useColorScheme, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { findBrandIcon } from './findBrandIcon';
import { getInitial } from './getInitial';
import { getLetterTileColors } from './getLetterTileColors';
import { getTileBorderColor } from './getTileBorderColor';

// Fractions of the tile size.
const RADIUS_RATIO = 0.27;
const SYMBOL_RATIO = 0.55;
const WORDMARK_RATIO = 0.76;
const FONT_SIZE_RATIO = 0.45;

interface EntryIconProps {
  name: string;
  issuer: string | null;
  /** The width and height in points. */
  size: number;
}

/** A decorative tile with the logo of the entry's service, or else the initial of `name`. */
export const EntryIcon = memo(function EntryIcon({
  name,
  issuer,
  size,
}: EntryIconProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const brandIcon = findBrandIcon(name, issuer);
  const { tileColor, glyphColor } = brandIcon ?? getLetterTileColors(name);
  const borderColor = getTileBorderColor(tileColor, colorScheme);
  const glyphSize = size * (brandIcon?.isWordmark ? WORDMARK_RATIO : SYMBOL_RATIO);

  return (
    <View
      aria-hidden
      accessibilityIgnoresInvertColors
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * RADIUS_RATIO,
          backgroundColor: tileColor,
        },
        borderColor !== null && { borderColor, borderWidth: StyleSheet.hairlineWidth },
      ]}
    >
      {brandIcon === null ? (
        <Text
          allowFontScaling={false}
          style={[styles.initial, { color: glyphColor, fontSize: size * FONT_SIZE_RATIO }]}
        >
          {getInitial(name)}
        </Text>
      ) : (
        <Svg width={glyphSize} height={glyphSize} viewBox={brandIcon.viewBox}>
          <Path d={brandIcon.path} fill={glyphColor} />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
  initial: { fontWeight: '600', textAlign: 'center' },
});
