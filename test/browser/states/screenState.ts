import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../../../dev/previewOptions';
import { waitForText } from '../support/actions';
import { openPreview } from '../support/preview';

/** Second 9 of a period, in Unix seconds, so that 21 seconds are left. */
export const PERIOD_START_TIME = 1_799_574_069;
export const PERIOD_END_TIME = PERIOD_START_TIME + 17;

export interface ScreenState {
  name: string;
  /** The default is the `codes` scenario at `PERIOD_START_TIME`. */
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
    time: PERIOD_START_TIME,
    frame: 'none',
    ...state.options,
    ...options,
  });
  await state.setUp?.(page);
  await waitForText(page, state.expectedText);
}
