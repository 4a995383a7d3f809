import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import {
  renewReminders,
  ringsForTaskWithin,
} from '#features/notifications/reminders/keepRemindersInStep.ts';
import { closedApp as text } from '#localization/texts.ts';
import type { Stores } from '#store/createStores.ts';
import { isMissingFromCopy } from '#store/outboxEntry.ts';
import { isMemberSession } from '#store/session.ts';
import { downloadCopies, oldestCopyAskedAt } from '#store/useOfflineCopies.ts';

/** No step begins after this long. Android allows ten minutes, and iOS a few. */
const RUN_MS = MINUTE_MS;
/** Every phone may run four times an hour, which is more fetching than a server should have to serve. */
const COPIES_LAST_MS = 60 * MINUTE_MS;

/**
 * What the app does when the phone gives it time off the screen. It sets no timer, since those may
 * be stopped, and the phone may cut it short at any step: the next run or start takes up the rest.
 */
export async function runInBackground(stores: Stores): Promise<void> {
  const { connection, device, photoSender, sender, session, urgentUnsent, vault } = stores;
  const deadline = device.system.now() + RUN_MS;
  if (!(await canReadSignIn(stores))) return;
  await session.getState().restore();
  // The process may have lived through a flight, and reminders follow the phone's zone.
  connection.getState().tick();

  if (isMemberSession(session.getState())) {
    await sender.sendUntil(deadline);
    await refreshCopies(stores, deadline);
    await renewReminders(stores);
    await photoSender.sendUntil(deadline);
    if (session.getState().hasExpired) await tellOfSignOut(stores);
  }
  await urgentUnsent.getState().announce();
  await vault.untilWritten();
}

/** To `restore`, a phone that hides its secrets for now would look like a fresh install. */
async function canReadSignIn({ device, vault }: Stores): Promise<boolean> {
  return (await vault.hasKey()) && (await device.secureStore.get('sessionToken')) !== null;
}

async function refreshCopies(stores: Stores, deadline: number): Promise<void> {
  const { cache, connection, device, session } = stores;
  const hasTime = (): boolean => device.system.now() < deadline;
  // Staff may have stopped a medicine since the last fetch, and this may be the last run before it rings.
  const ringsSoon = ringsForTaskWithin(stores, COPIES_LAST_MS);
  const spacesBehind = (): string[] =>
    (session.getState().profile?.spaces ?? [])
      .map(({ enrolmentId }) => enrolmentId)
      .filter((enrolmentId) => ringsSoon || areCopiesBehind(stores, enrolmentId));

  if (!hasTime() || spacesBehind().length === 0) return;
  await session.getState().refreshProfile();

  for (const enrolmentId of spacesBehind()) {
    const { isOffline, needsUpdate } = connection.getState();
    const { profile } = session.getState();
    if (!hasTime() || isOffline || needsUpdate || !profile || profile.needsConsent) return;
    // The screens may have a fetch under way that began before the entries were saved.
    cache.getState().markStale();
    await downloadCopies(stores, enrolmentId);
  }
}

function areCopiesBehind({ cache, connection, outbox }: Stores, enrolmentId: string): boolean {
  const askedAt = oldestCopyAskedAt(cache, enrolmentId);
  const lacksAnEntry = outbox
    .getState()
    .entries.some(
      (entry) => entry.record.enrolmentId === enrolmentId && isMissingFromCopy(entry, askedAt)
    );
  return lacksAnEntry || connection.getState().now() - askedAt > COPIES_LAST_MS;
}

/** A sign-in that ends takes the reminders with it, and nobody is looking at the screen. */
async function tellOfSignOut({ device, reminders, session }: Stores): Promise<void> {
  await reminders.getState().clear();
  const { signedOut, channel } = text[session.getState().language];
  await device.notifications.showLocal(
    { id: 'signedOut', ...signedOut, rings: true },
    { id: 'attention', name: channel.attention }
  );
}
