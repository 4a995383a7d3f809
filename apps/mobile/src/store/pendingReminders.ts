import type { DeviceServices } from '#services/deviceServices.ts';
import type { Reminder } from '#services/reminders/reminders.ts';

/** The reminders that wait in the phone. They are changed one by one, so the others never lapse. */
export class PendingReminders {
  /**
   * How each was last set, by id. It starts empty, so a launch sets them all again: after a forced
   * stop, Android still lists reminders whose alarms it has thrown away.
   */
  private readonly lastSet = new Map<string, string>();

  constructor(private readonly device: Pick<DeviceServices, 'reminders' | 'system'>) {}

  async changeTo(wanted: Reminder[], isExact: boolean): Promise<void> {
    const { reminders, system } = this.device;
    const pendingIds = await reminders.pendingIds();

    // These go first, to make room.
    for (const id of pendingIds) {
      if (wanted.some((reminder) => reminder.id === id)) continue;
      this.lastSet.delete(id);
      await reminders.cancel(id);
    }

    for (const reminder of wanted.filter(({ at }) => at > system.now())) {
      // iOS keeps a reminder by the time on the clock, so it must be set again in a new time zone.
      const zoneOffset = new Date(reminder.at).getTimezoneOffset();
      const setting = JSON.stringify([reminder, isExact, zoneOffset]);
      if (pendingIds.includes(reminder.id) && this.lastSet.get(reminder.id) === setting) continue;
      await reminders.set(reminder, isExact);
      this.lastSet.set(reminder.id, setting);
    }
  }
}
