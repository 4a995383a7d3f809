import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceServices } from '#services/deviceServices.ts';
import type { Vault } from '#services/storage/vault.ts';
import type { ConnectionStore } from './connection';
import type { NotificationStore } from './notifications';
import { isStaffSession, type Session, type SessionStore } from './session';
import { wasAwayTooLong, type Moment } from './timeAway';

const NO_PASSCODE_NAME = 'hadNoPasscode';
const choiceName = (userId: string): string => `appLock/${userId}`;

/** Only the screens are locked. Sending, reminders and alerts go on behind them. */
export interface AppLock {
  /** Whether this patient or carer has turned the lock on, on this phone. */
  isChosen: boolean;
  /** Set once staff's phone is found with no passcode. Anyone could have set one since. */
  hadNoPasscode: boolean;
  isLocked: boolean;
  /** Set while the app is not in front. */
  leftAt: Moment | null;
  load: (userId: string) => Promise<void>;
  choose: (userId: string, isChosen: boolean) => Promise<void>;
  /** Call it when the account's password, or a sign-in code, has just been accepted. */
  notePassword: () => Promise<void>;
  noteNoPasscode: () => void;
  unlock: () => void;
}

export type AppLockStore = StoreApi<AppLock>;

export function isLockOn(session: Session, isChosen: boolean): boolean {
  return session.profile !== null && (isStaffSession(session) || isChosen);
}

/** It listens to the phone from the start, so that it hears of a return before any screen does. */
export function createAppLockStore(
  { screenLock, system }: DeviceServices,
  vault: Vault,
  connection: ConnectionStore,
  notifications: NotificationStore,
  session: SessionStore
): AppLockStore {
  const now = (): Moment => ({ wall: connection.getState().now(), steady: system.steadyNow() });
  /** The last absence, until the server has said what the time really was. */
  let unchecked: { left: Moment; back: Moment; skewMs: number } | null = null;

  const store: AppLockStore = createStore((set, get) => ({
    isChosen: false,
    hadNoPasscode: false,
    isLocked: false,
    leftAt: null,

    async load(userId) {
      const [isChosen = false] = await vault.readAll(choiceName(userId), z.boolean());
      const [hadNoPasscode = false] = await vault.readAll(NO_PASSCODE_NAME, z.boolean());
      set({ isChosen, hadNoPasscode });
    },

    async choose(userId, isChosen) {
      if (isChosen) await vault.write([[choiceName(userId), true]]);
      else await vault.remove([choiceName(userId)]);
      set({ isChosen });
    },

    async notePassword() {
      if (!isStaffSession(session.getState())) return;
      keepHadNoPasscode(!(await screenLock.hasPasscode().catch(() => false)));
    },

    noteNoPasscode: () => keepHadNoPasscode(true),

    unlock() {
      unchecked = null;
      // The phone's prompt may answer before the app is back, and its trip is not time away.
      set({ isLocked: false, leftAt: get().leftAt && now() });
    },
  }));

  function keepHadNoPasscode(hadNoPasscode: boolean): void {
    if (hadNoPasscode === store.getState().hadNoPasscode) return;
    store.setState({ hadNoPasscode });
    vault.writeIfRoom([[NO_PASSCODE_NAME, hadNoPasscode]]);
  }

  function lock(): void {
    if (isLockOn(session.getState(), store.getState().isChosen)) store.setState({ isLocked: true });
  }

  function lockIfDue(): void {
    const { leftAt } = store.getState();
    if (leftAt && wasAwayTooLong(leftAt, now())) lock();
  }

  function noteLeaving(): void {
    store.setState(({ leftAt }) => ({ leftAt: leftAt ?? now() }));
  }

  function noteReturn(): void {
    const { leftAt } = store.getState();
    if (!leftAt) return;
    lockIfDue();
    unchecked = { left: leftAt, back: now(), skewMs: connection.getState().skewMs };
    store.setState({ leftAt: null });
  }

  system.onInterruption(noteLeaving);
  system.onLeaveApp(noteLeaving);
  system.onReturnToApp(noteReturn);

  // A tap or a link may be reported just before the return that it causes.
  notifications.subscribe(lockIfDue);

  // A clock that was set back by less than the phone slept shows only against the server's.
  connection.subscribe(({ lastHeardAt, skewMs }, before) => {
    if (!unchecked || lastHeardAt === before.lastHeardAt) return;
    const { left, back } = unchecked;
    const setBackMs = Math.max(0, skewMs - unchecked.skewMs);
    unchecked = null;
    if (wasAwayTooLong(left, { ...back, wall: back.wall + setBackMs })) lock();
  });

  // A sign-in that was found on the phone starts locked, and one that was just typed does not.
  session.subscribe(({ profile, isRestored }, before) => {
    if (profile?.user.id === before.profile?.user.id) return;
    if (profile && !isRestored) return lock();
    store.getState().unlock();
    void store.getState().notePassword();
  });

  return store;
}
