import type { Person } from '@mendalong/server/dev/people/client';
import type { TestServer } from '@mendalong/server/dev/testing/testServer';
import { waitFor } from '@testing-library/react-native';
import { choose, press } from './actions';
import { openApp, type Phone } from './phone';

export async function reportPainOffline(
  server: TestServer,
  member: Person,
  level = '9'
): Promise<Phone> {
  const phone = await openApp(server, member);
  await press(/^Pain check/);
  await phone.setReception('none');
  await choose(level);
  await press('Submit');
  await press('Back to Today');
  return phone;
}

/** A saved entry leaves the outbox on a later refresh. */
export function untilOutboxIsEmpty(phone: Phone): Promise<void> {
  const refreshAndCheck = (): void => {
    phone.returnToApp();
    expect(phone.storedNames()).not.toContain('outbox/');
  };
  return waitFor(refreshAndCheck, { interval: 500 });
}
