import { useState } from 'react';

/**
 * Returns value, or its latest defined value once it becomes null or undefined. A screen that
 * deletes its own record uses this to keep its content during the exit transition.
 */
export function useLastDefined<Value>(value: Value): Value {
  const [lastValue, setLastValue] = useState(value);
  const result = value ?? lastValue;
  if (result !== lastValue) setLastValue(result);
  return result;
}
