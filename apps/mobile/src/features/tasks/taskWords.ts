import type { Task } from '@mendalong/shared/contracts/tasks';
import { knownTimeOf } from '@mendalong/shared/rules/taskTimes';
import { useTranslation } from 'react-i18next';
import { useFormat } from '#localization/useFormat.ts';

/** Where a task's words are: a medicine is "taken", and anything else is "done". */
export function wordsFor({ kind }: Pick<Task, 'kind'>): 'dose' | 'task' {
  return kind === 'medicine' ? 'dose' : 'task';
}

/** "Aspirin, 8:00 AM", or the title alone for a task with no known time. */
export function useTaskName(): (task: Task) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (task) => {
    const time = knownTimeOf(task);
    return time ? t('taskTimes.name', { title: task.title, time: format.time(time) }) : task.title;
  };
}

/** Tells one of a template's tasks from the others. One with no known time is numbered. */
export function useTimeLabel(): (task: Task, position: number) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (task, position) => {
    const time = knownTimeOf(task);
    return time ? format.time(time) : t('taskTimes.step', { number: position + 1 });
  };
}
