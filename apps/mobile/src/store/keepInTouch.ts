import type { Stores } from './createStores';

const TICK_MS = 30_000;

/** Ties the stores to the phone's signal, clock and links. Returns a function that undoes it. */
export function keepInTouch({
  device,
  cache,
  connection,
  downloads,
  sender,
  session,
}: Stores): () => void {
  const catchUp = (): void => {
    connection.getState().tick();
    cache.getState().markStale();
    void sender.sendNow();
    void session.getState().refreshProfile();
  };

  const ticker = setInterval(() => {
    connection.getState().tick();
    // A weak signal comes back without the phone noticing that it ever went.
    if (connection.getState().isOffline) void session.getState().refreshProfile();
  }, TICK_MS);

  const undoings = [
    () => clearInterval(ticker),
    sender.start(),
    device.system.onReturnToApp(catchUp),
    device.system.onLink((url) => session.getState().openLink(url)),
    device.network.watch((isOnline) => connection.getState().setOffline(!isOnline)),
    session.subscribe(({ profile }) => {
      const enrolmentIds = profile?.spaces.map((space) => space.enrolmentId);
      if (enrolmentIds) void downloads.getState().keepOnlySpaces(enrolmentIds);
    }),
    connection.subscribe((state, before) => {
      if (before.isOffline && !state.isOffline) catchUp();
    }),
  ];
  return () => undoings.forEach((undo) => undo());
}
