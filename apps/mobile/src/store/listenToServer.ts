import type { Push } from '@mendalong/shared/contracts/pushes';
import { LiveConnection } from '#services/api/liveConnection.ts';
import type { Stores } from './createStores';
import { isStaffSession, type Session } from './session';

/** Ties the stores to the live connection and to notifications. Returns a function that undoes it. */
export function listenToServer({
  device,
  cache,
  connection,
  notifications,
  session,
}: Stores): () => void {
  const live = new LiveConnection(device, {
    onFrame(frame) {
      // Staff have missed any signal that was sent before they were connected.
      if (frame.kind === 'ready' && isStaffSession(session.getState())) fetchAgain();
      if (frame.kind === 'changed') fetchAgain();
      if (frame.kind === 'push') {
        cache.getState().markStale();
        void showAndConfirm(frame.push);
      }
    },
    onRestored: fetchAgain,
    // The refusal of this request ends the sign-in, or asks for an update, in the usual way.
    onTurnedAway: () => void session.getState().refreshProfile(),
  });

  function fetchAgain(): void {
    cache.getState().markStale();
    // The profile holds a carer's spaces, and what they may do in each.
    if (!isStaffSession(session.getState())) void session.getState().refreshProfile();
  }

  // Confirming a push cancels its SMS, so only a push that really appeared is confirmed.
  async function showAndConfirm(push: Push): Promise<void> {
    if (await notifications.getState().show(push)) live.send({ kind: 'shown', pushId: push.id });
  }

  const followSignIn = ({ profile, token }: Session): void => live.setToken(profile && token);
  followSignIn(session.getState());

  const undoings = [
    session.subscribe(followSignIn),
    device.notifications.onTap((tap) => notifications.setState({ tap })),
    device.system.onReturnToApp(() => {
      // The phone may have cut the connection, without a word, while the app was asleep.
      live.reconnect();
      void notifications.getState().checkPermission();
    }),
    connection.subscribe((state, before) => {
      if (before.isOffline && !state.isOffline) live.reconnect();
    }),
    () => live.setToken(null),
  ];
  return () => undoings.forEach((undo) => undo());
}
