import { circleQuery } from '#services/api/circle.ts';
import { useSpace, useStores } from '#store/hooks.ts';

/** For use after a change, which a reply that is already on its way may lack. */
export function useReloadCircle(): () => Promise<void> {
  const { cache } = useStores();
  const { enrolmentId } = useSpace();
  return () => {
    cache.getState().markStale();
    return cache.getState().refresh(circleQuery(enrolmentId));
  };
}
