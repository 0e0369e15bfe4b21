import type { ComponentType } from 'react';

export type CameraAccess = 'notAsked' | 'granted' | 'denied' | 'noCamera';

export interface CameraViewProps {
  /** The camera runs only while this is `true`. */
  isActive: boolean;
  /** Called for every frame that contains a QR code, with the text of each code. */
  onScan: (texts: string[]) => void;
  onError: () => void;
}

export type ImageScanResult =
  { status: 'scanned'; texts: string[] } | { status: 'cancelled' } | { status: 'unreadable' };

export interface QrScanner {
  /** A camera preview that fills its parent. */
  CameraView: ComponentType<CameraViewProps>;
  getCameraAccess: () => Promise<CameraAccess>;
  /** Shows the system's permission alert and resolves the resulting access. */
  requestCameraAccess: () => Promise<CameraAccess>;
  /** Opens the system picker (photos, or files on a Mac) and reads the QR codes in the image. */
  scanImage: () => Promise<ImageScanResult>;
}
