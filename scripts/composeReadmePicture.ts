import { readFileSync } from 'node:fs';

import type { Browser } from '@playwright/test';

const OUTPUT_PATH = 'docs/app.png';
const SCREENSHOT_NAMES = [
  'codes-list-light',
  'detail-light',
  'codes-copied-dark',
  'settings-trial-dark',
];

const STYLE = `
  body { display: flex; gap: 28px; width: fit-content; margin: 0; padding: 28px; background: #D9DCE5 }
  img { width: 393px; border-radius: 52px }`;

/** Puts four screenshots of `inputDirectory` side by side. */
export async function composeReadmePicture(
  browser: Browser,
  inputDirectory: string,
): Promise<void> {
  const images = SCREENSHOT_NAMES.map((name) => {
    const base64 = readFileSync(`${inputDirectory}/${name}.png`, 'base64');
    return `<img src="data:image/png;base64,${base64}">`;
  });
  const page = await browser.newPage({ viewport: { width: 1800, height: 908 } });
  await page.setContent(`<!doctype html><style>${STYLE}</style>${images.join('')}`);
  await page.locator('body').screenshot({ path: OUTPUT_PATH });
}
