import type { Task, TaskOutcome } from '@mendalong/shared/contracts/tasks';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Card } from '../../../components/ui/Card';
import { Stack } from '../../../components/ui/layout';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useToast } from '../../../components/ui/Toast';
import { useFormat } from '../../../localization/useFormat';
import { useCanMakeEntries } from '../../../store/hooks';
import { useAction } from '../../../store/useAction';
import { TaskContent } from '../../library/components/TaskContent';
import { ExerciseSteps } from '../components/ExerciseSteps';
import { TaskForm } from '../components/TaskForm';
import { useTask } from '../useTask';
import { useTaskStatus } from '../useTaskStatus';

type Props = StaticScreenProps<{ task: Task; askedAt: number }>;

export function TaskDetailScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const showToast = useToast();
  const canComplete = useCanMakeEntries();
  const { task, settle } = useTask(route.params.task, route.params.askedAt);
  const status = useTaskStatus(task);

  async function settleAndLeave(outcome: TaskOutcome): Promise<void> {
    showToast(await settle(outcome));
    navigation.goBack();
  }
  const undo = useAction(() => settleAndLeave({ state: 'due', note: '' }));

  const instructions = (
    <>
      <Stack $gap="xxs">
        <Text variant="small" ink="secondary">
          {format.weekday(task.dueDate)}
        </Text>
        <Text variant="title">{task.title}</Text>
        {task.instructions !== '' && <Text>{task.instructions}</Text>}
      </Stack>
      {task.content && <TaskContent itemId={task.content.id} />}
      {task.content && (
        <ExerciseSteps steps={task.content.steps} repetitions={task.content.repetitions} />
      )}
    </>
  );

  if (task.state === 'due' && canComplete) {
    return <TaskForm onSettle={settleAndLeave}>{instructions}</TaskForm>;
  }
  return (
    <Screen>
      {instructions}
      {task.state === 'due' ? (
        <Notice tone="info" message={t('task.readOnly')} />
      ) : (
        <Card>
          <Row
            icon={status.icon}
            tone={status.tone}
            title={status.label}
            caption={task.completedAt ? format.dateTime(task.completedAt) : undefined}
          />
          {task.note !== '' && <Text>{task.note}</Text>}
          {canComplete && (
            <ActionButton variant="tinted" icon="arrow-undo" label={t('task.undo')} action={undo} />
          )}
        </Card>
      )}
    </Screen>
  );
}
