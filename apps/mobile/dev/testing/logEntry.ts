import type { Person } from '@mendalong/server/dev/people/client';
import type { Member } from '@mendalong/server/dev/people/member';
import { historyOf } from '@mendalong/server/dev/people/readings';
import type { TestServer } from '@mendalong/server/dev/testing/testServer';
import { waitFor } from '@testing-library/react-native';
import { choose } from './actions';
import { openAppAt, type Phone } from './phone';

/** Opens Log Entry at a type, on a phone that holds its offline copies. */
export async function openLogEntry(
  server: TestServer,
  member: Person,
  type: string
): Promise<Phone> {
  const phone = await openAppAt(server, member, [
    'Progress',
    { name: 'LogEntry', params: { type: 'steps' } },
  ]);
  await phone.untilStored('/today');
  await phone.untilStored('/progress');
  await choose(type);
  return phone;
}

/** Waits until the server holds these measurements of the patient's, newest first. */
export function expectHistory(patient: Member, entries: object[]): Promise<void> {
  return waitFor(async () => expect(await historyOf(patient, patient)).toMatchObject(entries));
}
