import type { Locator, Page } from '@playwright/test';

const LONG_PRESS_MS = 900;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Returns the main button of the row whose label starts with `name`. */
export function getRow(page: Page, name: string): Locator {
  return getButton(page, new RegExp(`^${name},`));
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

/** Presses a button of the simulated system alert or sheet. */
export async function pressSystemButton(page: Page, name: string): Promise<void> {
  await page.locator('#system-ui').getByRole('button', { name, exact: true }).click();
}

export async function selectTab(page: Page, name: string): Promise<void> {
  // The items of the sidebar and of a segmented control are buttons.
  await page.getByRole('tab', { name, exact: true }).or(getButton(page, name)).click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function waitForCodes(page: Page): Promise<void> {
  await waitForText(page, /^\d{3} \d{3}$/);
}

export async function openManualForm(page: Page): Promise<void> {
  await page.evaluate(() => window.fakeServices.qrScanner.setCameraAccess('granted'));
  await pressButtons(page, 'Add Entry');
  await selectTab(page, 'Manual');
}

export async function longPressRow(page: Page, name: string): Promise<void> {
  await getRow(page, name).click({ delay: LONG_PRESS_MS });
}

export async function swipeRow(page: Page, name: string): Promise<void> {
  const box = await getRow(page, name).boundingBox();
  if (box === null) throw new Error(`Expected a visible row named "${name}"`);
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + 200, y);
  await page.mouse.down();
  await page.mouse.move(box.x + 20, y, { steps: 12 });
  await page.mouse.up();
}

/** Keeps a toast or a highlight on screen, by ignoring every timer that the app starts later. */
export async function suspendTimers(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.fakeServices.clock.startTimer = () => () => undefined;
  });
}
