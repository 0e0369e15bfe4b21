import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../src/core/time';
import type { ImageScanResult } from '../../src/services/qrScanner';
import { createFakeDevice } from '../fakes/device';
import type { DeviceState } from '../fakes/deviceState';
import { listCloudEntries } from '../fakes/seeding';
import { advanceTime, launchApp, performAction, type RunningApp } from '../support/launchApp';
import { getFormValues, queryHeading } from '../support/screenQueries';
import { SHOP_SECRET, SHOP_URI, SHOP_VALUES, SLACK } from '../support/testEntries';
import {
  expireTrial,
  fillManualForm,
  pressButton,
  scanCodes,
  selectTab,
} from '../support/userActions';

const OTHER_URI = `otpauth://totp/Bank?secret=${SLACK.secret}`;

async function openScanner(cameraAccess: DeviceState['cameraAccess']): Promise<RunningApp> {
  const app = await launchApp({ device: createFakeDevice({ cameraAccess }) });
  app.qrScanner.permissionAlert.hold();
  await pressButton('Scan QR code');
  return app;
}

describe('camera permission', () => {
  test('is not requested before Scan opens', async () => {
    const { qrScanner } = await launchApp();

    await pressButton('Enter secret');

    expect(qrScanner.permissionAlert.requests).toEqual([]);
  });

  test('is requested on first use, with an explanation', async () => {
    const { qrScanner } = await openScanner('notAsked');

    expect(qrScanner.permissionAlert.openRequest.getValue()).toBe('camera');
    expect(queryHeading('Scan with the camera')).toBeOnTheScreen();
  });

  test('starts the camera once it is granted', async () => {
    const { qrScanner } = await openScanner('notAsked');

    await performAction(() => qrScanner.permissionAlert.answer('granted'));

    expect(qrScanner.isCameraRunning()).toBe(true);
  });

  test('shows an explanation once it is denied', async () => {
    const { qrScanner } = await openScanner('notAsked');

    await performAction(() => qrScanner.permissionAlert.answer('denied'));

    expect(queryHeading('Camera access is off')).toBeOnTheScreen();
  });

  test('can be changed in the system settings after a denial', async () => {
    const { links } = await openScanner('denied');

    await pressButton('Open Settings');

    expect(links.getOpenSettingsCount()).toBe(1);
  });

  test('is not needed for Manual', async () => {
    await openScanner('denied');

    await selectTab('Manual');

    expect(screen.getByLabelText('Secret')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('is replaced by an explanation on a device that has none', async () => {
    await openScanner('noCamera');

    expect(queryHeading('No camera available')).toBeOnTheScreen();
  });

  test('is replaced by an explanation if it fails', async () => {
    const { qrScanner } = await openScanner('granted');

    await performAction(qrScanner.failCamera);

    expect(queryHeading('No camera available')).toBeOnTheScreen();
  });

  test.each<[string, (app: RunningApp) => Promise<void>]>([
    ['after a scan', ({ qrScanner }) => performAction(() => qrScanner.showCodes(SHOP_URI))],
    ['on Manual', () => selectTab('Manual')],
    ['on Cancel', () => pressButton('Cancel')],
    ['under the photo picker', () => pressButton('Choose from Photos')],
    ['while the app is inactive', (app) => performAction(app.appLifecycle.beginInterruption)],
    ['in the background', (app) => performAction(app.appLifecycle.moveToBackground)],
    ['when the trial ends', expireTrial],
  ])('stops %s', async (_situation, leaveCamera) => {
    const app = await openScanner('granted');
    expect(app.qrScanner.isCameraRunning()).toBe(true);

    await leaveCamera(app);

    expect(app.qrScanner.isCameraRunning()).toBe(false);
  });
});

describe('a scanned code', () => {
  test('fills the form and saves nothing by itself', async () => {
    const app = await launchApp();

    await scanCodes(app, SHOP_URI);

    expect(getFormValues()).toEqual(SHOP_VALUES);
    expect(listCloudEntries(app.device)).toEqual([]);
  });

  test('without a label keeps the name that was typed before', async () => {
    const { qrScanner } = await launchApp();
    await fillManualForm('Router', '');
    await selectTab('Scan');

    await performAction(() => qrScanner.showCodes(`otpauth://totp/?secret=${SHOP_SECRET}`));

    expect(getFormValues().name).toBe('Router');
  });

  test.each([
    ['a website', 'https://example.com', 'Not an authenticator QR code'],
    ['HOTP', SHOP_URI.replace('totp', 'hotp'), /^Only standard 30-second/],
    ['an export', 'otpauth-migration://offline?data=AAAA', 'Import is not supported'],
    [
      'a proprietary enrollment',
      'phonefactor://activate_account?code=1',
      /another authenticator app/,
    ],
  ])('of %s is refused with its reason', async (_kind, text, message) => {
    const app = await launchApp();

    await scanCodes(app, text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('that stays in view is refused with one haptic', async () => {
    const app = await launchApp();
    await scanCodes(app, 'https://example.com');

    await advanceTime(SECOND_MS);

    expect(app.haptics.playedFeedback).toEqual(['error']);
  });

  test('is accepted after a refused one', async () => {
    const app = await launchApp();
    await scanCodes(app, 'https://example.com');

    await performAction(() => app.qrScanner.showCodes(SHOP_URI));

    expect(getFormValues().name).toBe('Shop');
  });
});

describe('Choose from Photos', () => {
  async function choosePhoto(result: ImageScanResult): Promise<RunningApp> {
    const app = await openScanner('granted');
    await pressButton('Choose from Photos');
    await performAction(() => app.qrScanner.imagePicker.answer(result));
    return app;
  }

  test('fills the form from the one authenticator code in the picture', async () => {
    await choosePhoto({ status: 'scanned', texts: ['https://example.com', SHOP_URI] });

    expect(getFormValues().secret).toBe(SHOP_SECRET);
  });

  test.each<[string, ImageScanResult]>([
    ['No QR code in this picture', { status: 'scanned', texts: [] }],
    ['More than one authenticator QR code', { status: 'scanned', texts: [SHOP_URI, OTHER_URI] }],
    ['Couldn’t open this picture', { status: 'unreadable' }],
  ])('says "%s"', async (message, result) => {
    await choosePhoto(result);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('returns to the camera if the picker is cancelled', async () => {
    const { qrScanner } = await choosePhoto({ status: 'cancelled' });

    expect(qrScanner.isCameraRunning()).toBe(true);
  });
});
