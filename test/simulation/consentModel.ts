/** What the user of one device has allowed, tracked independently of the app's own settings. */
export interface Consent {
  isEnabled: boolean;
  /** The accounts that may receive data. `null` allows the first account that does. */
  accountIds: readonly string[] | null;
  /** `false` while a request to turn sync on may or may not have been saved. */
  isCertain: boolean;
}

export const INITIAL_CONSENT: Consent = { isEnabled: true, accountIds: null, isCertain: true };

/** Returns the consent once the user has asked to turn sync on while signed in to `accountId`. */
export function grantConsent({ accountIds }: Consent, accountId: string | null): Consent {
  const grantedIds = accountIds && accountId !== null ? [...accountIds, accountId] : accountIds;
  return { isEnabled: true, accountIds: grantedIds, isCertain: false };
}

export function isWriteAllowed(consent: Consent, accountId: string | null): boolean {
  if (!consent.isEnabled || accountId === null) return false;
  return consent.accountIds === null || consent.accountIds.includes(accountId);
}

/** A write shows which one account the app is bound to. */
export function recordWrite(consent: Consent, accountId: string): Consent {
  const isBinding = consent.isCertain || consent.accountIds === null;
  return isBinding ? { ...consent, accountIds: [accountId] } : consent;
}
