import { keyOfTask, taskKeyText } from '@mendalong/shared/contracts/taskKey';
import type { Task } from '@mendalong/shared/contracts/tasks';
import { readingAskedBy } from '@mendalong/shared/rules/readingTasks';
import type { Offer } from '@mendalong/shared/rules/taskOffer';
import { knownTimeOf, nearestTime } from '@mendalong/shared/rules/taskTimes';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { Card } from '#components/ui/Card.tsx';
import { Checkbox } from '#components/ui/Checkbox.tsx';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { Chevron } from '#components/ui/Icon.tsx';
import { Inline, Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useCanMakeEntries, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useTaskName, useTimeLabel, wordsFor } from '../taskWords';
import { useOfferOf } from '../useOfferOf';
import { useLiveTasks, useTaskChanges } from '../useTask';
import { iconOfKind, useTaskStatus } from '../useTaskStatus';
import { CallAboutTask } from './OfferNotice';
import { ReadingSheet } from './ReadingSheet';
import { TimeGrid, TimeTile } from './TimeTile';

interface Props {
  /** One day's tasks of one template. */
  tasks: Task[];
  /** All of that day's tasks. */
  ofDay?: Task[];
  askedAt: number;
  isLastNight?: boolean;
}

export function TaskCard({ tasks: fromServer, ofDay, askedAt, isLastNight }: Props): ReactElement {
  const navigation = useNavigation();
  const { connection } = useStores();
  const openSheet = useOpenSheet();
  const canComplete = useCanMakeEntries();
  const tasks = useLiveTasks(fromServer, askedAt, ofDay);
  const offerOf = useOfferOf(tasks);
  const { settle } = useTaskChanges();
  const toggle = useAction((task: Task) =>
    settle(task, { state: task.state === 'done' ? 'due' : 'done', note: '' })
  );

  function open(chosen?: Task): void {
    const unsettled = tasks.filter(({ state }) => state === 'due');
    const now = connection.getState().now();
    const task = chosen ?? nearestTime(unsettled, now) ?? nearestTime(tasks, now);
    if (!task) return;
    const showDetail = (): void => navigation.navigate('TaskDetail', keyOfTask(task));
    const type = readingAskedBy(task);
    if (type && canComplete && task.state === 'due' && offerOf(task) === 'open') {
      openSheet((close) => (
        <ReadingSheet task={task} type={type} onMore={showDetail} onClose={close} />
      ));
    } else {
      showDetail();
    }
  }

  return (
    <>
      <TaskCardView
        tasks={tasks}
        offerOf={offerOf}
        isLastNight={isLastNight}
        onOpen={open}
        onToggle={canComplete ? toggle.run : undefined}
      />
      <FailureNotice failure={toggle.failure} />
    </>
  );
}

interface ViewProps extends Omit<Props, 'ofDay' | 'askedAt'> {
  /** Left out where no clock runs. Every time is then offered. */
  offerOf?: (task: Task) => Offer;
  /** It is given no task when the heading of several times is pressed. */
  onOpen: (task?: Task) => void;
  /** Left out to hide the checkboxes. */
  onToggle?: (task: Task) => void;
}

function offerWithNoClock({ needsCall }: Task): Offer {
  return needsCall ? 'call' : 'open';
}

/** Needs no space and no outbox, so the preview of a draft pathway draws the same card. */
export function TaskCardView(props: ViewProps): ReactElement | null {
  const { tasks, offerOf = offerWithNoClock, isLastNight = false, onOpen, onToggle } = props;
  const { t } = useTranslation();
  const nameOf = useTaskName();
  const labelOf = useTimeLabel();
  const [first] = tasks;
  if (!first) return null;
  // A settled dose keeps the wording that it had, which may be from before a change.
  const latestWorded = tasks.find(({ state }) => state === 'due') ?? tasks.at(-1) ?? first;

  const spoken = (name: string): string =>
    isLastNight ? t('taskTimes.ofLastNight', { name }) : name;

  /** What is not offered has no checkbox. It is recorded on its own screen, which says why. */
  function toggleOf(task: Task): (() => void) | undefined {
    // A reading task is completed by its number, and freed when that reading is deleted.
    if (readingAskedBy(task)) return undefined;
    const canToggle = task.state === 'done' || offerOf(task) === 'open';
    return onToggle && canToggle ? () => onToggle(task) : undefined;
  }

  return (
    <Frame>
      {tasks.length === 1 ? (
        <>
          <OnlyTime
            task={first}
            offer={offerOf(first)}
            name={spoken(nameOf(first))}
            onOpen={() => onOpen(first)}
            onToggle={toggleOf(first)}
          />
          <Dose task={first} />
        </>
      ) : (
        <>
          <Heading first={first} tasks={tasks} onOpen={() => onOpen()} />
          <Dose task={latestWorded} />
          <Inset>
            <TimeGrid>
              {tasks.map((task, position) => (
                <TimeTile
                  key={taskKeyText(task)}
                  task={task}
                  offer={offerOf(task)}
                  time={labelOf(task, position)}
                  name={spoken(
                    t('taskTimes.name', { title: task.title, time: labelOf(task, position) })
                  )}
                  onOpen={() => onOpen(task)}
                  onToggle={toggleOf(task)}
                />
              ))}
            </TimeGrid>
          </Inset>
        </>
      )}
      {tasks.some(({ needsCall, state }) => needsCall && state === 'due') && (
        <Inset>
          <CallAboutTask />
        </Inset>
      )}
    </Frame>
  );
}

interface OnlyTimeProps {
  task: Task;
  offer: Offer;
  /** For screen readers. */
  name: string;
  onOpen: () => void;
  onToggle: (() => void) | undefined;
}

function OnlyTime({ task, offer, name, onOpen, onToggle }: OnlyTimeProps): ReactElement {
  const { space } = useTheme();
  const format = useFormat();
  const { icon, tone, label } = useTaskStatus(task, offer);
  const time = knownTimeOf(task);
  const repetitions = task.content?.repetitions;
  const status = task.state === 'due' && offer === 'open' && repetitions ? repetitions : label;

  return (
    <Inline style={{ gap: 0 }}>
      <Touchable
        style={{ flex: 1, padding: space.md, paddingRight: onToggle ? 0 : space.md }}
        onPress={onOpen}
      >
        <Row
          icon={icon}
          tone={tone}
          title={task.title}
          caption={time ? `${format.time(time)} · ${status}` : status}
          trailing={!onToggle && <Chevron />}
        />
      </Touchable>
      {onToggle && <Checkbox label={name} isChecked={task.state === 'done'} onPress={onToggle} />}
    </Inline>
  );
}

function Heading(props: { first: Task; tasks: Task[]; onOpen: () => void }): ReactElement {
  const { first, tasks, onOpen } = props;
  const { t } = useTranslation();
  const { space } = useTheme();
  const done = tasks.filter(({ state }) => state === 'done').length;
  const count = t(`${wordsFor(first)}.count`, { done, total: tasks.length });
  const repetitions = first.content?.repetitions;

  return (
    <Touchable style={{ padding: space.md, paddingBottom: space.sm }} onPress={onOpen}>
      <Row
        icon={iconOfKind(first)}
        tone={done === tasks.length ? 'success' : 'accent'}
        title={first.title}
        caption={repetitions ? `${repetitions} · ${count}` : count}
        trailing={<Chevron />}
      />
    </Touchable>
  );
}

/** A medicine is ticked on its card, so the card says how much to take. */
function Dose({ task: { kind, instructions, needsCall } }: { task: Task }): ReactElement | null {
  if (kind !== 'medicine' || instructions === '' || needsCall) return null;
  return (
    <Inset>
      <Text>{instructions}</Text>
    </Inset>
  );
}

/** Its padding belongs to the row and the checkbox, so that every point of them answers a tap. */
const Frame = styled(Card)`
  gap: 0;
  padding: 0;
`;

const Inset = styled(Stack)`
  padding: ${({ theme }) => theme.space.md}px;
  padding-top: 0;
`;
