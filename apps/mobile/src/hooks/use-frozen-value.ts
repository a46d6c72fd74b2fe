import { useState } from 'react';

/** Follows `value`, except while `isFrozen`. A change from or to null always applies. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [frozenValue, setFrozenValue] = useState(value);
  if (isFrozen && frozenValue !== null && value !== null) return frozenValue;
  if (frozenValue !== value) setFrozenValue(value);
  return value;
}
