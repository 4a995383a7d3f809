import type { TaskTemplate } from '../contracts/pathways';
import type { TaskKey } from '../contracts/taskKey';

export interface PlannedTask extends TaskKey {
  template: TaskTemplate;
  /** Null for a task that has no time of day. */
  dueAt: string | null;
  /** It counts from the procedure's time, which is not set or has moved it into the past. */
  needsCall: boolean;
}

/** An instance of a one-off task that the patient has been asked for, and that still counts. */
export interface GivenTask extends TaskKey {
  /** Done or skipped. */
  isSettled: boolean;
}
