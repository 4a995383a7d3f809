import { expect, it } from 'vitest';
import { serverForTests } from '../../../dev/testing/serverForTests';
import { mentionPattern } from './mentions';

const server = serverForTests();

it.each([
  ['Rosa Jiménez', 'Ask ROSA  JIMÉNEZ.', 'Ask […].'],
  ['Will', 'Will will bring William.', '[…] will bring William.'],
  ['Sam (son) O.', 'Sam (son) O. and Sam son Ox', '[…] and Sam son Ox'],
  ['Ada Roy', 'Call (202) 555-0142, 202.555.0142 or +1 202 555 0142.', 'Call […], […] or […].'],
  ['Ada Roy', 'Ada+x@Example.test, not nada+x@example.test', '[…], not nada+x@example.test'],
])('blanks %s out of "%s"', async (name, written, kept) => {
  const pattern = mentionPattern(
    { name, email: 'ada+x@example.test', phone: '+12025550142' },
    'US'
  );

  const rows = await server.sql(`select regexp_replace($1, $2, '[…]', 'g') as text`, [
    written,
    pattern,
  ]);

  expect(rows).toEqual([{ text: kept }]);
});
