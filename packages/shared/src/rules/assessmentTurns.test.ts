import { expect, it } from 'vitest';
import { pendingAssessments } from './assessmentTurns';

const schedule = { startDate: '2027-03-01', hold: null, isPaused: false };
const weekly = { every: 'week', lastDay: 9 };

function dueDatesOn(date, repeat, answered = {}) {
  const pathway = {
    stages: [{ id: 'stage', startDayOffset: 1 }],
    assessments: [{ id: 'check', stageId: 'stage', dueDayOffset: 2, repeat }],
  };
  return pendingAssessments(pathway, schedule, date, answered).map((turn) => turn.dueDate);
}

it('asks nothing before the due day', () => {
  expect(dueDatesOn('2027-03-01', null)).toEqual([]);
});

it('keeps a one-off pending until it is answered', () => {
  expect(dueDatesOn('2027-04-20', null)).toEqual(['2027-03-02']);
});

it('keeps a turn pending until the next one', () => {
  expect(dueDatesOn('2027-03-08', weekly)).toEqual(['2027-03-02']);
});

it('does not ask again within an answered turn', () => {
  expect(dueDatesOn('2027-03-08', weekly, { check: '2027-03-02' })).toEqual([]);
});

it('asks again when the next turn comes', () => {
  expect(dueDatesOn('2027-03-09', weekly, { check: '2027-03-02' })).toEqual(['2027-03-09']);
});

it('starts no turn after the last day', () => {
  expect(dueDatesOn('2027-03-16', weekly)).toEqual([]);
});
