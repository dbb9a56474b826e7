import { useState } from 'react';

/** Keeps a screen's content during its exit transition, after its subject has left the store. */
export function useLastDefined<Value>(
  value: Value | undefined,
): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
