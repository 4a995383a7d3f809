import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Spread, Stack } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import { useOwnRecords } from '../../../store/useOwnRecords';
import { TaskCard } from '../../tasks/components/TaskCard';
import { taskStates, type DayProps } from '../dayProgress';

/** The list itself does not watch the outbox, so a tick redraws only its card and the count. */
export function TaskList({ day, askedAt }: DayProps): ReactElement | null {
  const { t } = useTranslation();
  if (day.tasks.length === 0) return null;
  return (
    <Stack>
      <Spread $gap="xxs">
        <Text variant="subheading">{t('today.tasks')}</Text>
        <DoneCount day={day} askedAt={askedAt} />
      </Spread>
      {day.tasks.map((task) => (
        <TaskCard key={task.templateId} task={task} askedAt={askedAt} />
      ))}
    </Stack>
  );
}

function DoneCount({ day, askedAt }: DayProps): ReactElement {
  const { t } = useTranslation();
  const states = taskStates(day, useOwnRecords('task', askedAt));
  const done = states.filter((state) => state === 'done').length;
  return (
    <Text variant="label" ink="secondary">
      {t('today.doneCount', { done, total: states.length })}
    </Text>
  );
}
