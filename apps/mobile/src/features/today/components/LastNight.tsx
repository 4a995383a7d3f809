import type { Day } from '@mendalong/shared/contracts/today';
import { isLeftFromLastNight } from '@mendalong/shared/rules/lastNight';
import { groupByTemplate } from '@mendalong/shared/rules/taskTimes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { TaskCard } from '#features/tasks/components/TaskCard.tsx';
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
    <Stack>
      <Text variant="subheading">{t('taskTimes.lastNight')}</Text>
      {groupByTemplate(left).map((times) => (
        <TaskCard key={times[0].templateId} tasks={times} askedAt={askedAt} isLastNight />
      ))}
    </Stack>
  );
}
