import type { Observable, Subscribe } from '../../src/services/subscription';

export interface Emitter<Event> {
  subscribe: Subscribe<Event>;
  emit: (event: Event) => void;
}

export interface MutableObservable<Value> extends Observable<Value> {
  setValue: (value: Value) => void;
}

export function createEmitter<Event = undefined>(): Emitter<Event> {
  let registrations: { listener: (event: Event) => void }[] = [];
  return {
    subscribe(listener) {
      const registration = { listener };
      registrations = [...registrations, registration];
      return () => {
        registrations = registrations.filter((other) => other !== registration);
      };
    },
    emit(event) {
      for (const { listener } of registrations) listener(event);
    },
  };
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  const { subscribe, emit } = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    subscribe,
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      emit(value);
    },
  };
}
