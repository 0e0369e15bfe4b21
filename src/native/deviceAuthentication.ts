import { BIOMETRY_TYPE, getSupportedBiometryType } from 'react-native-keychain';

import { authentication } from '../../modules/apple-services';
import type { EvaluationStatus } from '../../modules/apple-services/specs/Authentication.nitro';
import type {
  AuthenticationResult,
  BiometryType,
  DeviceAuthentication,
} from '../services/deviceAuthentication';

const BIOMETRY_TYPES: Partial<Record<BIOMETRY_TYPE, BiometryType>> = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
  [BIOMETRY_TYPE.OPTIC_ID]: 'opticId',
};

const AUTHENTICATION_RESULTS: Record<EvaluationStatus, AuthenticationResult> = {
  succeeded: 'succeeded',
  userCancel: 'cancelled',
  systemCancel: 'cancelled',
  appCancel: 'cancelled',
  invalidContext: 'cancelled',
  passcodeNotSet: 'passcodeNotSet',
  otherError: 'failed',
};

export function createDeviceAuthentication(): DeviceAuthentication {
  return {
    async getBiometryType() {
      const libraryType = await getSupportedBiometryType();
      return libraryType === null ? null : (BIOMETRY_TYPES[libraryType] ?? null);
    },
    async authenticate(reason) {
      return AUTHENTICATION_RESULTS[await authentication.evaluatePolicy(reason)];
    },
    cancelAuthentication: () => authentication.invalidateContext(),
  };
}
