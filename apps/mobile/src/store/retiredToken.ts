import { refusalCode } from '#services/api/apiError.ts';
import { logOut } from '#services/api/auth.ts';
import type { Stores } from './createStores';

type ApiAndDevice = Pick<Stores, 'api' | 'device'>;

/** Signing out does not wait for a signal. The token is kept aside until the server has ended it. */
export async function retireToken(stores: ApiAndDevice, token: string | null): Promise<void> {
  if (token === null) return;
  await stores.device.secureStore.set('retiredToken', token);
  void endRetiredToken(stores);
}

export async function endRetiredToken({ api, device }: ApiAndDevice): Promise<void> {
  // One that the phone cannot read expires on the server by itself.
  const token = await device.secureStore.get('retiredToken').catch(() => null);
  if (token === null) return;
  try {
    await logOut(api, token);
  } catch (error) {
    const hasEndedAlready = refusalCode(error) === 'sign_in_expired';
    if (!hasEndedAlready) return;
  }
  await device.secureStore.remove('retiredToken');
}
