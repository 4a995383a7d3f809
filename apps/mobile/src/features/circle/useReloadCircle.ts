import { circleQuery } from '#services/api/circle.ts';
import { useSpace, useStores } from '#store/hooks.ts';

/** Fetches the circle after a change. A request that was already under way may have missed it. */
export function useReloadCircle(): () => Promise<void> {
  const { cache } = useStores();
  const { enrolmentId } = useSpace();
  return () => {
    cache.getState().markStale();
    return cache.getState().refresh(circleQuery(enrolmentId));
  };
}
