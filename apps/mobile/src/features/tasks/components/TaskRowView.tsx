import { taskKeyText } from '@mendalong/shared/contracts/taskKey';
import type { Task } from '@mendalong/shared/contracts/tasks';
import { readingAskedBy } from '@mendalong/shared/rules/readingTasks';
import type { Offer } from '@mendalong/shared/rules/taskOffer';
import { knownTimeOf } from '@mendalong/shared/rules/taskTimes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button } from '#components/ui/Button.tsx';
import { Checkbox } from '#components/ui/Checkbox.tsx';
import { Fill, Inline, Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useTaskName, useTimeLabel, wordsFor } from '../taskWords';
import { iconOfKind, useTaskStatus } from '../useTaskStatus';
import { CallAboutTask } from './OfferNotice';
import { TickButton } from './TickButton';
import { TimeTile, TimeTiles } from './TimeTile';

interface Props {
  /** One day's tasks of one template. */
  tasks: Task[];
  /** Left out where no clock runs. Every time is then offered. */
  offerOf?: (task: Task) => Offer;
  isLastNight?: boolean;
  /** Where the task leads the day: the time that gets the filled button. */
  leadSlot?: number;
  /** It is given no task when the heading of several times is pressed. */
  onOpen: (task?: Task) => void;
  /** Left out to hide the checkboxes. */
  onToggle?: (task: Task) => void;
}

export function offerWithNoClock({ needsCall }: Task): Offer {
  return needsCall ? 'call' : 'open';
}

/** Needs no space and no outbox, so the preview of a draft pathway draws the same row. */
export function TaskRowView(props: Props): ReactElement | null {
  const { tasks, offerOf = offerWithNoClock, isLastNight, leadSlot, onOpen, onToggle } = props;
  const { t } = useTranslation();
  const nameOf = useTaskName();
  const labelOf = useTimeLabel();
  const [first] = tasks;
  if (!first) return null;
  // A settled dose keeps the wording that it had, which may be from before a change.
  const latestWorded = tasks.find(({ state }) => state === 'due') ?? tasks.at(-1) ?? first;
  const isLead = leadSlot !== undefined;

  const spoken = (name: string): string =>
    isLastNight ? t('taskTimes.ofLastNight', { name }) : name;

  /** What is not offered has no checkbox. It is recorded on its own screen, which says why. */
  function toggleOf(task: Task): (() => void) | undefined {
    // A reading task is completed by its number, and freed when that reading is deleted.
    if (readingAskedBy(task)) return undefined;
    const canToggle = task.state === 'done' || offerOf(task) === 'open';
    return onToggle && canToggle ? () => onToggle(task) : undefined;
  }

  const dose = tasks.some((task) => offerOf(task) === 'open') && <Dose task={latestWorded} />;
  const call = tasks.some(({ needsCall, state }) => needsCall && state === 'due') && (
    <CallAboutTask />
  );

  if (tasks.length > 1) {
    return (
      <Stack $gap="xs">
        <Row
          icon={iconOfKind(first)}
          title={first.title}
          caption={first.content?.repetitions || undefined}
          onPress={() => onOpen()}
        />
        {dose}
        <TimeTiles>
          {tasks.map((task, position) => (
            <TimeTile
              key={taskKeyText(task)}
              task={task}
              offer={offerOf(task)}
              time={labelOf(task, position)}
              name={spoken(
                t('taskTimes.name', { title: task.title, time: labelOf(task, position) })
              )}
              perLine={tasks.length === 4 ? 2 : 3}
              isLead={onToggle !== undefined && task.slot === leadSlot}
              onOpen={() => onOpen(task)}
              onToggle={toggleOf(task)}
            />
          ))}
        </TimeTiles>
        {call}
      </Stack>
    );
  }

  const name = spoken(nameOf(first));
  const toggle = toggleOf(first);
  const isDone = first.state === 'done';
  const takesReading = onToggle && readingAskedBy(first) && offerOf(first) === 'open';
  return (
    <Stack $gap="xs">
      <OnlyTime task={first} offer={offerOf(first)} onOpen={() => onOpen(first)}>
        {toggle && !isLead ? <Checkbox label={name} isChecked={isDone} onPress={toggle} /> : null}
      </OnlyTime>
      {dose}
      {isLead && toggle && (
        <TickButton
          label={t(`${wordsFor(first)}.${isDone ? 'ticked' : 'tick'}`)}
          name={name}
          isChecked={isDone}
          onPress={toggle}
        />
      )}
      {isLead && takesReading && first.state === 'due' && (
        <Button icon="keypad" label={t('readingTask.enter')} onPress={() => onOpen(first)} />
      )}
      {call}
    </Stack>
  );
}

interface OnlyTimeProps {
  task: Task;
  offer: Offer;
  onOpen: () => void;
  /** The checkbox. */
  children: ReactElement | null;
}

function OnlyTime({ task, offer, onOpen, children }: OnlyTimeProps): ReactElement {
  const format = useFormat();
  const { label, tone } = useTaskStatus(task, offer);
  const time = knownTimeOf(task);
  const isWaiting = task.state === 'due' && offer === 'open';
  const parts = [time && format.time(time), isWaiting ? task.content?.repetitions : label];
  const row = {
    icon: iconOfKind(task),
    tone,
    title: task.title,
    caption: parts.filter(Boolean).join(' · ') || undefined,
  };

  if (!children) return <Row {...row} onPress={onOpen} />;
  return (
    <Inline style={{ gap: 0 }}>
      <Fill>
        <Touchable onPress={onOpen}>
          <Row {...row} />
        </Touchable>
      </Fill>
      <ToCardEdge>{children}</ToCardEdge>
    </Inline>
  );
}

/** A dose is never ticked unread, so its row says how much to take for as long as it is offered. */
function Dose({ task: { kind, instructions, needsCall } }: { task: Task }): ReactElement | null {
  if (kind !== 'medicine' || instructions === '' || needsCall) return null;
  return <Text>{instructions}</Text>;
}

/** The checkbox's margins answer a tap too, and lie over the card's padding. */
const ToCardEdge = styled.View`
  margin: ${({ theme: { space } }) => `${-space.sm}px ${-space.md}px ${-space.sm}px 0`};
`;
