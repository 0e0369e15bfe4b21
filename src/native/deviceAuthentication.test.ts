import { BIOMETRY_TYPE, getSupportedBiometryType } from 'react-native-keychain';

import { authentication } from '../../modules/apple-services';
import { createDeviceAuthentication } from './deviceAuthentication';

jest.mock('react-native-keychain', () => ({
  BIOMETRY_TYPE: { FACE_ID: 'FaceID', TOUCH_ID: 'TouchID', OPTIC_ID: 'OpticID' },
  getSupportedBiometryType: jest.fn(),
}));
jest.mock('../../modules/apple-services', () => ({
  authentication: { evaluatePolicy: jest.fn(), invalidateContext: jest.fn() },
}));

const deviceAuthentication = createDeviceAuthentication();

test.each([
  [BIOMETRY_TYPE.FACE_ID, 'faceId'],
  [BIOMETRY_TYPE.TOUCH_ID, 'touchId'],
  [BIOMETRY_TYPE.OPTIC_ID, 'opticId'],
  [null, null],
])('maps the biometry type %s to %s', async (libraryType, expected) => {
  jest.mocked(getSupportedBiometryType).mockResolvedValue(libraryType);

  await expect(deviceAuthentication.getBiometryType()).resolves.toBe(expected);
});

test.each([
  ['succeeded', 'succeeded'],
  ['userCancel', 'cancelled'],
  ['systemCancel', 'cancelled'],
  ['appCancel', 'cancelled'],
  ['invalidContext', 'cancelled'],
  ['passcodeNotSet', 'passcodeNotSet'],
  ['otherError', 'failed'],
] as const)('maps the status %s to %s', async (status, expected) => {
  jest.mocked(authentication.evaluatePolicy).mockResolvedValue(status);

  await expect(deviceAuthentication.authenticate('Unlock')).resolves.toBe(expected);
});

test('passes the reason to the prompt', async () => {
  await deviceAuthentication.authenticate('Export your codes');

  expect(authentication.evaluatePolicy).toHaveBeenLastCalledWith('Export your codes');
});

test('cancels by invalidating the context', () => {
  deviceAuthentication.cancelAuthentication();

  expect(authentication.invalidateContext).toHaveBeenCalledTimes(1);
});
