import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { withDecision } from '../rules/ownChanges';
import { tellChange } from '../rules/toldChanges';
import { describeChange } from './ownChangeWords';

const [tabletId, optionId, appointmentId, firstChangeId] = [1, 2, 3, 4].map(() => randomUUID());
const onlyFor = { match: 'any', optionIds: [optionId] };
const pathway = {
  taskTemplates: [
    { id: tabletId, title: 'Water tablet', dayFrom: 1, dayTo: 30 },
    { id: randomUUID(), title: 'Change the bag', dayFrom: 1, dayTo: 30, onlyFor },
    { id: randomUUID(), title: 'Have the site marked', dayFrom: -3, dayTo: 0, onlyFor },
  ],
  contentItems: [],
  assessments: [],
  options: [{ id: optionId, label: 'Has a stoma' }],
};
const hold = { action: 'stop_task', templateId: tabletId, from: '2027-03-03', until: '2027-03-05' };
const visit = {
  action: 'set_appointment',
  appointmentId,
  title: 'Wound check',
  date: '2027-03-09',
  time: '09:00',
  place: 'Room 2',
  note: '',
};

/** Words the last of these decisions. */
function said(decisions, language = 'en') {
  const schedule = decisions.reduce(
    (soFar, decision, index) => withDecision(soFar, index ? randomUUID() : firstChangeId, decision),
    { startDate: '2027-03-01', hold: null, isPaused: false }
  );
  const made = { revision: decisions.length, madeAt: '2027-03-02T15:00:00Z', date: '2027-03-02' };
  return describeChange(tellChange(pathway, schedule, made), {
    language,
    date: (date) => `${Number(date.slice(8))}/3`,
    clockTime: (time) => time,
  });
}

it('words a hold', () => {
  expect(said([hold])).toBe('Stop “Water tablet” from 3/3 to 5/3');
});

it('words a hold in Spanish', () => {
  expect(said([hold], 'es')).toBe('Suspender «Water tablet» del 3/3 al 5/3');
});

it('gives the new dose and times', () => {
  const change = { instructions: 'Take two', times: [{ slot: 0, at: '08:00' }], until: null };

  expect(said([{ ...hold, action: 'amend_task', ...change }])).toBe(
    'Change “Water tablet” from 3/3. Due at 08:00. Instructions: “Take two”'
  );
});

it('says which change was taken back', () => {
  expect(said([hold, { action: 'undo', changeId: firstChangeId }])).toBe(
    'This change no longer applies: Stop “Water tablet” from 3/3 to 5/3'
  );
});

it('does not say that an option starts a task whose days are over', () => {
  expect(said([{ action: 'answer_options', answers: { [optionId]: true } }])).toBe(
    '“Has a stoma”: yes. Now in the plan: “Change the bag”'
  );
});

it('says when a moved appointment was', () => {
  expect(said([visit, { ...visit, date: '2027-03-10' }])).toBe(
    'Changed appointment: “Wound check” on 10/3 at 09:00, Room 2. It was on 9/3 at 09:00'
  );
});

it('names the appointment that is cancelled', () => {
  expect(said([visit, { action: 'cancel_appointment', appointmentId }])).toBe(
    'Cancelled appointment: “Wound check” on 9/3 at 09:00, Room 2'
  );
});
