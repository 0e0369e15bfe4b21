import { device } from '../../modules/apple-services';
import type { SystemEvent } from '../../modules/apple-services/specs/SystemEvents.nitro';
import { SECOND_MS } from '../core/time';
import type { KeyCommand, UserInput } from '../services/userInput';
import { subscribeToSystemEvent } from './systemEvent';

const COMMAND_EVENTS: readonly [SystemEvent, KeyCommand][] = [
  ['searchCommand', 'search'],
  ['addEntryCommand', 'addEntry'],
  ['lockCommand', 'lock'],
  ['settingsCommand', 'settings'],
];

export function createUserInput(): UserInput {
  return {
    onKeyCommand(listener) {
      const unsubscribers = COMMAND_EVENTS.map(([event, command]) =>
        subscribeToSystemEvent(event, () => listener(command)),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    onActivity(listener) {
      if (!device.isMac) return () => undefined;
      let lastReportTime = -Infinity;
      return subscribeToSystemEvent('userInput', () => {
        const now = Date.now();
        // The difference is negative after the user sets the clock back.
        if (Math.abs(now - lastReportTime) < SECOND_MS) return;
        lastReportTime = now;
        listener(undefined);
      });
    },
  };
}
