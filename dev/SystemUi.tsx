import type { ReactElement } from 'react';

import { useObservable } from '../src/ui/useObservable';
import type { FakeServices } from '../test/fakes/createFakeServices';
import type { SharedFile } from '../test/fakes/fileSharing';
import type { SystemPrompt } from '../test/fakes/systemPrompt';
import { QrTextForm } from './QrTextForm';
import { StatusBar } from './StatusBar';
import { type SystemAction, SystemDialog } from './SystemDialog';

const AUTHENTICATION_TITLES = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  opticId: 'Optic ID',
  passcode: 'Enter Passcode',
};

interface Props {
  services: FakeServices;
}

function createAction<Request, Answer>(
  prompt: SystemPrompt<Request, Answer>,
  label: string,
  answer: NoInfer<Answer>,
): SystemAction {
  return { label, onPress: () => prompt.answer(answer) };
}

function downloadFile({ fileName, contents }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function AuthenticationPrompt({ services }: Props): ReactElement | null {
  const { prompt } = services.deviceAuthentication;
  const request = useObservable(prompt.openRequest);
  if (request === null) return null;
  const passcodeActions = [
    createAction(prompt, 'Correct Passcode', 'succeeded'),
    createAction(prompt, 'Wrong Passcode', 'failed'),
  ];
  const biometryActions = [
    createAction(prompt, 'Match', 'succeeded'),
    createAction(prompt, 'Do Not Match', 'failed'),
    createAction(prompt, 'Use Passcode', 'usePasscode'),
  ];
  return (
    <SystemDialog
      variant="alert"
      title={`${AUTHENTICATION_TITLES[request.method]} (simulated)`}
      message={request.reason}
      actions={request.method === 'passcode' ? passcodeActions : biometryActions}
      cancelAction={createAction(prompt, 'Cancel', 'cancelled')}
    />
  );
}

function AppDialog({ services: { dialogs } }: Props): ReactElement | null {
  const dialog = useObservable(dialogs.openDialog);
  if (dialog === null) return null;
  return (
    <SystemDialog
      variant={dialog.type === 'alert' ? 'alert' : 'sheet'}
      title={dialog.title}
      message={dialog.message}
      actions={dialog.actions.map((action) => ({
        ...action,
        onPress: () => dialogs.chooseAction(action.label),
      }))}
      cancelAction={{
        label: dialog.cancelLabel,
        onPress: () => dialogs.chooseAction(dialog.cancelLabel),
      }}
    />
  );
}

function CameraPermissionAlert({ services }: Props): ReactElement | null {
  const { permissionAlert } = services.qrScanner;
  if (useObservable(permissionAlert.openRequest) === null) return null;
  return (
    <SystemDialog
      variant="alert"
      title="“Authenticator” Would Like to Access the Camera"
      actions={[createAction(permissionAlert, 'Allow', 'granted')]}
      cancelAction={createAction(permissionAlert, 'Don’t Allow', 'denied')}
    />
  );
}

function PhotoPicker({ services }: Props): ReactElement | null {
  const { imagePicker } = services.qrScanner;
  if (useObservable(imagePicker.openRequest) === null) return null;
  return (
    <SystemDialog
      variant="sheet"
      title="Photos (simulated)"
      actions={[
        createAction(imagePicker, 'Photo Without a QR Code', { status: 'scanned', texts: [] }),
        createAction(imagePicker, 'Damaged Photo', { status: 'unreadable' }),
      ]}
      cancelAction={createAction(imagePicker, 'Cancel', { status: 'cancelled' })}
    >
      <QrTextForm
        label="Photo with this QR code"
        submitLabel="Choose"
        onSubmit={(text) => imagePicker.answer({ status: 'scanned', texts: [text] })}
      />
    </SystemDialog>
  );
}

function PurchaseSheet({ services }: Props): ReactElement | null {
  const { purchaseSheet } = services.purchases;
  const product = useObservable(purchaseSheet.openRequest);
  if (product === null) return null;
  return (
    <SystemDialog
      variant="sheet"
      title="App Store (simulated)"
      message={`One-time purchase, ${product.displayPrice}. Nothing is charged.`}
      actions={[
        createAction(purchaseSheet, 'Purchase', 'purchased'),
        createAction(purchaseSheet, 'Ask to Buy', 'pending'),
      ]}
      cancelAction={createAction(purchaseSheet, 'Cancel', 'cancelled')}
    />
  );
}

function ShareSheet({ services }: Props): ReactElement | null {
  const { shareSheet } = services.fileSharing;
  const file = useObservable(shareSheet.openRequest);
  if (file === null) return null;
  const downloadAction = {
    label: 'Download',
    onPress: () => {
      downloadFile(file);
      shareSheet.answer('shared');
    },
  };
  return (
    <SystemDialog
      variant="sheet"
      title="Share (simulated)"
      message={file.fileName}
      actions={[downloadAction]}
      cancelAction={createAction(shareSheet, 'Cancel', 'cancelled')}
    />
  );
}

/** Omits the blur while `inactive`, so that the screen behind a prompt can be inspected. */
function PrivacyOverlay({ services: { appLifecycle } }: Props): ReactElement | null {
  const status = useObservable(appLifecycle.status);
  const isVisible = useObservable(appLifecycle.isOverlayVisible);
  if (!isVisible || status === 'inactive') return null;
  return (
    <div className="backdrop blur">
      {status === 'background' && (
        <SystemDialog
          variant="alert"
          title="The app is in the background"
          actions={[]}
          cancelAction={{ label: 'Return to App', onPress: appLifecycle.moveToForeground }}
        />
      )}
    </div>
  );
}

export function SystemUi({ services }: Props): ReactElement {
  return (
    <>
      <AppDialog services={services} />
      <PhotoPicker services={services} />
      <ShareSheet services={services} />
      <PrivacyOverlay services={services} />
      <CameraPermissionAlert services={services} />
      <PurchaseSheet services={services} />
      <AuthenticationPrompt services={services} />
      <StatusBar />
    </>
  );
}
