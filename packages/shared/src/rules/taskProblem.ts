import type { TaskTemplate } from '../contracts/pathways';
import type { TaskTiming, Times } from '../contracts/taskTiming';
import type { Problem } from '../text/problems';

type AnyTask = TaskTiming & Pick<TaskTemplate, 'kind' | 'reading'>;

/** The checks that a pathway's task and a patient's own have in common. */
export function taskProblem(task: AnyTask): Problem | null {
  const { frequency, daysOfWeek = [], cycle, times = [] } = task;
  if (task.kind === 'reading' && !task.reading) return 'readingNotNamed';
  if (frequency === 'chosen_days' && daysOfWeek.length === 0) return 'noDaysChosen';
  if (frequency === 'cycle' && !cycle?.daysOn) return 'cycleWithoutDays';
  if (frequency === 'as_needed' && times.length > 0) return 'timesWhenAsNeeded';
  return hasRepeats(times) ? 'timeRepeated' : null;
}

export function hasRepeats(times: Times): boolean {
  const slots = new Set(times.map(({ slot }) => slot));
  const clockTimes = new Set(times.map(({ at }) => at));
  return Math.min(slots.size, clockTimes.size) < times.length;
}
