export type BiometryType = 'faceId' | 'touchId' | 'opticId';

export type AuthenticationResult = 'succeeded' | 'cancelled' | 'failed' | 'passcodeNotSet';

export interface DeviceAuthentication {
  /** Resolves `null` if no biometry is enrolled or the app may not use it. */
  getBiometryType: () => Promise<BiometryType | null>;
  /** Prompts for biometry, with the device passcode as the fallback. The user sees `reason`. */
  authenticate: (reason: string) => Promise<AuthenticationResult>;
  /** Closes the open prompt, if any. Its `authenticate` call resolves `cancelled`. */
  cancelAuthentication: () => void;
}
