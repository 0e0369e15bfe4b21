import { openState } from './states/screenState';
import { SCREEN_STATES } from './states/screenStates';
import { findAccessibilityViolations, findHorizontalOverflow } from './support/audit';
import { expect, test } from './support/fixtures';
import { LARGEST_FONT_SCALE, VIEWPORTS } from './support/preview';

// The narrowest window is the one most likely to overflow.
test.use({ viewport: VIEWPORTS.smallPhone });

for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious accessibility violation and no overflow`, async ({ page }) => {
    await openState(page, state);

    expect.soft(await findAccessibilityViolations(page)).toEqual([]);
    expect.soft(await findHorizontalOverflow(page)).toEqual([]);
  });
}

for (const state of SCREEN_STATES.filter(({ isMain }) => isMain)) {
  test(`${state.name} has no overflow at the largest text size`, async ({ page }) => {
    await openState(page, state, { fontScale: LARGEST_FONT_SCALE });

    expect(await findHorizontalOverflow(page)).toEqual([]);
  });
}
