import { useEffect, useEffectEvent } from 'react';

import type {
  CameraAccess,
  CameraViewProps,
  ImageScanResult,
  QrScanner,
} from '../../src/services/qrScanner';
import type { FakeAppLifecycle } from './appLifecycle';
import type { DeviceState } from './deviceState';
import type { FakeDialogs } from './dialogs';
import { createEmitter, createObservable } from './observable';
import { createSystemPrompt, type SystemPrompt } from './systemPrompt';

const FRAME_INTERVAL_MS = 100;

export interface FakeQrScanner extends QrScanner {
  setCameraAccess: (access: CameraAccess) => void;
  /** Answers `granted` by default. */
  permissionAlert: SystemPrompt<'camera', 'granted' | 'denied'>;
  /** Stays open by default. Resolves `cancelled` when the dialogs are dismissed. */
  imagePicker: SystemPrompt<'image', ImageScanResult>;
  /** Puts QR codes in front of the camera, which reports them at once and then in every frame. */
  showCodes: (...texts: string[]) => void;
  hideCodes: () => void;
  /** Calls the `onError` of a running camera. */
  failCamera: () => void;
  isCameraRunning: () => boolean;
}

export function createFakeQrScanner(
  state: DeviceState,
  appLifecycle: FakeAppLifecycle,
  dialogs: FakeDialogs,
): FakeQrScanner {
  const visibleTexts = createObservable<string[]>([]);
  const failure = createEmitter();
  const permissionAlert = createSystemPrompt<'camera', 'granted' | 'denied'>({
    name: 'camera permission alert',
    automaticAnswer: 'granted',
    onOpen: appLifecycle.beginInterruption,
  });
  const imagePicker = createSystemPrompt<'image', ImageScanResult>({ name: 'image picker' });
  let runningCameraCount = 0;

  function startCamera(onScan: (texts: string[]) => void, onError: () => void): () => void {
    function reportFrame(): void {
      const texts = visibleTexts.getValue();
      if (texts.length > 0 && state.cameraAccess === 'granted') onScan([...texts]);
    }

    runningCameraCount += 1;
    const intervalId = setInterval(reportFrame, FRAME_INTERVAL_MS);
    const unsubscribeFromTexts = visibleTexts.subscribe(reportFrame);
    const unsubscribeFromFailure = failure.subscribe(onError);
    reportFrame();
    return () => {
      runningCameraCount -= 1;
      clearInterval(intervalId);
      unsubscribeFromTexts();
      unsubscribeFromFailure();
    };
  }

  function CameraView({ isActive, onScan, onError }: CameraViewProps): null {
    const handleScan = useEffectEvent(onScan);
    const handleError = useEffectEvent(onError);
    useEffect(() => (isActive ? startCamera(handleScan, handleError) : undefined), [isActive]);
    return null;
  }

  dialogs.onDismissAll(() => {
    while (imagePicker.openRequest.getValue() !== null) imagePicker.answer({ status: 'cancelled' });
  });

  return {
    CameraView,
    permissionAlert,
    imagePicker,
    getCameraAccess: () => Promise.resolve(state.cameraAccess),
    async requestCameraAccess() {
      if (state.cameraAccess === 'notAsked') {
        state.cameraAccess = await permissionAlert.show('camera');
      }
      return state.cameraAccess;
    },
    scanImage: () => imagePicker.show('image'),
    setCameraAccess(access) {
      state.cameraAccess = access;
    },
    showCodes: (...texts) => visibleTexts.setValue(texts),
    hideCodes: () => visibleTexts.setValue([]),
    failCamera: () => failure.emit(undefined),
    isCameraRunning: () => runningCameraCount > 0,
  };
}
