import type { Person } from '@mendalong/server/dev/people/client';
import type { TestServer } from '@mendalong/server/dev/testing/testServer';
import { waitFor } from '@testing-library/react-native';
import { choose, press } from './actions';
import { openApp, type Phone } from './phone';

/** Opens Log Entry at a type, on a phone that holds its offline copies. */
export async function openLogEntry(
  server: TestServer,
  member: Person,
  type: string
): Promise<Phone> {
  const phone = await openApp(server, member);
  await waitFor(() => {
    const stored = Object.keys(phone.device.storage.items).join();
    expect(stored).toContain('/today');
    expect(stored).toContain('/progress');
  });
  await press(/^Progress/);
  await press('Log an entry');
  await choose(type);
  return phone;
}
