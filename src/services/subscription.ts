export type Unsubscribe = () => void;

/** Registers `listener` for every later event. */
export type Subscribe<Event = undefined> = (listener: (event: Event) => void) => Unsubscribe;

/** A device value that changes. `getValue` returns the same reference until it does. */
export interface Observable<Value> {
  getValue: () => Value;
  subscribe: Subscribe<Value>;
}
