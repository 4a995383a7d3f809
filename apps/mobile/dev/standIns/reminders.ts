import type { Reminder, Reminders } from '../../src/services/reminders/reminders';

/** Loses a reminder as the phones do: past the limit, or if it is exact without the permission. */
export class StandInReminders implements Reminders {
  limit = 64;
  allowsExact = true;
  hasOpenedSettings = false;
  readonly byId = new Map<string, Reminder & { isExact: boolean }>();

  /** The ISO instants of the pending reminders with this title, earliest first. */
  titled(title: string): string[] {
    const reminders = [...this.byId.values()].filter((reminder) => reminder.title === title);
    return reminders.map(({ at }) => new Date(at).toISOString()).sort();
  }

  pendingIds(): Promise<string[]> {
    return Promise.resolve([...this.byId.keys()]);
  }

  set(reminder: Reminder, isExact: boolean): Promise<void> {
    const hasRoom = this.byId.has(reminder.id) || this.byId.size < this.limit;
    const isAllowed = this.allowsExact || !isExact;
    if (hasRoom && isAllowed) this.byId.set(reminder.id, { ...reminder, isExact });
    return Promise.resolve();
  }

  cancel(id: string): Promise<void> {
    this.byId.delete(id);
    return Promise.resolve();
  }

  canBeExact(): Promise<boolean> {
    return Promise.resolve(this.allowsExact);
  }

  openExactSettings(): Promise<void> {
    this.hasOpenedSettings = true;
    return Promise.resolve();
  }
}
