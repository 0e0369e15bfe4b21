import { TOTP } from 'otpauth';

import { parseHexColor } from '../../src/ui/contrast';
import { LIGHT_COLORS } from '../../src/ui/tokens';
import { generateEntries } from '../fakes/sampleEntries';
import { EARLY_PERIOD_TIME } from './states/screenState';
import {
  fillField,
  getButton,
  getRow,
  openManualForm,
  pressButtons,
  suspendTimers,
  swipeRow,
  waitForCodes,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { openPreview } from './support/preview';

const ENTRY_COUNT = 500;
const ROW_LABEL = /, \d \d \d \d \d \d, \d+ seconds? left$/;

function getExpectedLabel({ name, accountName, secret }) {
  const code = new TOTP({ secret }).generate({ timestamp: EARLY_PERIOD_TIME * 1000 });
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

function getHighlightedRowLabels(page) {
  const highlightColor = `rgb(${parseHexColor(LIGHT_COLORS.accentTint).join(', ')})`;
  return getButton(page, ROW_LABEL).evaluateAll((rows, expectedColor) => {
    function getBackgroundColor(element) {
      const color = getComputedStyle(element).backgroundColor;
      const isOpaque = color.startsWith('rgb(');
      return isOpaque ? color : getBackgroundColor(element.parentElement);
    }
    return rows
      .filter((row) => getBackgroundColor(row) === expectedColor)
      .map((row) => row.ariaLabel);
  }, highlightColor);
}

async function addShopEntry(page) {
  await openManualForm(page);
  await fillField(page, 'Secret', 'otpauth://totp/Shop:ann?secret=JBSWY3DPEHPK3PXP');
  await pressButtons(page, 'Save');
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, { entries: ENTRY_COUNT, time: EARLY_PERIOD_TIME });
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

  await addShopEntry(page);

  await expect(getRow(page, 'Shop')).toBeInViewport({ ratio: 1 });
});

test('highlights only the new row', async ({ page }) => {
  await suspendTimers(page);

  await addShopEntry(page);

  await expect.poll(() => getHighlightedRowLabels(page)).toEqual([expect.stringMatching(/^Shop,/)]);
});

test('shows the first search result after the list was scrolled', async ({ page }) => {
  await scrollList(page);

  await page.getByRole('searchbox').fill('admin');

  await expect(getRow(page, '1Password admin 19')).toBeInViewport();
});
