import type { Day } from '@mendalong/shared/contracts/today';
import { isLeftFromLastNight } from '@mendalong/shared/rules/lastNight';
import { groupByTemplate } from '@mendalong/shared/rules/taskTimes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { TaskRow } from '#features/tasks/components/TaskRow.tsx';
import { useLiveTasks } from '#features/tasks/useTask.ts';
import { useLastNight } from '#store/day/useLastNight.ts';

/** In the small hours, the times that the evening left unticked. */
export function LastNight({ day }: { day: Day }): ReactElement | null {
  const { t } = useTranslation();
  const { tasks, askedAt } = useLastNight(day);
  const left = useLiveTasks(tasks, askedAt).filter((task) =>
    isLeftFromLastNight(task, day.startsAt)
  );
  if (left.length === 0) return null;

  return (
    <RowGroup label={t('taskTimes.lastNight')}>
      {groupByTemplate(left).map((times) => (
        <TaskRow key={times[0].templateId} tasks={times} askedAt={askedAt} isLastNight />
      ))}
    </RowGroup>
  );
}
