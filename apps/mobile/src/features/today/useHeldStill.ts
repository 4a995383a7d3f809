import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { LayoutAnimation } from 'react-native';
import { useIsMotionAllowed } from '#components/ui/useIsMotionAllowed.ts';

/** Long enough for a slow hand to see the tick, and to undo it or go on to the next. */
const HOLD_MS = 6000;

/** Gives the value, and a function that keeps it as it is shown until a while after the last call. */
export function useHeldStill<Value>(live: Value): [Value, () => void] {
  const isMotionAllowed = useIsMotionAllowed();
  const [held, setHeld] = useState<{ value: Value }>();
  const value = held ? held.value : live;
  const shown = useRef(value);

  useLayoutEffect(() => {
    shown.current = value;
  });

  useEffect(() => {
    if (!held) return undefined;
    const timer = setTimeout(() => {
      if (isMotionAllowed) LayoutAnimation.easeInEaseOut();
      setHeld(undefined);
    }, HOLD_MS);
    return () => clearTimeout(timer);
  }, [held, isMotionAllowed]);

  return [value, useCallback(() => setHeld({ value: shown.current }), [])];
}
