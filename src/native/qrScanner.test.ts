import { VisionCamera } from 'react-native-vision-camera';

import { device, presentation } from '../../modules/apple-services';
import { createQrScanner } from './qrScanner';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    createDeviceFactory: jest.fn(),
    requestCameraPermission: jest.fn(),
  },
}));
jest.mock('../../modules/apple-services', () => ({
  device: { isMac: false },
  presentation: { scanImage: jest.fn() },
}));

const createDeviceFactory = VisionCamera.createDeviceFactory as jest.Mock;
const scanner = createQrScanner();

beforeEach(() => {
  jest.restoreAllMocks();
  createDeviceFactory.mockResolvedValue({ cameraDevices: [{ id: 'back' }] });
});

test.each([
  ['not-determined', 'notAsked'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
] as const)('maps the permission status %s to %s', async (status, expected) => {
  jest.replaceProperty(VisionCamera, 'cameraPermissionStatus', status);

  await expect(scanner.getCameraAccess()).resolves.toBe(expected);
});

test('reports a device without a camera', async () => {
  createDeviceFactory.mockResolvedValue({ cameraDevices: [] });

  await expect(scanner.getCameraAccess()).resolves.toBe('noCamera');
});

test('resolves the access after the permission alert', async () => {
  jest.mocked(VisionCamera.requestCameraPermission).mockImplementation(async () => {
    jest.replaceProperty(VisionCamera, 'cameraPermissionStatus', 'authorized');
    return true;
  });

  await expect(scanner.requestCameraAccess()).resolves.toBe('granted');
});

test.each([
  ['photos', false],
  ['files', true],
])('picks an image from %s if isMac is %s', async (source, isMac) => {
  jest.replaceProperty(device, 'isMac', isMac);

  await scanner.scanImage();

  expect(presentation.scanImage).toHaveBeenLastCalledWith(source);
});

test.each([
  [['first', 'second'], { status: 'scanned', texts: ['first', 'second'] }],
  [[], { status: 'scanned', texts: [] }],
  [undefined, { status: 'cancelled' }],
])('maps the detected texts %j to %j', async (texts, expected) => {
  jest.mocked(presentation.scanImage).mockResolvedValue(texts);

  await expect(scanner.scanImage()).resolves.toEqual(expected);
});

test('reports an image that cannot be loaded', async () => {
  jest.mocked(presentation.scanImage).mockRejectedValue(new Error('Unknown format'));

  await expect(scanner.scanImage()).resolves.toEqual({ status: 'unreadable' });
});
