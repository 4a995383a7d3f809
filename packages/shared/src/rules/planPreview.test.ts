import { describe, expect, it } from 'vitest';
import { addDays } from './calendar';
import { idsToRepeat } from './newStartDate';
import { previewChange } from './planPreview';

const TODAY = '2027-03-01';

const task = (id, stageId, frequency, dayFrom, dayTo) => ({
  id,
  title: id,
  stageId,
  frequency,
  dayFrom,
  dayTo,
});

const pathway = {
  stages: [
    { id: 'before', name: 'Before', startDayOffset: -6 },
    { id: 'early', name: 'Early', startDayOffset: 1 },
    { id: 'late', name: 'Late', startDayOffset: 15 },
  ],
  taskTemplates: [
    task('pack', 'before', 'once', -3, 0),
    task('pumps', 'early', 'daily', 1, 14),
    task('dressing', 'early', 'once', 10, 14),
    { ...task('medicine', 'early', 'daily', 1, 28), keepsDates: true },
    task('walk', 'late', 'daily', 15, 28),
  ],
  assessments: [],
  contentItems: [
    { id: 'home', title: 'home', stageId: 'before', releaseDayOffset: -5 },
    { id: 'stairs', title: 'stairs', stageId: 'late', releaseDayOffset: 15 },
  ],
};

function given(...ids) {
  const dueDate = addDays(TODAY, -1);
  return ids.map((templateId) => ({ templateId, dueDate, slot: 0, isSettled: true }));
}

function planOnDay(day, fields = {}) {
  const schedule = { startDate: addDays(TODAY, 1 - day), hold: null, isPaused: false };
  return { schedule, givenTasks: given('pack'), answered: {}, releasedIds: [], ...fields };
}

const idsOf = (items) => items.map(({ id }) => id);

describe('the preview of a move', () => {
  const before = planOnDay(2);
  const schedule = { ...before.schedule, hold: { stageId: 'late', since: TODAY } };
  const preview = previewChange(pathway, before, { ...before, schedule }, TODAY);

  it('stops the old stage’s tasks, and not a course of medicine', () => {
    expect(idsOf(preview.stops)).toEqual(['pumps']);
  });

  it('starts the new stage’s tasks and content', () => {
    expect(idsOf(preview.starts)).toEqual(['walk', 'stairs']);
  });

  it('names a one-off task that would never be given', () => {
    expect(preview.passedOver).toEqual([{ templateId: 'dressing', title: 'dressing' }]);
  });
});

function previewDelay(before, days) {
  const startDate = addDays(before.schedule.startDate, days);
  const isKept = (id) => !idsToRepeat(pathway, startDate, TODAY).includes(id);
  const after = {
    ...before,
    schedule: { ...before.schedule, startDate },
    givenTasks: before.givenTasks.filter(({ templateId }) => isKept(templateId)),
    releasedIds: before.releasedIds.filter(isKept),
  };
  return previewChange(pathway, before, after, TODAY);
}

it('Change of start date: the preview dates the preparation, however far off it is', () => {
  expect(previewDelay(planOnDay(0), 28).starts[0]).toMatchObject({
    id: 'pack',
    date: '2027-03-26',
  });
});

it('Change of start date: a day’s delay asks for preparation again while there is time', () => {
  expect(previewDelay(planOnDay(0), 1).starts[0]).toMatchObject({ id: 'pack', date: TODAY });
});

it('Change of start date: today’s tasks stop, even if they come back within the week', () => {
  expect(idsOf(previewDelay(planOnDay(1), 2).stops)).toEqual(['pumps', 'medicine']);
});

it('Change of start date: work that is only put off is not said to stop', () => {
  expect(previewDelay(planOnDay(8), 2).stops).toEqual([]);
});

it('Change of start date: a small correction does not repeat a one-off after the start', () => {
  const before = planOnDay(12, { givenTasks: given('pack', 'dressing') });

  expect(idsOf(previewDelay(before, 1).starts)).not.toContain('dressing');
});

it('Change of start date: an earlier date names the preparation that it leaves no day for', () => {
  const before = planOnDay(-5, { givenTasks: [] });

  expect(previewDelay(before, -6).passedOver).toMatchObject([{ title: 'pack' }]);
});

it('Change of start date: reading about preparation leaves the Library until its new day', () => {
  const before = planOnDay(0, { releasedIds: ['home'] });

  expect(idsOf(previewDelay(before, 28).stops)).toContain('home');
});

it('Change of start date: reading whose day has still come stays in the Library', () => {
  const before = planOnDay(0, { releasedIds: ['home'] });

  expect(idsOf(previewDelay(before, 1).stops)).not.toContain('home');
});
