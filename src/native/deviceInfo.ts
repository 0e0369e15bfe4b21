import { device } from '../../modules/apple-services';
import type { DeviceInfo } from '../services/deviceInfo';

export function createDeviceInfo(): DeviceInfo {
  return { isMac: device.isMac, appVersion: device.appVersion };
}
