import { useState } from 'react';

import type { SecretState } from '../../stores/secretsStore';
import { useStoreContext } from '../../stores/storeContext';
import { UNREADABLE_SECRET_TEXT } from '../entryText';

interface AuthenticatedSecret {
  /** `null` until `authenticate` succeeds. */
  secret: string | null;
  authenticate: () => Promise<boolean>;
}

/** Holds the secret of `entryId` until the component unmounts or sync replaces `secretState`. */
export function useAuthenticatedSecret(
  entryId: string,
  secretState: SecretState,
): AuthenticatedSecret {
  const { stores, dialogs } = useStoreContext();
  const [reading, setReading] = useState<{ secret: string; secretState: SecretState } | null>(null);

  async function authenticate(): Promise<boolean> {
    if (!(await stores.lock.getState().reauthenticate('Show this secret'))) return false;
    const secret = await stores.secrets
      .getState()
      .readSecret(entryId)
      .catch(() => null);
    if (secret === null) {
      void dialogs.showMessage({ title: UNREADABLE_SECRET_TEXT, message: 'Please try again.' });
      return false;
    }
    setReading({ secret, secretState });
    return true;
  }

  return { secret: reading?.secretState === secretState ? reading.secret : null, authenticate };
}
