import { useIsFocused } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStoreContext } from '../../stores/storeContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { Message } from '../../ui/Message';
import { FIXED_COLORS, getRoundedStyle } from '../../ui/tokens';
import { useObservable } from '../../ui/useObservable';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';

const MESSAGES = {
  notAsked: {
    icon: Camera,
    title: 'Scan with the camera',
    message: 'The camera only reads the QR code. Nothing is recorded.',
  },
  denied: {
    icon: CameraOff,
    title: 'Camera access is off',
    message: 'Allow the camera in Settings to scan QR codes, or choose Manual to enter the secret.',
  },
  noCamera: {
    icon: CameraOff,
    title: 'No camera available',
    message: 'Choose a picture of the QR code, or choose Manual to enter the secret.',
  },
};

interface CameraPanelProps {
  isPaused: boolean;
  onScan: (texts: string[]) => void;
}

/** The camera with its viewfinder, or the reason why there is none. */
export function CameraPanel({ isPaused, onScan }: CameraPanelProps): ReactNode {
  const { services, dialogs } = useStoreContext();
  const { CameraView } = services.qrScanner;
  const access = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isAppActive = useObservable(services.appLifecycle.status) === 'active';
  const isScreenFocused = useIsFocused();
  const status = hasCameraFailed ? 'noCamera' : access;

  if (status === null || status === 'granted') {
    return (
      <View style={[styles.panel, styles.camera]}>
        {status === 'granted' && (
          <CameraView
            isActive={isAppActive && isScreenFocused && !isPaused}
            onScan={onScan}
            onError={() => setHasCameraFailed(true)}
          />
        )}
        <Viewfinder />
      </View>
    );
  }

  const { icon, ...texts } = MESSAGES[status];
  return (
    <Card style={[styles.panel, styles.explanation]}>
      <Message illustration={<IconBadge icon={icon} />} {...texts} />
      {status === 'denied' && (
        <Button
          label="Open Settings"
          onPress={() =>
            dialogs.reportFailure(services.links.openSettings(), 'Couldn’t open Settings')
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { ...getRoundedStyle(24), flexGrow: 1, minHeight: 200, overflow: 'hidden' },
  camera: { backgroundColor: FIXED_COLORS.cameraBackground },
  explanation: { justifyContent: 'center', gap: 20, padding: 20 },
});
