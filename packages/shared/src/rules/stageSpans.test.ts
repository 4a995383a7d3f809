import { describe, expect, it } from 'vitest';
import { spanOn, stageSpans, withDays } from './stageSpans';

const ready = { id: 'ready', name: 'Getting ready', startDayOffset: -6 };
const home = { id: 'home', name: 'At home', startDayOffset: 1 };
const strong = { id: 'strong', name: 'Getting stronger', startDayOffset: 8 };

const march = (day) => `2027-03-${String(day).padStart(2, '0')}`;
const on = (day, kind, particulars = {}) => ({ date: march(day), event: { kind, ...particulars } });
const entered = (day, stage) => on(day, 'stage_entered', { stage });
const outline = (spans) => spans.map(({ stage, from, to }) => [stage.name, from, to]);

it('ends each stage on the day before the next began', () => {
  const spans = stageSpans([on(3, 'joined', { stage: home }), entered(8, strong)]);

  expect(outline(spans)).toEqual([
    ['At home', march(3), march(7)],
    ['Getting stronger', march(8), null],
  ]);
});

it('ends the last stage on the day of discharge', () => {
  const spans = stageSpans([entered(1, home), on(5, 'discharged')]);

  expect(outline(spans)).toEqual([['At home', march(1), march(5)]]);
});

it('gives no days to a move that was undone on the same day', () => {
  const spans = stageSpans([
    entered(1, home),
    on(4, 'stage_moved', { stage: strong }),
    on(4, 'returned_to_schedule', { stage: home }),
  ]);

  expect(outline(spans)).toEqual([['At home', march(1), null]]);
});

it('gives a stage that the patient came back to a second span', () => {
  const spans = stageSpans([entered(1, home), entered(8, strong), entered(10, home)]);

  expect(spans.map(({ stage }) => stage)).toEqual([home, strong, home]);
});

it('calls a stage by the name that it had when the patient left it', () => {
  const renamed = on(4, 'stage_renamed', { stage: { ...home, name: 'Week one' } });

  const spans = stageSpans([entered(1, home), renamed, entered(8, strong)]);

  expect(outline(spans)[0]).toEqual(['Week one', march(1), march(7)]);
});

describe('a stage that began during a pause', () => {
  const history = [entered(1, ready), on(2, 'paused'), entered(5, home)];

  it('was paused if the pause outlasted it', () => {
    const spans = stageSpans([...history, entered(12, strong), on(12, 'resumed')]);

    expect(spans.map(({ wasPaused }) => wasPaused)).toEqual([false, true, false]);
  });

  it('was followed if the plan resumed on its last day', () => {
    const spans = stageSpans([...history, on(11, 'resumed'), entered(12, strong)]);

    expect(spans.map(({ wasPaused }) => wasPaused)).toEqual([false, false, false]);
  });
});

describe('an episode that is older than its history', () => {
  const began = (day, { hold = null, joinedOn = march(2) } = {}) =>
    on(day, 'recording_began', {
      stages: [ready, home, strong],
      schedule: { startDate: march(1), hold, isPaused: false },
      joinedOn,
    });

  it('goes by the planned dates, from the day of joining', () => {
    expect(outline(stageSpans([began(20)]))).toEqual([
      ['At home', march(2), march(7)],
      ['Getting stronger', march(8), null],
    ]);
  });

  it('keeps the date of a move that was still in force', () => {
    const spans = stageSpans([began(20, { hold: { stageId: strong.id, since: march(5) } })]);

    expect(outline(spans)).toEqual([
      ['At home', march(2), march(4)],
      ['Getting stronger', march(5), null],
    ]);
  });

  it('goes by its events once they are recorded', () => {
    const spans = stageSpans([began(4), on(6, 'stage_moved', { stage: ready })]);

    expect(outline(spans)).toEqual([
      ['At home', march(2), march(5)],
      ['Getting ready', march(6), null],
    ]);
  });

  it('has no span while the patient has not joined', () => {
    expect(stageSpans([began(20, { joinedOn: null })])).toEqual([]);
  });
});

it('carries the spans on through the days of a downloaded plan', () => {
  const days = [home, strong, strong].map((stage, later) => ({ stage, date: march(7 + later) }));

  expect(outline(withDays(stageSpans([entered(1, home)]), days))).toEqual([
    ['At home', march(1), march(7)],
    ['Getting stronger', march(8), null],
  ]);
});

it.each([
  [1, home],
  [7, home],
  [8, strong],
])('counts March %i towards the right stage', (day, stage) => {
  const spans = stageSpans([entered(3, home), entered(8, strong)]);

  expect(spanOn(spans, march(day)).stage).toBe(stage);
});
