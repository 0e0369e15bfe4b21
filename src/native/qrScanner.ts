import { VisionCamera, type PermissionStatus } from 'react-native-vision-camera';

import { device, presentation } from '../../modules/apple-services';
import type { CameraAccess, ImageScanResult, QrScanner } from '../services/qrScanner';
import { CameraView } from './CameraView';

const CAMERA_ACCESS: Record<PermissionStatus, CameraAccess> = {
  'not-determined': 'notAsked',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

async function getCameraAccess(): Promise<CameraAccess> {
  const { cameraDevices } = await VisionCamera.createDeviceFactory();
  if (cameraDevices.length === 0) return 'noCamera';
  return CAMERA_ACCESS[VisionCamera.cameraPermissionStatus];
}

async function requestCameraAccess(): Promise<CameraAccess> {
  await VisionCamera.requestCameraPermission();
  return getCameraAccess();
}

async function scanImage(): Promise<ImageScanResult> {
  try {
    const texts = await presentation.scanImage(device.isMac ? 'files' : 'photos');
    return texts === undefined ? { status: 'cancelled' } : { status: 'scanned', texts };
  } catch {
    return { status: 'unreadable' };
  }
}

export function createQrScanner(): QrScanner {
  return { CameraView, getCameraAccess, requestCameraAccess, scanImage };
}
