import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

const SOURCE_PATH = 'assets/appIcon.svg';
const OUTPUT_DIRECTORY = 'ios/Authenticator/Images.xcassets/AppIcon.appiconset';
const SIZE_PIXELS = 1024;
/** The copy that the app's screens show, at up to 104 points on a 3x display. */
const SCREEN_ICON = { path: 'assets/appIcon.png', sizePixels: 312 };
const PNG_COLOR_TYPE = { rgb: 2, rgba: 6 } as const;

const APPEARANCES = [
  // App Store Connect rejects a marketing icon that has an alpha channel.
  { name: 'light', colorType: PNG_COLOR_TYPE.rgb, css: '' },
  // The system draws its own background behind the dark icon.
  {
    name: 'dark',
    colorType: PNG_COLOR_TYPE.rgba,
    css: '#background { display: none } #symbol { color: #7FA0FF }',
  },
  // The system maps the tinted icon's gray levels to the user's color.
  { name: 'tinted', colorType: PNG_COLOR_TYPE.rgb, css: '#background { fill: #000000 }' },
];

function renderPng(svg: string, sizePixels: number): Buffer {
  return new Resvg(svg, { fitTo: { mode: 'width', value: sizePixels } }).render().asPng();
}

const source = readFileSync(SOURCE_PATH, 'utf8');
writeFileSync(SCREEN_ICON.path, renderPng(source, SCREEN_ICON.sizePixels));
for (const { name, colorType, css } of APPEARANCES) {
  const svg = source.replace('</svg>', `<style>${css}</style></svg>`);
  const image = PNG.sync.read(renderPng(svg, SIZE_PIXELS));
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.png`, PNG.sync.write(image, { colorType }));
}
