import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { closedApp as text } from '#localization/texts.ts';
import type { DeviceServices } from '#services/deviceServices.ts';
import type { Vault } from '#services/storage/vault.ts';
import { Turns } from '#services/turns.ts';
import type { Outbox, OutboxStore } from './outbox';
import { isRefused, type HelpPhones, type OutboxEntry } from './outboxEntry';
import type { SessionStore } from './session';
import { urgentAndUnsent } from './urgentEntries';

const RUNG_NAME = 'urgentRung';

/** Why an entry has not been sent, which decides what the user can do about it. */
type Cause = 'waiting' | 'refused' | 'signedOut' | 'otherUser';

interface UrgentUnsent {
  /** Set while an urgent entry of any user of this phone has not reached the care team. */
  found: { cause: Cause; phones?: HelpPhones } | null;
  /** Puts the notification back if it was swiped away, and rings if it has not yet. Never rejects. */
  announce: () => Promise<void>;
}

export type UrgentUnsentStore = StoreApi<UrgentUnsent>;

/**
 * Keeps one notification up while an urgent entry is unsent. It appears silently as the entry is
 * made, and rings once for that entry when it is held up.
 */
export function createUrgentUnsentStore(
  { notifications }: DeviceServices,
  vault: Vault,
  outbox: OutboxStore,
  session: SessionStore
): UrgentUnsentStore {
  // A slow showing must not land after the removal that follows it.
  const turns = new Turns();
  /** The client ids that it has rung for. They are also on disk, for the next start. */
  let rungIds: string[] | undefined;

  /** The signed-in user's come first, and from memory, since a full disk may lack their answers. */
  async function findCauses(): Promise<{ entry: OutboxEntry; cause: Cause }[]> {
    const others = urgentAndUnsent(await outbox.getState().readOtherOutboxes());
    const { entries, userId } = outbox.getState();
    const causeOfOwn = (entry: OutboxEntry): Cause => (isRefused(entry) ? 'refused' : 'waiting');
    const causeOfOthers: Cause = userId === null ? 'signedOut' : 'otherUser';
    return [
      ...urgentAndUnsent(entries).map((entry) => ({ entry, cause: causeOfOwn(entry) })),
      ...others.map((entry) => ({ entry, cause: causeOfOthers })),
    ];
  }

  async function showOrRemove(isSendingHeldUp: boolean): Promise<void> {
    const unsent = await findCauses();
    const [first] = unsent;
    store.setState({
      found: first ? { cause: first.cause, phones: first.entry.warning?.phones } : null,
    });
    if (!first) return notifications.removeLocal('urgentUnsent');

    const earlierIds = rungIds ?? (await vault.readAll(RUNG_NAME, z.string().array())).flat();
    const heldUpIds = unsent
      .filter(({ cause }) => cause !== 'waiting' || isSendingHeldUp)
      .map(({ entry }) => entry.record.clientId);
    const rings = heldUpIds.some((id) => !earlierIds.includes(id));

    const { urgent, channel } = text[session.getState().language];
    const channelId = rings ? 'attention' : 'stillOpen';
    await notifications.showLocal(
      { id: 'urgentUnsent', title: urgent.title, body: urgent[first.cause], rings },
      { id: channelId, name: channel[channelId] }
    );
    if (!rings) return;
    rungIds = unsent.map(({ entry }) => entry.record.clientId);
    vault.writeIfRoom([[RUNG_NAME, rungIds]]);
  }

  async function update(isSendingHeldUp = outbox.getState().isStalled): Promise<void> {
    if (!session.getState().isRestored) return;
    await turns
      .take(() => showOrRemove(isSendingHeldUp))
      .catch(() => {
        // The phone may refuse a notification. The screens say the same, and the next change retries.
      });
  }

  const store: UrgentUnsentStore = createStore<UrgentUnsent>(() => ({
    found: null,
    announce: () => update(true),
  }));

  outbox.subscribe((state, before) => {
    if (outlineOf(state) !== outlineOf(before)) void update();
  });
  session.subscribe(({ isRestored, language }, before) => {
    if (isRestored !== before.isRestored || language !== before.language) void update();
  });
  return store;
}

/** What the notification depends on. Neither a tick nor one more failed attempt changes it. */
function outlineOf({ userId, entries, isStalled }: Outbox): string {
  const urgent = urgentAndUnsent(entries).map((entry) => [entry.sequence, isRefused(entry)]);
  return JSON.stringify([userId, urgent, isStalled]);
}
