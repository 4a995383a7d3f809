import type { Task } from '@mendalong/shared/contracts/tasks';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ListScreen } from '../../../components/ui/ListScreen';
import { Row } from '../../../components/ui/Row';
import { useFormat } from '../../../localization/useFormat';
import { patientTasksQuery } from '../../../services/api/enrolments';
import { usePagedData } from '../../../store/usePagedData';
import { WrittenNote } from '../../tasks/components/WrittenNote';
import { useTaskStatus } from '../../tasks/useTaskStatus';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientTasksScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListScreen
      source={usePagedData(patientTasksQuery(route.params.enrolmentId))}
      keyOf={(task) => `${task.dueDate} ${task.templateId}`}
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
