import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

const SOURCE_PATH = 'assets/appIcon.svg';
const OUTPUT_DIRECTORY = 'ios/Authenticator/Images.xcassets/AppIcon.appiconset';
const SIZE_PIXELS = 1024;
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

const source = readFileSync(SOURCE_PATH, 'utf8');
for (const { name, colorType, css } of APPEARANCES) {
  const svg = source.replace('</svg>', `<style>${css}</style></svg>`);
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: SIZE_PIXELS } }).render();
  const png = PNG.sync.write(PNG.sync.read(image.asPng()), { colorType });
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.png`, png);
}
