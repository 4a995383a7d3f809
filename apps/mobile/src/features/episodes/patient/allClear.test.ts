import { isAllClear } from './allClear';

const wellPatient = {
  status: 'active',
  purgeAt: null,
  isPaused: false,
  needsAnswer: false,
  needsTelling: false,
  unreadUrgentAt: null,
  silentDays: null,
  hasHoldRunOut: false,
  unconfirmedChangeAt: null,
  unrepeatedReadings: [],
  hasUnresolvedHigh: false,
  gaps: [],
  unansweredAssessments: [],
};
const calm = {
  detail: { data: wellPatient },
  alerts: { data: [{ state: 'resolved' }] },
  contacts: { data: { toFollowUp: [] } },
  responses: { data: [] },
};
const AN_INSTANT = '2027-03-01T15:00:00Z';

it('is clear when nothing waits and nothing is missing', () => {
  expect(isAllClear(calm, false)).toBe(true);
});

it('is clear though a task was never given, since nobody can give it now', () => {
  const lateJoiner = { ...wellPatient, passedOverTasks: [{}] };

  expect(isAllClear({ ...calm, detail: { data: lateJoiner } }, false)).toBe(true);
});

it.each([
  ['has not joined', { status: 'invited' }],
  ['is discharged', { status: 'discharged' }],
  ['has asked for deletion', { purgeAt: AN_INSTANT }],
  ['is paused', { isPaused: true }],
  ['is silent', { silentDays: 3 }],
  ['waits for an answer', { needsAnswer: true }],
  ['could not be told of a change', { needsTelling: true }],
  ['has not read an urgent update', { unreadUrgentAt: AN_INSTANT }],
  ['has not confirmed a change', { unconfirmedChangeAt: AN_INSTANT }],
  ['is held in a stage that has run out', { hasHoldRunOut: true }],
  ['has not repeated a reading', { unrepeatedReadings: [{}] }],
  ['has a high alert in another episode', { hasUnresolvedHigh: true }],
  ['has a gap in their plan', { gaps: [{}] }],
  ['has not answered an assessment', { unansweredAssessments: ['Pain check'] }],
])('is not clear while the patient %s', (_state, fields) => {
  expect(isAllClear({ ...calm, detail: { data: { ...wellPatient, ...fields } } }, false)).toBe(
    false
  );
});

it('is not clear while an alert is only acknowledged', () => {
  expect(isAllClear({ ...calm, alerts: { data: [{ state: 'acknowledged' }] } }, false)).toBe(false);
});

it('is not clear while a follow-up is not done', () => {
  expect(isAllClear({ ...calm, contacts: { data: { toFollowUp: [{}] } } }, false)).toBe(false);
});

it.each(Object.keys(calm))('is not clear before the %s part has loaded', (part) => {
  expect(isAllClear({ ...calm, [part]: {} }, false)).toBe(false);
});

it.each(Object.keys(calm))('is not clear once the %s part has failed to refresh', (part) => {
  expect(isAllClear({ ...calm, [part]: { ...calm[part], failure: 'Down' } }, false)).toBe(false);
});

it('is not clear while the phone is offline', () => {
  expect(isAllClear(calm, true)).toBe(false);
});
