import type { SentMessage } from '../inbox/inbox';
import type { Person, Reply } from '../people/client';
import type { TestServer } from './testServer';

export const PHONE = '+12025550142';

// Words that tell the four texts and e-mails apart.
export const UNREAD = /has written to you/;
export const URGENT = /urgent message/;
export const NUDGE = /not heard from you/;
export const EXPIRING = /expires soon/;

type Addressee = Pick<Person, 'email' | 'phone'>;

export async function sentTo(
  server: TestServer,
  person: Addressee,
  words: RegExp
): Promise<SentMessage[]> {
  const addresses = [person.email, person.phone];
  return (await server.messages()).filter(
    ({ to, body }) => addresses.includes(to) && words.test(body)
  );
}

export async function channelsTo(
  server: TestServer,
  person: Addressee,
  words: RegExp
): Promise<string[]> {
  return (await sentTo(server, person, words)).map(({ channel }) => channel).sort();
}

export function turnOff(person: Person): Promise<Reply> {
  return person.put('/account/notifications', { isToldOfUpdates: false });
}

/** The second step sends what the new day's planning has found. */
export async function daysLater(server: TestServer, days: number): Promise<void> {
  await server.advance({ days });
  await server.advance({ minutes: 1 });
}
