import { useEffect, useEffectEvent } from 'react';

import type { KeyCommand } from '../services/userInput';
import { useStoreContext } from '../stores/storeContext';

export function useKeyCommand(command: KeyCommand, handler: () => void): void {
  const { userInput } = useStoreContext().services;
  const handleCommand = useEffectEvent((receivedCommand: KeyCommand) => {
    if (receivedCommand === command) handler();
  });
  useEffect(() => userInput.onKeyCommand((received) => handleCommand(received)), [userInput]);
}
