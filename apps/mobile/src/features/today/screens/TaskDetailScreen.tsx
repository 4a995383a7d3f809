import {
  isSameTask,
  keyOfTask,
  taskKeyText,
  type TaskKey,
} from '@mendalong/shared/contracts/taskKey';
import type { Task } from '@mendalong/shared/contracts/tasks';
import type { Day } from '@mendalong/shared/contracts/today';
import { groupByTemplate, knownTimeOf } from '@mendalong/shared/rules/taskTimes';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GoneScreen } from '#components/ui/GoneScreen.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { SelectField } from '#components/ui/SelectField.tsx';
import { Text } from '#components/ui/Text.tsx';
import { TaskContent } from '#features/library/components/TaskContent.tsx';
import { ExerciseSteps } from '#features/tasks/components/ExerciseSteps.tsx';
import { OfferNotice } from '#features/tasks/components/OfferNotice.tsx';
import { TaskForm } from '#features/tasks/components/TaskForm.tsx';
import { useTimeLabel } from '#features/tasks/taskWords.ts';
import { useOfferOf } from '#features/tasks/useOfferOf.ts';
import { useLiveTask } from '#features/tasks/useTask.ts';
import { useFormat } from '#localization/useFormat.ts';
import { useCurrentDay } from '#store/day/useCurrentDay.ts';
import { useLastNight } from '#store/day/useLastNight.ts';
import { useCanMakeEntries } from '#store/hooks.ts';

type Props = StaticScreenProps<TaskKey>;

/**
 * Left open past midnight, a task with no time moves on to the same task of the new day. A medicine,
 * or a task with a time, never does: tonight's dose would use up tomorrow's.
 */
export function TaskDetailScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useCurrentDay();
  const { day } = today;
  const lastNight = useLastNight(day);
  const shown = [...lastNight.tasks, ...(day?.tasks ?? [])];
  const named = shown.find((task) => isSameTask(task, route.params));
  const untimedToday = day && untimedTaskOn(day, route.params);
  // A note that is being typed still needs a task if this one leaves the plan.
  const [opened, setOpened] = useState(named ?? untimedToday);
  if (!opened) return <GoneScreen />;

  const movesOn = opened.dueAt === null && opened.kind !== 'medicine';
  const planned = named ?? (movesOn ? untimedToday : undefined);
  const task = planned ?? opened;
  const isOfEarlierDay = day !== undefined && task.dueDate < day.date;
  const isLastNight = isOfEarlierDay && planned !== undefined;
  const [times = []] = groupByTemplate(
    shown.filter((other) => other.templateId === task.templateId && other.dueDate === task.dueDate)
  );

  function choose(time: Task): void {
    setOpened(time);
    navigation.navigate('TaskDetail', keyOfTask(time));
  }

  function whyNotPlanned(): string {
    if (!day) return t('today.notDownloaded');
    return isOfEarlierDay && !movesOn ? t('taskTimes.dayOver') : t('task.notPlanned');
  }

  return (
    <Detail
      task={task}
      ofDay={day?.tasks ?? []}
      askedAt={isLastNight ? lastNight.askedAt : today.askedAt}
      isPlanned={planned !== undefined}
      isLastNight={isLastNight}
      times={planned && times.length > 1 && <Times task={task} times={times} onChoose={choose} />}
    >
      {!planned && <Notice tone="warning" message={whyNotPlanned()} />}
      {task.dueDate !== opened.dueDate && <Notice tone="info" message={t('task.newDay')} />}
    </Detail>
  );
}

function untimedTaskOn({ date, tasks }: Day, key: TaskKey): Task | undefined {
  return tasks.find((task) => task.dueAt === null && isSameTask(task, { ...key, dueDate: date }));
}

interface DetailProps {
  task: Task;
  ofDay: Task[];
  askedAt: number;
  isPlanned: boolean;
  isLastNight: boolean;
  /** The way to the task's other times. */
  times: ReactNode;
  children: ReactNode;
}

function Detail(props: DetailProps): ReactElement {
  const { isPlanned, isLastNight, times, children } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const canComplete = useCanMakeEntries();
  const task = useLiveTask(props.task, props.askedAt, props.ofDay);
  const offer = useOfferOf([task])(task);
  const isDue = isPlanned && task.state === 'due';
  const time = knownTimeOf(task);
  const date = isLastNight ? t('taskTimes.lastNight') : format.weekday(task.dueDate);

  return (
    <TaskForm task={task} isOffered={offer === 'open'} isPlanned={isPlanned}>
      <Stack $gap="xxs">
        <Text variant="small" ink="secondary">
          {time ? `${date} · ${format.time(time)}` : date}
        </Text>
        <Text variant="title">{task.title}</Text>
      </Stack>
      {times}
      {isDue && <OfferNotice offer={offer} />}
      {/* A medicine that was stopped, or a step that needs a call, must not say what to do. */}
      {isPlanned && offer !== 'call' && <Instructions task={task} />}
      {children}
      {isDue && !canComplete && <Notice tone="info" message={t('task.readOnly')} />}
    </TaskForm>
  );
}

function Times(props: { task: Task; times: Task[]; onChoose: (time: Task) => void }): ReactElement {
  const { task, times, onChoose } = props;
  const { t } = useTranslation();
  const labelOf = useTimeLabel();
  return (
    <SelectField
      label={t('taskTimes.choose')}
      options={times.map((time, position) => ({
        value: taskKeyText(time),
        label: labelOf(time, position),
      }))}
      value={taskKeyText(task)}
      onChange={(key) => onChoose(times.find((time) => taskKeyText(time) === key) ?? task)}
    />
  );
}

function Instructions({ task: { instructions, content } }: { task: Task }): ReactElement {
  return (
    <>
      {instructions !== '' && <Text>{instructions}</Text>}
      {content && <TaskContent itemId={content.id} />}
      {content && <ExerciseSteps steps={content.steps} repetitions={content.repetitions} />}
    </>
  );
}
