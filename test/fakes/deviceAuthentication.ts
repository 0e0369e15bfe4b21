import type {
  AuthenticationResult,
  BiometryType,
  DeviceAuthentication,
} from '../../src/services/deviceAuthentication';
import type { FakeAppLifecycle } from './appLifecycle';
import type { DeviceState } from './deviceState';
import { createSystemPrompt, type SystemPrompt } from './systemPrompt';

export interface AuthenticationRequest {
  reason: string;
  method: BiometryType | 'passcode';
}

/** `usePasscode` replaces a biometric prompt with the passcode prompt. */
export type AuthenticationAnswer = Exclude<AuthenticationResult, 'passcodeNotSet'> | 'usePasscode';

export interface FakeDeviceAuthentication extends DeviceAuthentication {
  /** Answers `succeeded` by default. */
  prompt: SystemPrompt<AuthenticationRequest, AuthenticationAnswer>;
  setPasscodeSet: (isPasscodeSet: boolean) => void;
}

export function createFakeDeviceAuthentication(
  state: DeviceState,
  appLifecycle: FakeAppLifecycle,
): FakeDeviceAuthentication {
  const prompt = createSystemPrompt<AuthenticationRequest, AuthenticationAnswer>({
    name: 'authentication prompt',
    automaticAnswer: 'succeeded',
  });

  function cancelAuthentication(): void {
    if (prompt.openRequest.getValue() !== null) prompt.answer('cancelled');
  }

  async function showPrompts(reason: string): Promise<AuthenticationResult> {
    let answer = await prompt.show({ reason, method: state.biometryType ?? 'passcode' });
    if (answer === 'usePasscode') answer = await prompt.show({ reason, method: 'passcode' });
    return answer === 'usePasscode' ? 'failed' : answer;
  }

  async function authenticate(reason: string): Promise<AuthenticationResult> {
    if (!state.isPasscodeSet) return 'passcodeNotSet';
    if (appLifecycle.status.getValue() === 'background') return 'failed';
    // The system cancels an evaluation when another one starts.
    cancelAuthentication();
    const result = showPrompts(reason);
    void result.then(appLifecycle.beginInterruption());
    return result;
  }

  appLifecycle.onBackground(cancelAuthentication);

  return {
    prompt,
    authenticate,
    cancelAuthentication,
    getBiometryType: () => Promise.resolve(state.isPasscodeSet ? state.biometryType : null),
    setPasscodeSet(isPasscodeSet) {
      state.isPasscodeSet = isPasscodeSet;
    },
  };
}
