import { useState } from 'react';

/** The last value that was set, so that a modal keeps its content while it animates out. */
export function useRetainedValue<Value>(value: Value | null | undefined): Value | undefined {
  const [retainedValue, setRetainedValue] = useState(value ?? undefined);
  if (value != null && value !== retainedValue) setRetainedValue(value);
  return value ?? retainedValue;
}
