import { SECOND_MS } from '../../src/core/time';
import type { Clipboard } from '../../src/services/clipboard';
import type { Clock } from '../../src/services/clock';
import type { DeviceState } from './deviceState';

export interface FakeClipboard extends Clipboard {
  /** Returns an empty string once the text has expired. */
  getText: () => string;
  /** Copies `text` in another app, without an expiry. */
  setText: (text: string) => void;
  /** The app's writes in this launch, oldest first. */
  writes: readonly { text: string; expirySeconds: number }[];
  setWriteFailing: (isFailing: boolean) => void;
}

export function createFakeClipboard(state: DeviceState, clock: Clock): FakeClipboard {
  const writes: { text: string; expirySeconds: number }[] = [];
  let isWriteFailing = false;

  function getText(): string {
    const { text, expiresAt } = state.clipboard;
    return expiresAt === null || clock.getTime() < expiresAt ? text : '';
  }

  return {
    getText,
    writes,
    readText: () => Promise.resolve(getText()),
    async writeExpiringText(text, expirySeconds) {
      if (isWriteFailing) throw new Error('Injected clipboard failure');
      writes.push({ text, expirySeconds });
      state.clipboard = { text, expiresAt: clock.getTime() + expirySeconds * SECOND_MS };
    },
    setText(text) {
      state.clipboard = { text, expiresAt: null };
    },
    setWriteFailing(isFailing) {
      isWriteFailing = isFailing;
    },
  };
}
