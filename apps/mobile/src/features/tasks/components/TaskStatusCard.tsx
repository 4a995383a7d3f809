import type { Task } from '@mendalong/shared/contracts/tasks';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ButtonAction } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useTaskStatus } from '../useTaskStatus';
import { WrittenNote } from './WrittenNote';

interface Props {
  task: Task;
  /** Left out to hide the Undo button, or the way to the reading that completed the task. */
  undo?: ButtonAction;
}

/** What has become of a task, and what was written on it. */
export function TaskStatusCard({ task, undo }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone, label } = useTaskStatus(task);
  const navigation = useNavigation();
  const { measurement } = task;
  const isSettled = task.state !== 'due';
  if (!isSettled && task.notes.length === 0) return null;

  return (
    <Card>
      {isSettled && (
        <Row
          icon={icon}
          tone={tone}
          title={label}
          caption={task.completedAt ? format.dateTime(task.completedAt) : undefined}
        />
      )}
      {task.notes.map((note) => (
        <WrittenNote key={note.id} note={note} />
      ))}
      {measurement && undo && (
        <Button
          variant="tinted"
          icon="create-outline"
          label={t('readingTask.change')}
          onPress={() =>
            navigation.navigate('EditEntry', { type: measurement.type, entryId: measurement.id })
          }
        />
      )}
      {isSettled && !measurement && undo && (
        <ActionButton variant="tinted" icon="arrow-undo" label={t('task.undo')} action={undo} />
      )}
    </Card>
  );
}
