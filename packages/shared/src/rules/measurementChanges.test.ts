import { expect, it } from 'vitest';
import { standingRevisions } from './measurementChanges';

function revision(minute, fields = {}) {
  return {
    id: 'one',
    source: 'manual',
    isDeleted: false,
    changedAt: `2027-03-01T10:0${minute}:00Z`,
    ...fields,
  };
}

it.each([
  ['a later edit beats an earlier one', revision(2), revision(1)],
  ['a deletion beats an earlier edit', revision(2, { isDeleted: true }), revision(1)],
  ['a deletion beats an edit of the same instant', revision(1, { isDeleted: true }), revision(1)],
  [
    'a later import beats an earlier one',
    revision(2, { source: 'health_store' }),
    revision(1, { source: 'health_store' }),
  ],
  [
    'a device’s first sending beats its resend',
    revision(1, { source: 'device' }),
    revision(2, { source: 'device' }),
  ],
  ['an edit beats a later resend by the device', revision(1), revision(2, { source: 'device' })],
  [
    'a deletion beats a later resend by the device',
    revision(1, { source: 'device', isDeleted: true }),
    revision(2, { source: 'device' }),
  ],
])('%s, whichever arrives first', (_idea, winner, loser) => {
  expect(standingRevisions([winner, loser])).toEqual([winner]);
  expect(standingRevisions([loser, winner])).toEqual([winner]);
});
