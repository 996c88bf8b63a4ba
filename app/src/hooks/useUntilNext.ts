import { useState } from 'react';

/** `value`, or the last one while the next is loading, so that a list does not blink between replies. */
export function useUntilNext<Value>(value: Value | undefined, isLoading: boolean): Value | undefined {
  const [last, setLast] = useState(value);
  const shown = value === undefined && isLoading ? last : value;
  if (shown !== last) setLast(shown);
  return shown;
}
