import { signInOptionsQuery } from '#services/api/auth.ts';
import { libraryQuery } from '#services/api/library.ts';
import { keptData } from './cache';
import type { Stores } from './createStores';
import { isRefused } from './outboxEntry';
import { endRetiredToken } from './retiredToken';
import { readAppLink } from '@mendalong/shared/rules/appLinks';

const TICK_MS = 30_000;

/** Connects the stores to the phone's network, clock and links. Returns a function that undoes it. */
export function listenToPhone(stores: Stores): () => void {
  const { device, cache, connection, downloads, outbox, sender, session, unsavedInput } = stores;
  const { photoSender, unfinishedMessages } = stores;

  const catchUp = (): void => {
    connection.getState().tick();
    cache.getState().markStale();
    void sender.sendNow();
    void photoSender.sendNow();
    void endRetiredToken(stores);
    void session.getState().refreshProfile();
  };

  const openLink = (url: string): void => {
    const code = /\/join\/([\w-]+)/.exec(url)?.[1];
    if (code) unsavedInput.getState().askBefore(() => session.getState().setInviteCode(code));
    const link = readAppLink(url);
    if (link) stores.notifications.setState({ tap: { link } });
  };

  const afterReturning = (): void => {
    catchUp();
    session.getState().setConsentTiming('whenFree');
  };

  const beforeLeaving = (): void => {
    void sender.sendNow();
    void photoSender.sendNow();
    // The phone may stop the app before that attempt has ended.
    void stores.urgentUnsent.getState().announce();
  };

  // If the photo cannot be recovered, the words are still there, and it can be taken again.
  const recoverPhoto = (): void =>
    void unfinishedMessages
      .getState()
      .recoverPhoto()
      .catch(() => undefined);

  if (session.getState().isRestored) recoverPhoto();

  const ticker = setInterval(() => {
    connection.getState().tick();
    // The phone may not report that a weak signal is back, so a request checks for it.
    if (connection.getState().isOffline) void session.getState().refreshProfile();
    // Checks whether the server accepts this version again, with a request that needs no sign-in.
    if (connection.getState().needsUpdate) void cache.getState().refresh(signInOptionsQuery());
  }, TICK_MS);

  const undoings = [
    () => clearInterval(ticker),
    sender.start(),
    photoSender.start(),
    session.subscribe(({ isRestored }, before) => {
      if (isRestored && !before.isRestored) recoverPhoto();
    }),
    device.system.onReturnToApp(afterReturning),
    device.system.onLeaveApp(beforeLeaving),
    device.system.onLink(openLink),
    device.network.watch((isOnline) => connection.getState().setOffline(!isOnline)),
    session.subscribe(({ profile }) => {
      const enrolmentIds = profile?.spaces.map((space) => space.enrolmentId);
      if (enrolmentIds) void downloads.getState().keepOnlySpaces(enrolmentIds);
    }),
    cache.subscribe(({ copies }, before) => {
      for (const { enrolmentId } of session.getState().profile?.spaces ?? []) {
        const library = libraryQuery(enrolmentId);
        const isNewCopy = copies[library.url] !== before.copies[library.url];
        const items = isNewCopy && keptData(cache, library);
        if (items) void downloads.getState().followLibrary(enrolmentId, items);
      }
    }),
    outbox.subscribe(({ entries }, before) => {
      // A carer's permission, or their place in the circle, may have been taken away.
      const isNewlyRefused =
        entries.filter(isRefused).length > before.entries.filter(isRefused).length;
      if (isNewlyRefused) void session.getState().refreshProfile();
    }),
    connection.subscribe((state, before) => {
      if (before.isOffline && !state.isOffline) catchUp();
      else if (before.needsUpdate && !state.needsUpdate) catchUp();
    }),
  ];

  // The stores outlive the screens, and a background run may have used them first.
  if (session.getState().isRestored) afterReturning();
  else void endRetiredToken(stores);

  return () => undoings.forEach((undo) => undo());
}
