import type { TaskTemplate } from '@mendalong/shared/contracts/pathways';
import { totalOf, type TaskCounts } from '@mendalong/shared/rules/adherence';

/** What became of one template's tasks on one date. */
interface DayTally extends TaskCounts {
  dueDate: string;
  /** As it read on that date. */
  template: TaskTemplate;
  /** Whether staff wrote its instructions for this patient. */
  hasOwnInstructions: boolean;
}

export interface TaskTally extends Omit<DayTally, 'dueDate'> {
  firstDate: string;
  lastDate: string;
}

/** A task has a tally for each title, dose and set of times that it had. `days` is oldest first. */
export function tallyByWording(days: DayTally[]): TaskTally[] {
  const tallies = new Map<string, TaskTally>();
  for (const { dueDate, ...day } of days) {
    const { id, title, instructions, times = [], offsets = [] } = day.template;
    const key = JSON.stringify([id, title, instructions, times, offsets]);
    const earlier = tallies.get(key);
    tallies.set(
      key,
      earlier
        ? { ...earlier, ...totalOf([earlier, day]), lastDate: dueDate }
        : { ...day, firstDate: dueDate, lastDate: dueDate }
    );
  }
  return [...tallies.values()];
}

/** Instructions are printed only where they are the patient's own, or tell two rows apart. */
export function needsInstructions(tally: TaskTally, all: TaskTally[]): boolean {
  const { id, instructions } = tally.template;
  const differs = all.some(
    ({ template }) => template.id === id && template.instructions !== instructions
  );
  return instructions !== '' && (tally.hasOwnInstructions || differs);
}
