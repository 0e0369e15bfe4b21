import { Resvg } from '@resvg/resvg-js';
import jsQR from 'jsqr';
import Svg, { Path, Rect } from 'react-native-svg';
import type { ReactTestInstance } from 'react-test-renderer';

/** The scale of an iPhone display. */
const PIXELS_PER_POINT = 3;

function formatAttributes({ props }: ReactTestInstance, names: readonly string[]): string {
  return names.map((name) => `${name}="${props[name]}"`).join(' ');
}

/** Rasterizes the SVG inside `image` on black, and returns the text of its QR code, if any. */
export function decodeQrCode(image: ReactTestInstance): string | undefined {
  const svg = image.findByType(Svg);
  const markup = [
    `<svg xmlns="http://www.w3.org/2000/svg" ${formatAttributes(svg, ['width', 'height', 'viewBox'])}>`,
    `<rect ${formatAttributes(svg.findByType(Rect), ['width', 'height', 'fill'])}/>`,
    `<path ${formatAttributes(svg.findByType(Path), ['d', 'fill'])}/>`,
    '</svg>',
  ].join('');
  const { pixels, width, height } = new Resvg(markup, {
    background: 'black',
    fitTo: { mode: 'zoom', value: PIXELS_PER_POINT },
    font: { loadSystemFonts: false },
  }).render();
  return jsQR(Uint8ClampedArray.from(pixels), width, height, { inversionAttempts: 'dontInvert' })
    ?.data;
}
