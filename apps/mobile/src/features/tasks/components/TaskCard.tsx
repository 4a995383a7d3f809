import { keyOfTask } from '@mendalong/shared/contracts/taskKey';
import type { Task } from '@mendalong/shared/contracts/tasks';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import type { ButtonAction } from '#components/ui/ActionButton.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Checkbox } from '#components/ui/Checkbox.tsx';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { Chevron } from '#components/ui/Icon.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useCanMakeEntries } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useTask } from '../useTask';
import { useTaskStatus } from '../useTaskStatus';

interface Props {
  task: Task;
  askedAt: number;
}

export function TaskCard({ task: fromServer, askedAt }: Props): ReactElement {
  const navigation = useNavigation();
  const canComplete = useCanMakeEntries();
  const { task, settle } = useTask(fromServer, askedAt);
  const isDone = task.state === 'done';
  const toggle = useAction(() => settle({ state: isDone ? 'due' : 'done', note: '' }));

  return (
    <TaskCardView
      task={task}
      onOpen={() => navigation.navigate('TaskDetail', keyOfTask(task))}
      toggle={canComplete ? toggle : undefined}
    />
  );
}

interface ViewProps {
  task: Task;
  onOpen: () => void;
  /** Left out to hide the checkbox. */
  toggle?: ButtonAction;
}

/** Needs no space and no outbox, so the preview of a draft pathway draws the same card. */
export function TaskCardView({ task, onOpen, toggle }: ViewProps): ReactElement {
  const { space } = useTheme();
  const { icon, tone, label } = useTaskStatus(task);
  const repetitions = task.content?.repetitions;
  const caption = task.state === 'due' && repetitions ? repetitions : label;

  return (
    <>
      <Frame>
        <Touchable
          style={{ flex: 1, padding: space.md, paddingRight: toggle ? 0 : space.md }}
          onPress={onOpen}
        >
          <Row
            icon={icon}
            tone={tone}
            title={task.title}
            caption={caption}
            trailing={!toggle && <Chevron />}
          />
        </Touchable>
        {toggle && (
          <Checkbox label={task.title} isChecked={task.state === 'done'} onPress={toggle.run} />
        )}
      </Frame>
      <FailureNotice failure={toggle?.failure} />
    </>
  );
}

/** Its padding belongs to the row and the checkbox, so that every point of the card answers a tap. */
const Frame = styled(Card)`
  flex-direction: row;
  gap: 0;
  padding: 0;
`;
