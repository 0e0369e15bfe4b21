import { createStore } from 'zustand/vanilla';

import type { Observable } from '../services/subscription';

interface MutableObservable<Value> extends Observable<Value> {
  /** Notifies the listeners unless `value` is the current value. */
  setValue: (value: Value) => void;
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  const store = createStore(() => initialValue);
  return {
    getValue: store.getState,
    subscribe: (listener) => store.subscribe((value) => listener(value)),
    setValue: (value) => store.setState(value, true),
  };
}
