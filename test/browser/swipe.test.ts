import {
  getButton,
  getRow,
  pressButtons,
  pressSystemButton,
  swipeRow,
  waitForCodes,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { openPreview } from './support/preview';

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: 'codes' });
  await waitForCodes(page);
});

test('deletes the swiped entry after confirmation', async ({ page }) => {
  await swipeRow(page, 'Discord');

  await pressButtons(page, 'Delete');
  await pressSystemButton(page, 'Delete');

  await expect(getRow(page, 'Discord')).toBeHidden();
});

test('opens the name of the swiped entry on Rename', async ({ page }) => {
  await swipeRow(page, 'Discord');

  await pressButtons(page, 'Rename');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Discord');
});

test('does not copy at the end of a swipe', async ({ page }) => {
  await swipeRow(page, 'Discord');
  await getButton(page, 'Delete').hover();

  expect(await page.evaluate(() => window.fakeServices.clipboard.writes)).toEqual([]);
});

test('closes an open row when another row is swiped', async ({ page }) => {
  await swipeRow(page, 'Discord');

  await swipeRow(page, 'GitHub');

  await expect(getButton(page, 'Delete')).toHaveCount(1);
});
