export interface DeviceInfo {
  isMac: boolean;
  /** The marketing version, such as `1.0.0`. */
  appVersion: string;
}
