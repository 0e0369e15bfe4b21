import type { KeyCommand, UserInput } from '../../src/services/userInput';
import type { AppProcess } from './appProcess';
import { createEmitter } from './observable';

export interface FakeUserInput extends UserInput {
  sendKeyCommand: (command: KeyCommand) => void;
  reportActivity: () => void;
}

export function createFakeUserInput(appProcess: AppProcess): FakeUserInput {
  const keyCommands = createEmitter<KeyCommand>();
  const activity = createEmitter();
  return {
    onKeyCommand: appProcess.scopeSubscribe(keyCommands.subscribe),
    onActivity: appProcess.scopeSubscribe(activity.subscribe),
    sendKeyCommand: keyCommands.emit,
    reportActivity: () => activity.emit(undefined),
  };
}
