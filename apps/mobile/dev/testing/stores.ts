import type { Stores } from '../../src/store/createStores';

/** Each attempt ends with nothing waiting or at its first failure. No backoff is waited for. */
export async function attemptSending({ sender }: Stores, attempts = 1): Promise<void> {
  const stop = sender.start();
  for (let made = 0; made < attempts; made += 1) await sender.sendNow();
  stop();
}

/** Ends with no photo left that can be sent, or at the first failure. */
export async function attemptSendingPhotos({ photoSender }: Stores): Promise<void> {
  const stop = photoSender.start();
  await photoSender.sendNow();
  stop();
}
