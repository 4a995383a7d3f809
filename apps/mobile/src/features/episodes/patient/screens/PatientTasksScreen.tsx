import { taskKeyText } from '@mendalong/shared/contracts/taskKey';
import type { Task } from '@mendalong/shared/contracts/tasks';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { Row } from '#components/ui/Row.tsx';
import { WrittenNote } from '#features/tasks/components/WrittenNote.tsx';
import { useTaskStatus } from '#features/tasks/useTaskStatus.ts';
import { useFormat } from '#localization/useFormat.ts';
import { patientTasksQuery } from '#services/api/enrolments.ts';
import { usePagedData } from '#store/usePagedData.ts';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientTasksScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListScreen
      source={usePagedData(patientTasksQuery(route.params.enrolmentId))}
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
  const { icon, tone, label } = useTaskStatus(task);
  return (
    <Card>
      <Row icon={icon} tone={tone} title={task.title} caption={label} />
      {task.notes.map((note) => (
        <WrittenNote key={note.id} note={note} />
      ))}
    </Card>
  );
}
