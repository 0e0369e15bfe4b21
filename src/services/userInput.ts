import type { Subscribe } from './subscription';

/** The menu commands ⌘F, ⌘N, ⌘L and ⌘, in this order. */
export type KeyCommand = 'search' | 'addEntry' | 'lock' | 'settings';

export interface UserInput {
  onKeyCommand: Subscribe<KeyCommand>;
  /** On a Mac, reports a click, scroll or key press, at most once a second. */
  onActivity: Subscribe;
}
