import { TOTP } from 'otpauth';

import type { NewEntry } from '../../src/core/entry';
import { START_TIME } from './launchApp';

export const NEXT_PERIOD_TIME = START_TIME + 30_000;

/** Computes the code with the `otpauth` package, which shares no code with `src/core`. */
export function getExpectedCode({ secret }: Pick<NewEntry, 'secret'>, timeMs = START_TIME): string {
  return new TOTP({ secret }).generate({ timestamp: timeMs });
}

/** Returns the code as a row shows it: `123 456`. */
export function getDisplayedCode(entry: Pick<NewEntry, 'secret'>, timeMs?: number): string {
  return getExpectedCode(entry, timeMs).replace(/^\d{3}/, '$& ');
}
