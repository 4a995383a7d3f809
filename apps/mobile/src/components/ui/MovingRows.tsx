import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { DOUBLE_TAP_MS } from './doubleTap';

const HasJustMoved = createContext((): boolean => false);

interface Props {
  /** Changes whenever a row takes the place of another. */
  order: string;
  children: ReactNode;
}

/**
 * For rows that move by themselves, as the clock runs or someone else ticks one. A touch that lands
 * just after a move was aimed at what stood there before, so every `Touchable` inside ignores it.
 */
export function MovingRows({ order, children }: Props): ReactElement {
  const hasOuterJustMoved = useHasJustMoved();
  const seenOrder = useRef(order);
  const hasMoved = useRef(false);

  useLayoutEffect(() => {
    if (order === seenOrder.current) return undefined;
    seenOrder.current = order;
    hasMoved.current = true;
    const timer = setTimeout(() => (hasMoved.current = false), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      hasMoved.current = false;
    };
  }, [order]);

  const hasJustMoved = useCallback(
    () => hasMoved.current || hasOuterJustMoved(),
    [hasOuterJustMoved]
  );
  return <HasJustMoved value={hasJustMoved}>{children}</HasJustMoved>;
}

export function useHasJustMoved(): () => boolean {
  return useContext(HasJustMoved);
}
