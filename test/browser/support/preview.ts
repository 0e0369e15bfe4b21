import type { BrowserContextOptions, Page } from '@playwright/test';

import type { PreviewOptions } from '../../../dev/previewOptions';

export const LARGEST_FONT_SCALE = 3.571;

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 393, height: 852 },
  /** Shows the phone frame and the panel, unless `frame` is `none`. */
  tablet: { width: 1194, height: 834 },
};

export function getContextOptions(baseUrl: string): BrowserContextOptions {
  return {
    baseURL: baseUrl,
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
  };
}

/** Resolves once the app has rendered and `window.fakeServices` is set. Also for after a reload. */
export async function waitForPreview(page: Page): Promise<void> {
  const failure = page.locator('#loading[role="alert"]');
  await page.locator('#app > :not(#loading)').or(failure).first().waitFor({ state: 'attached' });
  if ((await failure.count()) > 0) {
    throw new Error(`The preview failed to start: ${await failure.innerText()}`);
  }
  await page.evaluate(() => document.fonts.ready);
}

/** Requires a context with `baseURL`. Reopening the same seed in one page relaunches its device. */
export async function openPreview(page: Page, options: PreviewOptions = {}): Promise<void> {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries<string | number | undefined>(options)) {
    if (value !== undefined) query.set(name, String(value));
  }
  await page.goto(`/?${query.toString()}`);
  await waitForPreview(page);
}

/** Returns an array that receives every later console error and uncaught exception of `page`. */
export function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  return errors;
}
