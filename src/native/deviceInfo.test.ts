import { createDeviceInfo } from './deviceInfo';

jest.mock('../../modules/apple-services', () => ({ device: { isMac: true, appVersion: '1.2.3' } }));

test('reads the device type and the version from the module', () => {
  expect(createDeviceInfo()).toEqual({ isMac: true, appVersion: '1.2.3' });
});
