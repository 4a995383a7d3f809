import { finishedEntries } from '#store/outboxEntry.ts';
import { adviceOnEntries, keyOf, standingAdvice } from './shownAdvice';

const ASKED_AT = 1000;
const SAVED_BEFORE = { status: 'saved', at: ASKED_AT - 1 };
const SAVED_SINCE = { status: 'saved', at: ASKED_AT + 1 };
const REFUSED = { status: 'refused', reason: 'This plan has ended.' };

const fastPulse = { id: 'pulse', severity: 'high', advice: 'Call us.', action: 'call_today' };

function advice(fields = {}) {
  const at = '2027-03-01T10:00:00Z';
  return {
    rule: fastPulse,
    entryId: 'reading',
    value: 150,
    occurredAt: at,
    enteredAt: at,
    ...fields,
  };
}

const later = advice({ entryId: 'next', value: 160, enteredAt: '2027-03-01T11:00:00Z' });

function reading(item, answer = null) {
  const record = { kind: 'measurement', clientId: 'own', id: item.entryId, source: 'manual' };
  return { sequence: 1, record, answer, warning: { advice: [item] } };
}

function dismissalOf(item, answer = null) {
  return { sequence: 2, record: { kind: 'advice_dismissal', ...keyOf(item) }, answer };
}

function standing(served, entries, isStalled = false) {
  return standingAdvice(served, ASKED_AT, { entries, isStalled });
}

it.each([
  ['is waiting', null, true],
  ['was refused', REFUSED, true],
  ['was saved after Today was asked for', SAVED_SINCE, false],
])('shows the advice on an entry that %s', (_state, answer, isUnsent) => {
  expect(standing([], [reading(advice(), answer)])).toMatchObject([{ value: 150, isUnsent }]);
});

it('leaves an entry that Today includes to the server', () => {
  expect(standing([], [reading(advice(), SAVED_BEFORE)])).toEqual([]);
});

it('knows from Today that an entry arrived, though its reply was lost', () => {
  expect(standing([advice()], [reading(advice())])).toMatchObject([{ isUnsent: false }]);
});

it('puts a new entry in place of the server’s advice for the same rule', () => {
  expect(standing([advice()], [reading(later)])).toMatchObject([{ value: 160 }]);
});

it('puts an unsent emergency before the server’s lesser advice', () => {
  const emergency = advice({ rule: { ...fastPulse, id: 'chest', action: 'emergency' } });

  expect(standing([advice()], [reading(emergency)])).toMatchObject([emergency, advice()]);
});

it('brings back no earlier advice when the latest is dismissed', () => {
  expect(standing([advice()], [reading(later), dismissalOf(later)])).toEqual([]);
});

it('shows later advice from the server after a dismissal', () => {
  const entries = [reading(advice(), REFUSED), dismissalOf(advice())];

  expect(standing([later], entries)).toMatchObject([{ value: 160 }]);
});

describe('the saved dismissal of a refused entry’s advice', () => {
  const entries = [reading(advice(), REFUSED), dismissalOf(advice(), SAVED_BEFORE)];

  it('stays in the outbox', () => {
    expect(finishedEntries(entries, ASKED_AT)).toEqual([]);
  });

  it('still hides the advice', () => {
    expect(standing([], entries)).toEqual([]);
  });
});

it('drops the advice on a reading that was corrected before it was sent', () => {
  const correction = { ...reading(advice()), sequence: 2, warning: undefined };

  expect(standing([], [reading(advice()), correction])).toEqual([]);
});

describe('a high rule with no words', () => {
  const entries = [reading(advice({ rule: { ...fastPulse, advice: '' } }))];

  it('shows nothing while its entry is on the way', () => {
    expect(standing([], entries)).toEqual([]);
  });

  it('warns once its entry has failed to get through', () => {
    expect(standing([], entries, true)).toMatchObject([{ isUnsent: true }]);
  });
});

describe('the result of an entry', () => {
  it('leaves out the advice on other entries', () => {
    const own = { entries: [reading(advice(), SAVED_BEFORE)] };

    expect(adviceOnEntries([later], ['own'], own)).toMatchObject([{ value: 150 }]);
  });

  it('gains advice that only the server could give', () => {
    const served = advice({ entryId: 'response' });

    expect(adviceOnEntries([served], ['response'], { entries: [] })).toMatchObject([served]);
  });
});
