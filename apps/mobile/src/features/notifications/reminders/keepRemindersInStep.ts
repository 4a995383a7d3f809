import type { Language } from '@mendalong/shared/text/language';
import { reminders as text } from '#localization/texts.ts';
import type { Reminder } from '#services/reminders/reminders.ts';
import type { Stores } from '#store/createStores.ts';
import { isMemberSession } from '#store/session.ts';
import { heldPlans } from './heldPlans';
import { reminderQueue, type Ring } from './reminderQueue';

/** Keeps the phone's reminders true to the plans that it holds. Returns a function that stops it. */
export function keepRemindersInStep(stores: Stores): () => void {
  const { device, cache, connection, notifications, outbox, reminders, session } = stores;

  const reschedule = (): void => void renewReminders(stores);

  const unsubscribers = [
    ...[cache, notifications, outbox, session].map((store) => store.subscribe(reschedule)),
    reminders.subscribe(({ setting }, before) => {
      if (setting !== before.setting) reschedule();
    }),
    connection.subscribe(({ skewMs, timeZone }, before) => {
      if (skewMs !== before.skewMs || timeZone !== before.timeZone) reschedule();
    }),
    // The exact-alarm permission may have changed meanwhile.
    device.system.onReturnToApp(reschedule),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** Resolves once the phone's reminders are true to the plans that it holds now. */
export async function renewReminders(stores: Stores): Promise<void> {
  const { reminders, session } = stores;

  const listWanted = (): Reminder[] =>
    wantedRings(stores).map((ring) => worded(ring, session.getState().language));

  if (isMemberSession(session.getState())) await reminders.getState().schedule(listWanted);
}

/** Whether the phone is about to ring for a dose, or for another task with a set time. */
export function ringsForTaskWithin(stores: Stores, durationMs: number): boolean {
  const now = stores.device.system.now();
  return wantedRings(stores).some(
    ({ kind, at }) => isForTimedTask(kind) && at > now && at <= now + durationMs
  );
}

function wantedRings(stores: Stores): Ring[] {
  const { device, connection, reminders } = stores;
  return reminderQueue(heldPlans(stores), reminders.getState().setting, {
    now: device.system.now(),
    skewMs: connection.getState().skewMs,
    limit: device.reminders.limit,
  });
}

function isForTimedTask(kind: Ring['kind']): boolean {
  return kind === 'due' || kind === 'again';
}

/** The words come from the kind alone, so a locked screen shows nothing about anyone's health. */
function worded({ kind, at }: Ring, language: Language): Reminder {
  const { notification, channel } = text[language];
  const channelId = isForTimedTask(kind) ? 'timed' : 'reminders';
  return {
    id: `${kind}-${at}`,
    at,
    ...notification[kind],
    channel: { id: channelId, name: channel[channelId] },
  };
}
