import type { Reminders } from '../../src/services/reminders/reminders';

export class StandInReminders implements Reminders {
  /** ISO instants. */
  pending: string[] = [];

  schedule(instants: number[]): Promise<void> {
    this.pending = instants.map((instant) => new Date(instant).toISOString());
    return Promise.resolve();
  }

  cancelAll(): Promise<void> {
    this.pending = [];
    return Promise.resolve();
  }
}
