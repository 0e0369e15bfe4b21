import { TOTP } from 'otpauth';

import { generateEntries } from '../fakes/sampleEntries';
import { PERIOD_START_TIME } from './states/screenState';
import {
  fillField,
  getButton,
  getRow,
  openManualForm,
  pressButtons,
  swipeRow,
  waitForCodes,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { openPreview } from './support/preview';

const ENTRY_COUNT = 500;
const ROW_LABEL = /, \d \d \d \d \d \d, \d+ seconds? left$/;

function getExpectedLabel({ name, accountName, secret }) {
  const code = new TOTP({ secret }).generate({ timestamp: PERIOD_START_TIME * 1000 });
  return `${name}, ${accountName}, ${[...code].join(' ')}, 21 seconds left`;
}

async function scrollList(page) {
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 20_000);
  await expect(getRow(page, '1Password[^,]*')).toHaveCount(0);
  await expect(getButton(page, /, Loading$/)).toHaveCount(0);
}

function getRowLabels(page) {
  return getButton(page, ROW_LABEL).evaluateAll((rows) => rows.map((row) => row.ariaLabel));
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, { entries: ENTRY_COUNT, time: PERIOD_START_TIME });
  await waitForCodes(page);
});

test('shows the code of its own entry in every recycled row', async ({ page }) => {
  await scrollList(page);

  const labels = await getRowLabels(page);

  expect(labels.length).toBeGreaterThan(5);
  expect(generateEntries(ENTRY_COUNT).map(getExpectedLabel)).toEqual(
    expect.arrayContaining(labels),
  );
});

test('mounts only the rows near the viewport', async ({ page }) => {
  await scrollList(page);

  expect((await getRowLabels(page)).length).toBeLessThan(30);
});

test('does not carry an open swipe onto a recycled row', async ({ page }) => {
  await swipeRow(page, '1Password admin 19');
  await getButton(page, 'Delete').hover();

  await scrollList(page);

  await expect(getButton(page, 'Delete')).toHaveCount(0);
});

test('scrolls to a new row that the search had hidden', async ({ page }) => {
  await page.getByRole('searchbox').fill('amazon');
  await openManualForm(page);
  await fillField(page, 'Secret', 'otpauth://totp/Shop:ann?secret=JBSWY3DPEHPK3PXP');

  await pressButtons(page, 'Save');

  await expect(getRow(page, 'Shop')).toBeInViewport({ ratio: 1 });
});

test('shows the first search result after the list was scrolled', async ({ page }) => {
  await scrollList(page);

  await page.getByRole('searchbox').fill('admin');

  await expect(getRow(page, '1Password admin 19')).toBeInViewport();
});
