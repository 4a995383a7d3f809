import type { ListedUse } from '@mendalong/shared/contracts/asNeeded';
import { taskKeyText } from '@mendalong/shared/contracts/taskKey';
import type { Task } from '@mendalong/shared/contracts/tasks';
import { knownTimeOf } from '@mendalong/shared/rules/taskTimes';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Chips } from '#components/ui/Chips.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { WrittenNote } from '#features/tasks/components/WrittenNote.tsx';
import { useTaskStatus } from '#features/tasks/useTaskStatus.ts';
import { useFormat } from '#localization/useFormat.ts';
import { patientTasksQuery } from '#services/api/enrolments.ts';
import { taskUsesQuery } from '#services/api/taskUses.ts';
import { usePagedData } from '#store/usePagedData.ts';

const LISTS = ['planned', 'asNeeded'] as const;

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientTasksScreen({ route }: Props): ReactElement {
  const { enrolmentId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const tasks = usePagedData(patientTasksQuery(enrolmentId));
  const uses = usePagedData(taskUsesQuery(enrolmentId));
  const [shown, setShown] = useState<(typeof LISTS)[number]>('planned');
  const choice = uses.data?.length ? (
    <Chips
      label={t('asNeeded.staff.show')}
      options={LISTS.map((value) => ({ value, label: t(`asNeeded.staff.${value}`) }))}
      value={shown}
      onChange={setShown}
    />
  ) : undefined;

  if (choice && shown === 'asNeeded') {
    return (
      <ListScreen
        source={uses}
        header={choice}
        keyOf={({ id }) => id}
        groupOf={({ date }) => format.weekday(date)}
        renderItem={(use) => <PastUse use={use} />}
      />
    );
  }
  return (
    <ListScreen
      source={tasks}
      header={choice}
      keyOf={taskKeyText}
      groupOf={(task) => format.weekday(task.dueDate)}
      renderItem={(task) => <PastTask task={task} />}
      empty={
        <EmptyState
          icon="checkbox-outline"
          title={t('patient.noTasksTitle')}
          body={t('patient.noTasksBody')}
        />
      }
    />
  );
}

function PastTask({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone, label } = useTaskStatus(task);
  const dueAt = knownTimeOf(task);
  const times = [
    dueAt && t('taskTimes.dueAt', { time: format.time(dueAt) }),
    task.completedAt && t('taskTimes.markedAt', { time: format.dateTime(task.completedAt) }),
  ].filter(Boolean);
  const waitsForCall = task.state === 'due' && task.needsCall;
  return (
    <Card>
      <Row
        icon={icon}
        tone={tone}
        title={task.title}
        caption={waitsForCall ? t('taskTimes.needsCall') : label}
      >
        {times.length > 0 && (
          <Text variant="small" ink="secondary">
            {times.join(' · ')}
          </Text>
        )}
      </Row>
      {task.notes.map((note) => (
        <WrittenNote key={note.id} note={note} />
      ))}
    </Card>
  );
}

function PastUse({ use: { task, usedAt, author, isTooSoon } }: { use: ListedUse }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = author?.name ?? t('updates.formerMember');
  return (
    <Card>
      <Row
        icon={isTooSoon ? 'timer-outline' : 'checkmark-circle-outline'}
        tone={isTooSoon ? 'warning' : 'success'}
        title={task.title}
        caption={t('asNeeded.staff.recorded', { when: format.time(usedAt), name })}
      >
        {isTooSoon && (
          <Text variant="label" ink="warning">
            {t('asNeeded.staff.tooSoon')}
          </Text>
        )}
      </Row>
    </Card>
  );
}
