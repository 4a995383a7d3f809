import type { Task } from '@mendalong/shared/contracts/tasks';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../../components/ui/Card';
import { Checkbox } from '../../../components/ui/Checkbox';
import { Fill, Inline } from '../../../components/ui/layout';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Touchable } from '../../../components/ui/Touchable';
import { useCanMakeEntries } from '../../../store/hooks';
import { useAction } from '../../../store/useAction';
import { useTask } from '../useTask';
import { useTaskStatus } from '../useTaskStatus';

export function TaskCard({
  task: fromServer,
  askedAt,
}: {
  task: Task;
  askedAt: number;
}): ReactElement {
  const navigation = useNavigation();
  const canComplete = useCanMakeEntries();
  const { task, settle } = useTask(fromServer, askedAt);
  const { icon, tone, label } = useTaskStatus(task);

  const isDone = task.state === 'done';
  const toggle = useAction(() => settle({ state: isDone ? 'due' : 'done', note: '' }));
  const caption = (task.state === 'due' && task.content?.repetitions) || label;

  return (
    <Card>
      <Inline>
        <Fill>
          <Touchable onPress={() => navigation.navigate('TaskDetail', { task, askedAt })}>
            <Row icon={icon} tone={tone} title={task.title} caption={caption} />
          </Touchable>
        </Fill>
        {canComplete && <Checkbox label={task.title} isChecked={isDone} onPress={toggle.run} />}
      </Inline>
      {toggle.failure !== undefined && <Notice tone="error" message={toggle.failure} />}
    </Card>
  );
}
