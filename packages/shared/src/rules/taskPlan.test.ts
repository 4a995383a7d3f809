import { expect, it } from 'vitest';
import { datesFromTo } from './calendar';
import { passedOverTemplates, planTasks } from './taskPlan';

const stages = [
  { id: 'early', startDayOffset: 1 },
  { id: 'late', startDayOffset: 15 },
];
const onSchedule = { startDate: '2027-03-01', hold: null, isPaused: false };
const movedOn = { ...onSchedule, hold: { stageId: 'late', since: '2027-03-01' } };
const firstWeek = datesFromTo('2027-03-01', '2027-03-07');

function pathwayWith(fields) {
  const template = {
    id: 'task',
    stageId: 'early',
    frequency: 'daily',
    dayFrom: 1,
    dayTo: 14,
    ...fields,
  };
  return { stages, taskTemplates: [template] };
}

function daysOfMarch(fields, schedule = onSchedule) {
  return planTasks(pathwayWith(fields), schedule, firstWeek, []).map(({ dueDate }) =>
    Number(dueDate.slice(8))
  );
}

it('includes the first and the last day', () => {
  expect(daysOfMarch({ dayFrom: 2, dayTo: 4 })).toEqual([2, 3, 4]);
});

it('keeps a weekday task off the weekend', () => {
  expect(daysOfMarch({ frequency: 'weekdays' })).toEqual([1, 2, 3, 4, 5]);
});

it('puts a one-off task on the first day that is left of its range', () => {
  expect(daysOfMarch({ frequency: 'once', dayFrom: -3, dayTo: 4 })).toEqual([1]);
});

it('shifts a held stage so that its later tasks still wait their turn', () => {
  expect(daysOfMarch({ stageId: 'late', dayFrom: 17, dayTo: 18 }, movedOn)).toEqual([3, 4]);
});

it('does not shift a task that keeps its dates', () => {
  expect(
    daysOfMarch({ stageId: 'late', dayFrom: 15, dayTo: 18, keepsDates: true }, movedOn)
  ).toEqual([]);
});

it('counts a one-off task of a stage left early as passed over', () => {
  const pathway = pathwayWith({ frequency: 'once', dayFrom: 10 });

  expect(passedOverTemplates(pathway, movedOn, '2027-03-01', [])).toHaveLength(1);
});

it('asks for a task on the chosen days of the week', () => {
  expect(daysOfMarch({ frequency: 'chosen_days', daysOfWeek: [1, 3, 7] })).toEqual([1, 3, 7]);
});

it('counts a cycle from the task’s first day', () => {
  const cycle = { daysOn: 2, daysOff: 1 };

  expect(daysOfMarch({ frequency: 'cycle', cycle, dayFrom: 2 })).toEqual([2, 3, 5, 6]);
});

it('never makes a task that is done as needed due', () => {
  expect(daysOfMarch({ frequency: 'as_needed' })).toEqual([]);
});
