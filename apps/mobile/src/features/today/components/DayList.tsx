import { groupByTemplate } from '@mendalong/shared/rules/taskTimes';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { MovingRows } from '#components/ui/MovingRows.tsx';
import { TaskRow } from '#features/tasks/components/TaskRow.tsx';
import { useOfferOf } from '#features/tasks/useOfferOf.ts';
import { useLiveTasks } from '#features/tasks/useTask.ts';
import { unansweredAssessments, type DayProps } from '#store/day/dayProgress.ts';
import { useCanMakeEntries, useConnection } from '#store/hooks.ts';
import { useOwnRecords } from '#store/useOwnRecords.ts';
import { useResumable } from '#store/useStartedAssessments.ts';
import { arrangeDay } from '../arrangeDay';
import { useHeldStill } from '../useHeldStill';
import { AssessmentRow } from './AssessmentRow';
import { DayListView } from './DayListView';

interface Props extends DayProps {
  needsAttention: boolean;
  children: ReactNode;
}

/** The day's tasks and assessments. After a tick, they keep their places for a moment. */
export function DayList({ day, askedAt, needsAttention, children }: Props): ReactElement {
  const navigation = useNavigation();
  const canAnswer = useCanMakeEntries();
  const templates = useMemo(() => groupByTemplate(day.tasks), [day.tasks]);
  const tasks = useLiveTasks(day.tasks, askedAt);
  const offerOf = useOfferOf(tasks);
  const nowMs = useConnection(({ lastTick }) => lastTick);
  const assessments = unansweredAssessments(day, useOwnRecords('response', askedAt));
  const startedIds = useResumable(assessments).map(({ assessment }) => assessment.assessmentId);
  const [arrangement, holdStill] = useHeldStill(
    arrangeDay({ tasks, assessments, offerOf, nowMs, needsAttention })
  );
  const { lead } = arrangement;

  function rowOf(id: string): ReactElement | undefined {
    const isLead = id === lead?.id;
    const times = templates.find(([{ templateId }]) => templateId === id);
    if (times) {
      return (
        <TaskRow
          key={id}
          tasks={times}
          ofDay={day.tasks}
          askedAt={askedAt}
          leadSlot={isLead ? lead.slot : undefined}
          onTick={holdStill}
        />
      );
    }
    const assessment = assessments.find(({ assessmentId }) => assessmentId === id);
    const open = (): void => navigation.navigate('Assessment', { assessmentId: id });
    return (
      assessment && (
        <AssessmentRow
          key={id}
          assessment={assessment}
          isLead={isLead}
          isStarted={canAnswer && startedIds.includes(id)}
          onOpen={canAnswer ? open : undefined}
        />
      )
    );
  }

  return (
    <MovingRows order={JSON.stringify(arrangement)}>
      <DayListView
        arrangement={arrangement}
        rowOf={rowOf}
        hasSkipped={tasks.some(({ state }) => state === 'skipped')}
      >
        {children}
      </DayListView>
    </MovingRows>
  );
}
