import type { EntryLabel } from '../core/entry';

/** Returns `GitHub (ann)`, which tells two accounts at one service apart. */
export function formatEntryTitle({ name, accountName }: EntryLabel): string {
  return accountName === null ? name : `${name} (${accountName})`;
}

/** Returns `2 8 7 0 8 2`, which VoiceOver reads digit by digit. */
export function spellCharacters(text: string): string {
  return text.split('').join(' ');
}

export function getMissingSecretText(isSyncEnabled: boolean): string {
  return isSyncEnabled ? 'Waiting for iCloud Keychain' : 'Secret is not on this device';
}

export const UNREADABLE_SECRET_TEXT = 'Couldn’t read the secret';
