import { useEffect, useState } from 'react';

import type { CameraAccess } from '../../services/qrScanner';
import { useStoreContext } from '../../stores/storeContext';

/**
 * Returns the camera access, or `null` until it is known, and asks for it on first use.
 * A change in the system settings restarts the app, so it is read once.
 */
export function useCameraAccess(): CameraAccess | null {
  const { qrScanner } = useStoreContext().services;
  const [access, setAccess] = useState<CameraAccess | null>(null);

  useEffect(() => {
    async function loadAccess(): Promise<void> {
      const currentAccess = await qrScanner.getCameraAccess();
      setAccess(currentAccess);
      if (currentAccess === 'notAsked') setAccess(await qrScanner.requestCameraAccess());
    }
    loadAccess().catch(() => setAccess('noCamera'));
  }, [qrScanner]);

  return access;
}
