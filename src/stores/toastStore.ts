import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS } from '../core/time';
import type { Clock } from '../services/clock';
import { createExpiringSetter } from './expiringSetter';

export const TOAST_DURATION_MS = 2 * SECOND_MS;

export interface ToastMessage {
  text: string;
}

export interface ToastState {
  /** A new object for every `showToast` call, so that a repeated text is announced again. */
  message: ToastMessage | null;
  showToast: (text: string) => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(clock: Clock): ToastStore {
  return createStore<ToastState>((set) => {
    const setMessage = createExpiringSetter<ToastMessage>(clock, TOAST_DURATION_MS, (message) =>
      set({ message }),
    );
    return { message: null, showToast: (text) => setMessage({ text }) };
  });
}
