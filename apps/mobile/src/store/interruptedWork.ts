import type { Route } from '@react-navigation/native';
import type { SessionStore } from './session';

/**
 * What a member of staff was doing when their sign-in expired. It is only ever in memory, and is
 * dropped as soon as anyone else signs in.
 */
export interface InterruptedWork {
  /** The screens that were open over the tabs, the lowest first. */
  screens: Route<string>[];
  /** Each unsaved form's values, by the name that it gave to `useKeptTyping`. */
  typing: Map<string, object>;
}

export function createInterruptedWork(session: SessionStore): InterruptedWork {
  const work: InterruptedWork = { screens: [], typing: new Map() };
  onChangeOfUser(session, () => {
    work.screens.length = 0;
    work.typing.clear();
  });
  return work;
}

/** Calls the listener on a sign-out, or when someone else signs in. An expired sign-in is neither. */
export function onChangeOfUser(session: SessionStore, listener: () => void): void {
  let ownerId: string | undefined;
  session.subscribe(({ profile, hasExpired }) => {
    if (hasExpired || profile?.user.id === ownerId) return;
    ownerId = profile?.user.id;
    listener();
  });
}

/** Calls the listener as the sign-in expires, before the screens close. Returns a function to stop it. */
export function onExpiry(session: SessionStore, listener: () => void): () => void {
  return session.subscribe(({ hasExpired }, before) => {
    if (hasExpired && !before.hasExpired) listener();
  });
}
