import { groupByTemplate } from '@mendalong/shared/rules/taskTimes';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Spread, Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { TaskCard } from '#features/tasks/components/TaskCard.tsx';
import { taskStates, type DayProps } from '#store/day/dayProgress.ts';
import { useRecordsOn } from '#store/day/useRecordsOn.ts';

/** The list itself does not watch the outbox, so a tick redraws only its card and the count. */
export function TaskList({ day, askedAt }: DayProps): ReactElement | null {
  if (day.tasks.length === 0) return null;
  return (
    <TaskListView count={<DoneCount day={day} askedAt={askedAt} />}>
      {groupByTemplate(day.tasks).map((times) => (
        <TaskCard key={times[0].templateId} tasks={times} ofDay={day.tasks} askedAt={askedAt} />
      ))}
    </TaskListView>
  );
}

interface Props {
  count: ReactElement;
  children: ReactNode;
}

export function TaskListView({ count, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack>
      <Spread $gap="xxs">
        <Text variant="subheading">{t('today.tasks')}</Text>
        {count}
      </Spread>
      {children}
    </Stack>
  );
}

function DoneCount({ day, askedAt }: DayProps): ReactElement {
  const states = taskStates(day, useRecordsOn(day.tasks, askedAt));
  const done = states.filter((state) => state === 'done').length;
  return <DoneCountView done={done} total={states.length} />;
}

export function DoneCountView({ done, total }: { done: number; total: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="label" ink="secondary">
      {t('today.doneCount', { done, total })}
    </Text>
  );
}
