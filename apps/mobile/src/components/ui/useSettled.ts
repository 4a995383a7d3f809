import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** The value as it last stood still for a moment, so that typing sends one request and not ten. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
