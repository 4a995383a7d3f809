import type { Stores } from '../../store/createStores';

/** Unlike a sign-in that expires, this leaves no entries waiting for the user's return. */
export async function leavePhone({ outbox, session }: Stores): Promise<void> {
  await outbox.getState().remove(outbox.getState().entries);
  await session.getState().end();
}
