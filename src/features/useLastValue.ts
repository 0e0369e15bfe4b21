import { useState } from 'react';

/** Returns `value`, or the last one that existed, so that a closing screen keeps its content. */
export function useLastValue<Value>(value: Value | null | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value ?? undefined);
  const currentValue = value ?? lastValue;
  if (currentValue !== lastValue) setLastValue(currentValue);
  return currentValue;
}
