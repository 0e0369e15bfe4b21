import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { chromium, type Browser } from '@playwright/test';
import pLimit from 'p-limit';

import { openState, type ScreenState } from '../test/browser/states/screenState';
import { SCREEN_STATES } from '../test/browser/states/screenStates';
import { getLaunchOptions } from '../test/browser/support/chromium';
import { getContextOptions, LARGEST_FONT_SCALE, VIEWPORTS } from '../test/browser/support/preview';
import { startPreviewServer } from '../test/browser/support/previewServer';
import { composeReadmePicture } from './composeReadmePicture';

const PORT = 8083;
const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_DELAY_MS = 250;

const VARIANTS = [
  { name: 'phone', viewport: VIEWPORTS.phone, fontScale: 1 },
  { name: 'small-phone', viewport: VIEWPORTS.smallPhone, fontScale: 1 },
  { name: 'tablet', viewport: VIEWPORTS.tablet, fontScale: 1 },
  { name: 'phone-large-text', viewport: VIEWPORTS.phone, fontScale: LARGEST_FONT_SCALE },
  { name: 'small-phone-large-text', viewport: VIEWPORTS.smallPhone, fontScale: LARGEST_FONT_SCALE },
];

type Variant = (typeof VARIANTS)[number];

async function captureState(
  browser: Browser,
  baseUrl: string,
  state: ScreenState,
  { name, viewport, fontScale }: Variant,
): Promise<void> {
  const page = await browser.newPage({
    ...getContextOptions(baseUrl),
    viewport,
    deviceScaleFactor: 2,
  });
  try {
    await openState(page, state, { fontScale, bundle: 'production' });
    await page.mouse.move(0, 0);
    // The camera's form is a control of the preview, not a part of the app.
    const style = '.camera .text-form { display: none }';
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      const path = `${OUTPUT_DIRECTORY}/${name}/${state.name}-${colorScheme}.png`;
      await page.screenshot({ path, style, animations: 'disabled' });
    }
  } catch (error) {
    console.error(`${name}/${state.name} failed: ${String(error)}`);
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

async function takeScreenshots(): Promise<void> {
  const { only } = parseArgs({ options: { only: { type: 'string' } } }).values;
  const pattern = new RegExp(only ?? '');
  const captures = VARIANTS.flatMap((variant) =>
    SCREEN_STATES.filter((state) => variant.fontScale === 1 || state.isMain)
      .filter((state) => pattern.test(`${variant.name}/${state.name}`))
      .map((state) => ({ state, variant })),
  );

  const server = await startPreviewServer(PORT, 'production');
  try {
    const browser = await chromium.launch(getLaunchOptions());
    await pLimit(availableParallelism()).map(captures, ({ state, variant }) =>
      captureState(browser, server.baseUrl, state, variant),
    );
    if (only === undefined) await composeReadmePicture(browser, `${OUTPUT_DIRECTORY}/phone`);
    await browser.close();
  } finally {
    await server.stop();
  }
  console.log(`Rendered ${captures.length} states in light and dark into ${OUTPUT_DIRECTORY}/`);
}

void takeScreenshots();
