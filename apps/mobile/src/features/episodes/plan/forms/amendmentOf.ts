import type { TailoredTask } from '@mendalong/shared/contracts/tailoredPlan';
import type { Times } from '@mendalong/shared/contracts/taskTiming';
import { clockTimesOf } from '@mendalong/shared/rules/taskTimes';

interface Amendment {
  instructions?: string;
  times?: Times;
}

/**
 * Only what was edited, so that the rest goes on following the pathway. With nothing edited, the
 * nurse is extending an earlier change, so its fields are sent again.
 */
export function amendmentOf(
  task: Amendment & Pick<TailoredTask, 'changes'>,
  { instructions, times }: Required<Amendment>
): Amendment {
  const hasNewInstructions = instructions !== task.instructions;
  const hasNewTimes = clockTimesOf(times).join() !== clockTimesOf(task.times ?? []).join();
  if (hasNewInstructions || hasNewTimes) {
    return { ...(hasNewInstructions && { instructions }), ...(hasNewTimes && { times }) };
  }
  const earlier = task.changes
    .map(({ decision }) => decision)
    .filter((decision) => decision.action === 'amend_task')
    .at(-1);
  return {
    ...(earlier?.instructions !== undefined && { instructions }),
    ...(earlier?.times && { times }),
  };
}
