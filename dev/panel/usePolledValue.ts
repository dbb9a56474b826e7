import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/** Returns null until the first result. getValue must have a stable identity. */
export function usePolledValue<Value>(
  getValue: () => Value | Promise<Value>,
): Value | null {
  const [value, setValue] = useState<Value | null>(null);

  useEffect(() => {
    const updateValue = async () => setValue(await getValue());
    const timer = setInterval(updateValue, POLL_INTERVAL_MS);
    updateValue();
    return () => clearInterval(timer);
  }, [getValue]);

  return value;
}
