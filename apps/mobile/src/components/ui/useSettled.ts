import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** The value once it has stopped changing for a moment, so that typing sends one request and not ten. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    if (value === settled) return undefined;
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value, settled]);
  return settled;
}
