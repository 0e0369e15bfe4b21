import { CODES_STATES, LOCK_STATES } from './codesStates';
import { ADD_ENTRY_STATES, DETAIL_STATES } from './entryStates';
import type { ScreenState } from './screenState';
import {
  DELETED_STATES,
  ERROR_STATES,
  EXPORT_STATES,
  PAYWALL_STATES,
  SETTINGS_STATES,
} from './settingsStates';

/** Every state of every screen, for the Chromium test and the screenshots. */
export const SCREEN_STATES: readonly ScreenState[] = [
  ...LOCK_STATES,
  ...CODES_STATES,
  ...ADD_ENTRY_STATES,
  ...DETAIL_STATES,
  ...SETTINGS_STATES,
  ...EXPORT_STATES,
  ...PAYWALL_STATES,
  ...DELETED_STATES,
  ...ERROR_STATES,
];
