import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  isScannedCode,
  useCameraDevice,
  useCameraDevices,
  useObjectOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../services/qrScanner';

/** A constant, because `useObjectOutput` recreates its output when the array's identity changes. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function CameraView({ isActive, onScan, onError }: CameraViewProps): ReactElement | null {
  const backCamera = useCameraDevice('back');
  const [firstCamera] = useCameraDevices();
  const objectOutput = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const texts = objects.filter(isScannedCode).flatMap((code) => code.value ?? []);
      if (texts.length > 0) onScan(texts);
    },
  });

  // A Mac has no back camera.
  const camera = backCamera ?? firstCamera;
  if (camera === undefined) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={camera}
      isActive={isActive}
      outputs={[objectOutput]}
      orientationSource="interface"
      onError={onError}
    />
  );
}
