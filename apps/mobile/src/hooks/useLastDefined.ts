import { useState } from 'react';

/**
 * Returns `value`, or the last value that was neither null nor undefined. A screen uses it to
 * keep showing a finished or deleted row during its exit transition.
 */
export function useLastDefined<Value extends object>(
  value: Value | null | undefined,
): Value | undefined {
  const [lastValue, setLastValue] = useState(value ?? undefined);
  if (value && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
