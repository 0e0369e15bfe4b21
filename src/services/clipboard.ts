export interface Clipboard {
  /** Writes `text` for this device only and removes it after `expirySeconds`. */
  writeExpiringText: (text: string, expirySeconds: number) => Promise<void>;
  /** Resolves an empty string if the clipboard has no text or the user refuses the paste. */
  readText: () => Promise<string>;
}
