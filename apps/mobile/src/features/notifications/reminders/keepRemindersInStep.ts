import { reminderInstant } from '@mendalong/shared/rules/reminderTime';
import { canMakeEntries } from '@mendalong/shared/rules/roles';
import { reminders as text } from '#localization/texts.ts';
import type { Stores } from '#store/createStores.ts';
import { unfinishedDays } from './unfinishedDays';

/** Schedules one reminder for each unfinished day, in any space. Returns a function that stops it. */
export function keepRemindersInStep(stores: Stores): () => void {
  const { device, cache, dailyReminder, notifications, outbox, session } = stores;

  const reschedule = (): void => {
    const { profile, language } = session.getState();
    const { setting, schedule } = dailyReminder.getState();
    if (!profile) return;

    const spaces = setting.isOn ? profile.spaces.filter(canMakeEntries) : [];
    const instants = spaces
      .flatMap((space) => unfinishedDays(stores, space.enrolmentId))
      .map((day) => reminderInstant(day, setting))
      .filter((instant) => instant > device.system.now());
    schedule([...new Set(instants)], text[language].notification);
  };

  const unsubscribers = [cache, dailyReminder, notifications, outbox, session].map((store) =>
    store.subscribe(reschedule)
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
