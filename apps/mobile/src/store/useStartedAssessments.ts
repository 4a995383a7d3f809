import type { PendingAssessment } from '@mendalong/shared/contracts/responses';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useConnection, useSpace, useStores } from './hooks';
import { canResume, type StartedAssessment } from './startedAssessments';

/** What this user has begun in this space and not submitted, however long ago. */
export function useStartedAssessments(): StartedAssessment[] {
  const { enrolmentId } = useSpace();
  return useStore(
    useStores().startedAssessments,
    useShallow(({ all }) => all.filter((started) => started.enrolmentId === enrolmentId))
  );
}

/** Those that can be resumed as the answers to one of these turns. */
export function useResumable(turns: PendingAssessment[]): StartedAssessment[] {
  const started = useStartedAssessments();
  return useConnection(
    useShallow(({ lastTick }) =>
      started.filter((each) => turns.some((turn) => canResume(each, turn, lastTick)))
    )
  );
}
