import { TOTP } from 'otpauth';

import { formatOtpauthUri } from '../../src/core/otpauthUri';
import { SAMPLE_ENTRIES } from '../fakes/sampleEntries';
import { EARLY_PERIOD_TIME } from './states/screenState';
import {
  fillField,
  getButton,
  getRow,
  openManualForm,
  pressButtons,
  pressSystemButton,
  selectTab,
  waitForCodes,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { openPreview, VIEWPORTS, waitForPreview } from './support/preview';

const SECRET = 'JBSWY3DPEHPK3PXP';
const EXPECTED_CODE = new TOTP({ secret: SECRET }).generate({
  timestamp: EARLY_PERIOD_TIME * 1000,
});

async function addEntryOnFreshInstall(page) {
  await openPreview(page, { time: EARLY_PERIOD_TIME });
  await pressSystemButton(page, 'Match');
  await pressButtons(page, 'Enter secret');
  await fillField(page, 'Name', 'Shop');
  await page.evaluate(() => navigator.clipboard.writeText('jbsw y3dp ehpk 3pxp\n'));
  await pressButtons(page, 'Paste');
  await expect(page.getByRole('textbox', { name: 'Secret' })).not.toBeEmpty();
  await pressButtons(page, 'Save');
  await waitForCodes(page);
}

test('copies the code of a pasted secret to the clipboard', async ({ page }) => {
  await addEntryOnFreshInstall(page);

  await getRow(page, 'Shop').click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(EXPECTED_CODE);
});

test('shows a saved entry after a relaunch', async ({ page }) => {
  await addEntryOnFreshInstall(page);

  await page.reload();
  await waitForPreview(page);
  await pressSystemButton(page, 'Match');

  await expect(getRow(page, 'Shop')).toContainText(EXPECTED_CODE.replace(/^\d{3}/, '$& '));
});

test('saves the QR code that the camera sees', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await pressButtons(page, 'Scan QR code');
  await pressSystemButton(page, 'Allow');

  await pressButtons(page, 'Show', 'Save');

  await expect(getRow(page, 'Shop, ann')).toBeVisible();
});

test('moves to the next field on Return', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await pressButtons(page, 'Enter secret');

  await page.getByRole('textbox', { name: 'Name' }).press('Enter');

  await expect(page.getByRole('textbox', { name: 'Account' })).toBeFocused();
});

test('focuses the search from Settings on the search command', async ({ page }) => {
  await openPreview(page, { scenario: 'codes' });
  await selectTab(page, 'Settings');

  await page.keyboard.press('Control+f');

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('shows two columns beside the sidebar on a tablet', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await openPreview(page, { scenario: 'codes', frame: 'none' });
  await waitForCodes(page);

  const firstBox = await getRow(page, 'Cloudflare').boundingBox();
  const secondBox = await getRow(page, 'Discord').boundingBox();

  expect(secondBox.y).toBe(firstBox.y);
});

test('shows the results of a search that is replaced faster than the list is laid out', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'codes' });
  await page.getByRole('searchbox').pressSequentially('git ann');

  await page.keyboard.press('Control+a');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('Goo');

  await expect(page.getByRole('button', { name: /^Details of/ })).toHaveCount(1);
});

test('scrolls to Save anyway in a short window', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.smallPhone);
  await openPreview(page, { scenario: 'codes' });
  await openManualForm(page);
  await fillField(page, 'Secret', formatOtpauthUri(SAMPLE_ENTRIES[0]));

  await pressButtons(page, 'Save');

  await expect(getButton(page, 'Save anyway')).toBeInViewport({ ratio: 1 });
});
