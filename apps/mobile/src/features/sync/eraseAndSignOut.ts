import { householdOf } from '#features/readings/devices/household.ts';
import { waitingAnywhere } from '#features/readings/devices/ownership.ts';
import type { Stores } from '#store/createStores.ts';
import { isUnsent } from '#store/outboxEntry.ts';

/** What signing out would lose: unsent entries, and a device's readings that need an answer. */
export function countUnsent(stores: Stores): number {
  const { entries, unreadable } = stores.outbox.getState();
  const readings = waitingAnywhere(householdOf(stores));
  return entries.filter(isUnsent).length + unreadable.length + readings.length;
}

/** Also erases unsent entries. A sign-in that merely expires keeps them. */
export async function eraseAndSignOut(stores: Stores): Promise<void> {
  const { deviceRecords, outbox, session, startedAssessments, unfinishedMessages } = stores;
  await outbox.getState().remove(outbox.getState().entries);
  await outbox.getState().removeUnreadable(outbox.getState().unreadable);
  await deviceRecords.getState().erase();
  await startedAssessments.getState().erase();
  await unfinishedMessages.getState().discard(unfinishedMessages.getState().all);
  await session.getState().end();
}
