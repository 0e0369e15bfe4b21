import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../../../dev/previewOptions';
import { waitForText } from '../support/actions';
import { openPreview } from '../support/preview';

/** Second 9 of a period, in Unix seconds, so that 21 seconds are left. */
export const EARLY_PERIOD_TIME = 1_799_574_069;
/** Second 26 of the same period: the ring is red and the next code shows. */
export const LATE_PERIOD_TIME = EARLY_PERIOD_TIME + 17;

export interface ScreenState {
  name: string;
  /** The default is the `codes` scenario at `EARLY_PERIOD_TIME`. */
  options?: PreviewOptions;
  /** Operates the app until it reaches the state. */
  setUp?: (page: Page) => Promise<unknown>;
  /** Text that is on screen once the state is reached. */
  expectedText: string | RegExp;
  /** A main screen is also rendered at the largest text size. */
  isMain?: boolean;
}

export async function openState(
  page: Page,
  state: ScreenState,
  options: PreviewOptions = {},
): Promise<void> {
  await openPreview(page, {
    scenario: 'codes',
    time: EARLY_PERIOD_TIME,
    frame: 'none',
    ...state.options,
    ...options,
  });
  await state.setUp?.(page);
  await waitForText(page, state.expectedText);
}
