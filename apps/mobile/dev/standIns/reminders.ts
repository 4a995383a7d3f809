import type { Reminders, ReminderWording } from '../../src/services/reminders/reminders';

export class StandInReminders implements Reminders {
  /** ISO instants. */
  pending: string[] = [];
  wording?: ReminderWording;

  schedule(instants: number[], wording: ReminderWording): Promise<void> {
    this.pending = instants.map((instant) => new Date(instant).toISOString());
    this.wording = wording;
    return Promise.resolve();
  }

  clear(): Promise<void> {
    this.pending = [];
    return Promise.resolve();
  }
}
