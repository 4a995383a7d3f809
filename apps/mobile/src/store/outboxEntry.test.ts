import { finishedEntries } from './outboxEntry';

function pastCap(source, fields) {
  const answer = { status: 'refused', code: 'too_many_entries', reason: 'Too many.' };
  return { record: { kind: 'measurement', source, isDeleted: false }, answer, ...fields };
}

describe('Of the readings that were past a cap', () => {
  it('only the latest import stays among the unsent entries', () => {
    const entries = [pastCap('health_store'), pastCap('device'), pastCap('health_store')];

    expect(finishedEntries(entries, Infinity)).toEqual(entries.slice(0, 2));
  });

  it('every one that a person typed stays', () => {
    expect(finishedEntries([pastCap('manual'), pastCap('manual')], Infinity)).toEqual([]);
  });

  it('every import that broke a rule stays, with its advice', () => {
    const dangerous = pastCap('device', { warning: { advice: [] } });

    expect(finishedEntries([dangerous, pastCap('device')], Infinity)).toEqual([]);
  });
});
