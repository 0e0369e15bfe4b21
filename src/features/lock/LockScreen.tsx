import type { LucideIcon } from 'lucide-react-native';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, type ReactNode } from 'react';

import type { BiometryType } from '../../services/deviceAuthentication';
import { useAppStore, useStoreContext } from '../../stores/storeContext';
import { AppIcon } from '../../ui/AppIcon';
import { Button } from '../../ui/Button';
import { MessageScreen } from '../../ui/MessageScreen';
import { useObservable } from '../../ui/useObservable';

const BIOMETRY: Record<BiometryType, { name: string; icon: LucideIcon }> = {
  faceId: { name: 'Face ID', icon: ScanFace },
  touchId: { name: 'Touch ID', icon: Fingerprint },
  opticId: { name: 'Optic ID', icon: ScanEye },
};

export function LockScreen(): ReactNode {
  const { appLifecycle, deviceInfo } = useStoreContext().services;
  const { status, failure, biometryType, unlock } = useAppStore('lock', (state) => state);
  const appStatus = useObservable(appLifecycle.status);

  useEffect(() => appLifecycle.notifyLockScreenRendered(), [appLifecycle, appStatus]);

  const biometry = biometryType === null ? null : BIOMETRY[biometryType];
  const fallback = deviceInfo.isMac ? 'your password' : 'your passcode';
  const methods = biometry === null ? fallback : `${biometry.name} or ${fallback}`;

  return (
    <MessageScreen
      illustration={<AppIcon size={104} hasGlow />}
      title="Authenticator is locked"
      message={
        failure === 'passcodeNotSet'
          ? 'Set a device passcode in system settings to use the app'
          : `Use ${methods}\nto see your codes.`
      }
    >
      <Button
        label={failure === null ? 'Unlock' : 'Try again'}
        icon={biometry?.icon ?? LockOpen}
        isBusy={status === 'authenticating'}
        onPress={unlock}
      />
    </MessageScreen>
  );
}
