import { useEffect } from 'react';

import type { SecretState } from '../stores/secretsStore';
import { useAppStore } from '../stores/storeContext';

/** Reads the secret of `entryId` while the calling component is mounted. */
export function useSecretState(entryId: string): SecretState {
  const watchSecret = useAppStore('secrets', (state) => state.watchSecret);
  useEffect(() => watchSecret(entryId), [entryId, watchSecret]);
  return useAppStore('secrets', (state) => state.getSecretState(entryId));
}
