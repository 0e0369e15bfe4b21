import type { Subscribe } from './subscription';

export interface Links {
  /** Resolves the `otpauth:` or `file:` URL that launched the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  /** The system drops a URL that arrives while there is no listener. */
  onUrl: Subscribe<string>;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
}
