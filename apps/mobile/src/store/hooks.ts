import type { Profile } from '@mendalong/shared/contracts/profile';
import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import { canMakeEntries } from '@mendalong/shared/rules/roles';
import { createContext, useContext, type Context } from 'react';
import { useStore } from 'zustand';
import type { AppLock } from './appLock';
import type { Cache } from './cache';
import type { Connection } from './connection';
import type { Stores } from './createStores';
import type { Outbox } from './outbox';
import { isUnsent, type OutboxEntry } from './outboxEntry';
import type { Session } from './session';

export const StoresContext = createContext<Stores | null>(null);
export const ProfileContext = createContext<Profile | null>(null);
export const SpaceContext = createContext<SpaceSummary | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('This screen is outside the navigator that it needs');
  return value;
}

export function useStores(): Stores {
  return useProvided(StoresContext);
}

/** For screens behind the sign-in. */
export function useProfile(): Profile {
  return useProvided(ProfileContext);
}

/** For a patient's or carer's screens: the space that they are in. */
export function useSpace(): SpaceSummary {
  return useProvided(SpaceContext);
}

export function useIsInSpace(): boolean {
  return useContext(SpaceContext) !== null;
}

/** Whether to offer ticks, answers and readings. The server enforces the same. */
export function useCanMakeEntries(): boolean {
  return canMakeEntries(useSpace());
}

export function useSession<Part>(select: (session: Session) => Part): Part {
  return useStore(useStores().session, select);
}

export function useAppLock<Part>(select: (appLock: AppLock) => Part): Part {
  return useStore(useStores().appLock, select);
}

export function useCache<Part>(select: (cache: Cache) => Part): Part {
  return useStore(useStores().cache, select);
}

export function useConnection<Part>(select: (connection: Connection) => Part): Part {
  return useStore(useStores().connection, select);
}

export function useOutbox<Part>(select: (outbox: Outbox) => Part): Part {
  return useStore(useStores().outbox, select);
}

/** The first of these entries that the server has not saved. */
export function useUnsentEntry(...clientIds: string[]): OutboxEntry | undefined {
  const isWanted = (entry: OutboxEntry): boolean =>
    clientIds.includes(entry.record.clientId) && isUnsent(entry);
  return useOutbox(({ entries, departed }) => entries.find(isWanted) ?? departed.find(isWanted));
}
