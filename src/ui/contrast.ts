type RgbChannels = [red: number, green: number, blue: number];

/** Returns the channels, each 0 to 255, of a `#RRGGBB` color. */
export function parseHexColor(hexColor: string): RgbChannels {
  if (!/^#[0-9a-f]{6}$/i.test(hexColor)) {
    throw new Error(`Expected hexColor in the format #RRGGBB, received "${hexColor}"`);
  }
  const parseChannel = (index: number): number => parseInt(hexColor.slice(index, index + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(hexColor: string): number {
  const [red, green, blue] = parseHexColor(hexColor);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns the WCAG 2 contrast ratio, 1 to 21, of two `#RRGGBB` colors. */
export function getContrastRatio(foregroundHex: string, backgroundHex: string): number {
  const luminances = [getRelativeLuminance(foregroundHex), getRelativeLuminance(backgroundHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
