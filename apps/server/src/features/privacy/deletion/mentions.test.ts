import { expect, it } from 'vitest';
import { serverForTests } from '#dev/testing/serverForTests';
import { mentionPattern } from './mentions';

const server = serverForTests();

async function blanked(written, name, originalName = name) {
  const leaver = { name, originalName, email: 'ada+x@example.test', phone: '+12025550142' };
  const [{ text }] = await server.sql(`select regexp_replace($1, $2, '[…]', 'g') as text`, [
    written,
    mentionPattern(leaver, 'US'),
  ]);
  return text;
}

it.each([
  ['Rosa Jiménez', 'Ask ROSA  JIMÉNEZ.', 'Ask […].'],
  ['ahmed al-rashid', 'Ask Ahmed al-Rashid.', 'Ask […].'],
  ['김민준', 'Ask 김민준.', 'Ask […].'],
  ['Grace Okafor', 'grace okafor drove me', '[…] drove me'],
  ['Sam (son) O.', 'Sam (son) O. and Sam son Ox', '[…] and Sam son Ox'],
  ['Ada Roy', 'Call (202) 555-0142, 202.555.0142 or +1 202 555 0142.', 'Call […], […] or […].'],
  ['Ada Roy', 'Ada+x@Example.test, not nada+x@example.test', '[…], not nada+x@example.test'],
])('blanks %s out of "%s"', async (name, written, kept) => {
  expect(await blanked(written, name)).toBe(kept);
});

it('leaves a name of one word, which may be an ordinary one', async () => {
  expect(await blanked('Stitches out on 3 May.', 'May')).toBe('Stitches out on 3 May.');
});

it('blanks both names of someone who changed their surname', async () => {
  expect(await blanked('Ada Roy, now Ada Byrne', 'Ada Byrne', 'Ada Roy')).toBe('[…], now […]');
});
