import { useState } from 'react';

import type { SecretState } from '../../stores/secretsStore';
import { useStoreContext } from '../../stores/storeContext';
import { UNREADABLE_SECRET_TEXT } from '../entryText';

interface AuthenticatedSecret {
  /** `null` until `unlockSecret` succeeds. */
  secret: string | null;
  unlockSecret: () => Promise<boolean>;
}

/** Holds the secret of `entryId` until the component unmounts or sync replaces `secretState`. */
export function useAuthenticatedSecret(
  entryId: string,
  secretState: SecretState,
): AuthenticatedSecret {
  const { stores, dialogs } = useStoreContext();
  const [loadedSecret, setLoadedSecret] = useState<{
    secret: string;
    secretState: SecretState;
  } | null>(null);

  async function unlockSecret(): Promise<boolean> {
    if (!(await stores.lock.getState().reauthenticate('Show this secret'))) return false;
    const secret = await stores.secrets
      .getState()
      .readSecret(entryId)
      .catch(() => null);
    if (secret === null) {
      void dialogs.showMessage({ title: UNREADABLE_SECRET_TEXT, message: 'Please try again.' });
      return false;
    }
    setLoadedSecret({ secret, secretState });
    return true;
  }

  return {
    secret: loadedSecret?.secretState === secretState ? loadedSecret.secret : null,
    unlockSecret,
  };
}
