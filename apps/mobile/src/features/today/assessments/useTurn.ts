import type { Answers } from '@mendalong/shared/contracts/questions';
import type { ResponseRecord } from '@mendalong/shared/contracts/responses';
import type { OpenedAssessment } from '@mendalong/shared/rules/foreseeAdvice';
import { rulesJudging } from '@mendalong/shared/rules/rescoring';
import { useAnyTime } from '#features/help/useAnyTime.ts';
import { useCurrentDay } from '#store/day/useCurrentDay.ts';
import { useSpace, useStores } from '#store/hooks.ts';

/** Of answers that are sent without reaching the end of the questions. */
export type Circumstances = Pick<ResponseRecord, 'isUnfinished' | 'answeredAt'>;

interface Turn {
  /** What is asked now. Undefined once its time has passed, or someone else has answered it. */
  turn: OpenedAssessment | undefined;
  /** Takes the questions as they were opened. Resolves with the client id once it is in the outbox. */
  send: (
    opened: OpenedAssessment,
    answers: Answers,
    circumstances?: Circumstances
  ) => Promise<string>;
}

export function useTurn(assessmentId: string): Turn {
  const { outbox, startedAssessments } = useStores();
  const { enrolmentId } = useSpace();
  const { day, rules } = useCurrentDay();
  const anyTime = useAnyTime();
  const due = day?.assessments.find((each) => each.assessmentId === assessmentId);
  const turn = anyTime?.assessmentId === assessmentId ? anyTime : due && { ...due, rules };

  async function send(
    opened: OpenedAssessment,
    answers: Answers,
    circumstances: Circumstances = {}
  ): Promise<string> {
    const { title, versionId } = opened;
    // As on the server, an answer at a time point is filed under the day on which it is made.
    const dueNow = due && !due.timePoint ? due.dueDate : (day?.date ?? opened.dueDate);
    // Old answers belong to the turn that asked for them, and must not close today's.
    const dueDate = circumstances.answeredAt ? opened.dueDate : dueNow;
    const clientId = await outbox.getState().add({
      title,
      draft: {
        kind: 'response',
        enrolmentId,
        assessmentId,
        versionId,
        dueDate,
        answers,
        ...circumstances,
      },
      answered: { ...opened, dueDate, rules: rulesJudging(opened, turn) },
    });
    startedAssessments.getState().discard(enrolmentId, assessmentId);
    return clientId;
  }

  return { turn, send };
}
