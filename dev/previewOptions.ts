import { type InferType, number, object, string } from 'yup';

import { SCENARIO_NAMES } from '../test/fakes/scenarios';

/** `hold` leaves the simulated prompt open for the user to answer. */
export const PROMPT_RESULTS = ['hold', 'succeeded', 'failed', 'cancelled'] as const;

export const PURCHASE_RESULTS = [
  'hold',
  'purchased',
  'cancelled',
  'pending',
  'unverified',
  'notAllowed',
  'unreachable',
  'hanging',
] as const;

/** The query parameters of the preview. `index.html` reads `frame` and `bundle`. */
const optionsSchema = object({
  scenario: string().oneOf(SCENARIO_NAMES),
  /** Adds this many generated, synced entries. */
  entries: number().integer().min(0),
  prompt: string().oneOf(PROMPT_RESULTS),
  purchase: string().oneOf(PURCHASE_RESULTS),
  /** Freezes the clock, in Unix seconds. */
  time: number().min(0),
  fontScale: number().positive(),
  /** Milliseconds per keychain call. */
  keychainDelay: number().min(0),
  mac: number().oneOf([0, 1]),
  frame: string().oneOf(['none'] as const),
  bundle: string().oneOf(['production'] as const),
});

export type PreviewOptions = InferType<typeof optionsSchema>;

export function readOptions(): PreviewOptions {
  return optionsSchema.validateSync(Object.fromEntries(new URLSearchParams(location.search)));
}

/** Updates the address without reloading. An `undefined` value removes its parameter. */
export function writeOptions(changes: PreviewOptions): void {
  const url = new URL(location.href);
  for (const [name, value] of Object.entries<string | number | undefined>(changes)) {
    if (value === undefined) url.searchParams.delete(name);
    else url.searchParams.set(name, String(value));
  }
  history.replaceState(null, '', url);
}

/** A fresh install shows the prompt. A seeded device unlocks by itself. */
export function getPromptResult(options: PreviewOptions): (typeof PROMPT_RESULTS)[number] {
  const isSeeded = options.scenario !== undefined || options.entries !== undefined;
  return options.prompt ?? (isSeeded ? 'succeeded' : 'hold');
}
