import type { Task } from '@mendalong/shared/contracts/tasks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ButtonAction } from '#components/ui/ActionButton.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useTaskStatus } from '../useTaskStatus';
import { WrittenNote } from './WrittenNote';

interface Props {
  task: Task;
  /** Left out to hide the Undo button. */
  undo?: ButtonAction;
}

/** What has become of a task, and what was written on it. */
export function TaskStatusCard({ task, undo }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone, label } = useTaskStatus(task);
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
      {isSettled && undo && (
        <ActionButton variant="tinted" icon="arrow-undo" label={t('task.undo')} action={undo} />
      )}
    </Card>
  );
}
