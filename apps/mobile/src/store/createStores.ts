import { ApiClient } from '#services/api/client.ts';
import type { DeviceServices } from '#services/deviceServices.ts';
import { ModalQueue } from '#services/modalQueue.ts';
import { presentingInTurn } from '#services/presentingInTurn.ts';
import { Vault } from '#services/storage/vault.ts';
import { addMissingWarnings } from './addMissingWarnings';
import { createAppLockStore, type AppLockStore } from './appLock';
import { createCacheStore, type CacheStore } from './cache';
import { createConnectionStore, type ConnectionStore } from './connection';
import { createDeviceRecordsStore, type DeviceRecordsStore } from './deviceRecords';
import { createDownloadsStore, type DownloadsStore } from './downloads';
import { createHealthImportStore, type HealthImportStore } from './healthImport';
import { createInterruptedWork, type InterruptedWork } from './interruptedWork';
import { createLostSpacesStore, type LostSpacesStore } from './lostSpaces';
import { createNotificationStore, type NotificationStore } from './notifications';
import { createOutboxStore, type OutboxStore } from './outbox';
import { isUnsent } from './outboxEntry';
import { OutboxSender } from './outboxSender';
import { PhotoSender } from './photoSender';
import { createRecoveryStore, type RecoveryStore } from './recovery';
import { createReminderStore, type ReminderStore } from './reminders';
import { createRosterImportStore, type RosterImportStore } from './rosterImport';
import { createSessionStore, isMemberSession, type SessionStore } from './session';
import { createStartedAssessmentsStore, type StartedAssessmentsStore } from './startedAssessments';
import { createUnfinishedMessagesStore, type UnfinishedMessagesStore } from './unfinishedMessages';
import { createUnsavedInputStore, type UnsavedInputStore } from './unsavedInput';
import { createUrgentUnsentStore, type UrgentUnsentStore } from './urgentUnsent';
import { withWarnings } from './withWarnings';

export interface Stores {
  device: DeviceServices;
  api: ApiClient;
  appLock: AppLockStore;
  cache: CacheStore;
  connection: ConnectionStore;
  deviceRecords: DeviceRecordsStore;
  downloads: DownloadsStore;
  healthImport: HealthImportStore;
  interruptedWork: InterruptedWork;
  lostSpaces: LostSpacesStore;
  modals: ModalQueue;
  notifications: NotificationStore;
  outbox: OutboxStore;
  photoSender: PhotoSender;
  recovery: RecoveryStore;
  reminders: ReminderStore;
  rosterImport: RosterImportStore;
  sender: OutboxSender;
  session: SessionStore;
  startedAssessments: StartedAssessmentsStore;
  unfinishedMessages: UnfinishedMessagesStore;
  unsavedInput: UnsavedInputStore;
  urgentUnsent: UrgentUnsentStore;
  vault: Vault;
}

/** Call it once in a process: two outboxes on one disk would each send the same entries. */
export function createStores(phone: DeviceServices): Stores {
  const modals = new ModalQueue(phone.system.modalGapMs);
  const device = presentingInTurn(phone, modals);
  const vault = new Vault(device);
  const connection = createConnectionStore(device, vault);

  const api: ApiClient = new ApiClient(device, {
    identity: () => session.getState(),
    onAnswer: connection.getState().noteAnswer,
    onFailure: ({ reply }, token) => {
      if (reply === null) connection.getState().setOffline(true);
      if (token === null || token !== session.getState().token) return;
      if (reply) session.getState().noteRefusal(reply.code);
    },
  });

  const cache = createCacheStore(connection, api, vault);
  const deviceRecords = createDeviceRecordsStore(vault);
  const reminders = createReminderStore(device, vault);
  const downloads = createDownloadsStore(device, api);
  const outbox: OutboxStore = createOutboxStore(device, connection, vault, (added, answered) =>
    withWarnings({ cache, connection, outbox, session }, added, answered)
  );
  const healthImport = createHealthImportStore(device, vault, outbox);
  const lostSpaces = createLostSpacesStore(vault);
  const startedAssessments = createStartedAssessmentsStore(vault);
  const sender = new OutboxSender(device, api, connection, outbox);
  const photoSender = new PhotoSender(device, api, connection, outbox, vault);
  const unfinishedMessages = createUnfinishedMessagesStore(device, vault, outbox);

  const session: SessionStore = createSessionStore(device, api, vault, {
    async open(userId) {
      await Promise.all([
        appLock.getState().load(userId),
        connection.getState().load(),
        cache.getState().load(),
        reminders.getState().load(userId),
        deviceRecords.getState().load(userId),
        downloads.getState().load(),
        healthImport.getState().load(userId),
        lostSpaces.getState().load(),
        outbox.getState().load(userId),
        startedAssessments.getState().load(userId),
      ]);
      await unfinishedMessages.getState().load(userId);
    },
    async forgetSpace(space) {
      const { enrolmentId } = space;
      const entries = outbox
        .getState()
        .entries.filter(({ record }) => record.enrolmentId === enrolmentId);
      const unfinished = unfinishedMessages
        .getState()
        .all.filter((message) => message.enrolmentId === enrolmentId);
      if (space.role === 'carer') lostSpaces.getState().add(space, entries.filter(isUnsent));
      await Promise.all([
        cache.getState().forgetSpace(enrolmentId),
        healthImport.getState().disconnect(enrolmentId),
        outbox.getState().remove(entries),
        startedAssessments.getState().forgetSpace(enrolmentId),
        unfinishedMessages.getState().discard(unfinished),
      ]);
      // A held device record belongs to no space yet, so it stays until the last space has gone.
      if (session.getState().profile?.spaces.length === 0) await deviceRecords.getState().erase();
    },
    async close() {
      deviceRecords.getState().unload();
      outbox.getState().unload();
      startedAssessments.getState().unload();
      unfinishedMessages.getState().unload();
      await Promise.all([
        cache.getState().clear(),
        connection.getState().clear(),
        reminders.getState().clear(),
        device.notifications.clear(),
        device.share.clear(),
        downloads.getState().clear(),
        healthImport.getState().clear(),
        lostSpaces.getState().clear(),
      ]);
    },
  });

  const notifications = createNotificationStore(device, session);
  const appLock = createAppLockStore(device, vault, connection, notifications, session);

  session.subscribe(({ profile }, before) => {
    if (!profile || before.profile) return;
    for (const { enrolmentId } of profile.spaces) {
      addMissingWarnings({ cache, connection, outbox, session }, enrolmentId);
    }
  });

  session.subscribe((state, before) => {
    const isMember = isMemberSession(state);
    if (!state.isRestored || (before.isRestored && isMember === isMemberSession(before))) return;
    device.backgroundRuns.setWanted(isMember).catch(() => {
      // The app promises no background run, and asks again at its next start.
    });
  });

  return {
    device,
    api,
    appLock,
    cache,
    connection,
    deviceRecords,
    downloads,
    healthImport,
    interruptedWork: createInterruptedWork(session),
    lostSpaces,
    modals,
    notifications,
    outbox,
    photoSender,
    recovery: createRecoveryStore(device, api, vault, session),
    reminders,
    rosterImport: createRosterImportStore(api, cache, session),
    sender,
    session,
    startedAssessments,
    unfinishedMessages,
    unsavedInput: createUnsavedInputStore(),
    urgentUnsent: createUrgentUnsentStore(device, vault, outbox, session),
    vault,
  };
}
