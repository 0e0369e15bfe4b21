import type { Observable } from './subscription';

/** System prompts, such as Face ID, make the app `inactive`. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  status: Observable<AppStatus>;
  /** After a move to the background, the native blur stays until this call. */
  notifyLockScreenRendered: () => void;
}
