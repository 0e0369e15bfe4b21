import { type ComponentType, type ReactElement, useEffect } from 'react';

import type { CameraViewProps } from '../src/services/qrScanner';
import type { FakeQrScanner } from '../test/fakes/qrScanner';
import { QrTextForm } from './QrTextForm';

/** Adds a picture and a form to the fake's invisible camera view. */
export function createCameraView(qrScanner: FakeQrScanner): ComponentType<CameraViewProps> {
  const { CameraView: FakeCameraView, showCodes, hideCodes } = qrScanner;
  return function CameraView(props: CameraViewProps): ReactElement {
    // Otherwise the next scan would read the previous code at once.
    useEffect(() => hideCodes, []);
    return (
      <div className="camera">
        <FakeCameraView {...props} />
        <QrTextForm label="Simulated camera sees" submitLabel="Show" onSubmit={showCodes} />
      </div>
    );
  };
}
