import { expect, it } from 'vitest';
import { journeyOf } from './journey';
import { journeySoFar } from './stageSpans';

const ready = { id: 'ready', name: 'Getting ready', startDayOffset: -6 };
const home = { id: 'home', name: 'At home', startDayOffset: 1 };
const strong = { id: 'strong', name: 'Getting stronger', startDayOffset: 8 };

const on = (day, kind, stage) => ({
  date: `2027-03-0${day}`,
  event: stage ? { kind, stage } : { kind },
});

function standings(history, stages = [ready, home, strong]) {
  return journeyOf(stages, journeySoFar(history)).map(
    ({ stage, standing }) => `${stage.name}: ${standing}`
  );
}

const inLastStage = [on(1, 'joined', home), on(8, 'stage_entered', strong)];

it('has every stage ahead of someone who has not joined', () => {
  expect(standings([], [ready, home])).toEqual(['Getting ready: ahead', 'At home: ahead']);
});

it('does not call a stage completed that passed before the patient joined', () => {
  expect(standings(inLastStage)).toEqual([
    'Getting ready: beforeJoining',
    'At home: completed',
    'Getting stronger: current',
  ]);
});

it('calls a stage skipped that a move passed over', () => {
  const history = [on(1, 'joined', ready), on(3, 'stage_moved', strong)];

  expect(standings(history)).toContain('At home: skipped');
});

it('calls a stage skipped that the patient was moved out of on the day of joining', () => {
  const history = [on(1, 'joined', home), on(1, 'stage_moved', strong)];

  expect(standings(history)).toContain('At home: skipped');
});

it('does not call a stage completed that passed during a pause', () => {
  const history = [
    on(1, 'joined', ready),
    on(1, 'paused'),
    on(2, 'stage_entered', home),
    on(9, 'stage_entered', strong),
  ];

  expect(standings(history)).toContain('At home: paused');
});

it('puts a stage ahead again when the patient goes back from it', () => {
  const history = [...inLastStage, on(9, 'stage_moved', home)];

  expect(standings(history)).toContain('Getting stronger: ahead');
});

it('keeps the name that a completed stage had', () => {
  const stages = [ready, { ...home, name: 'Week one' }, strong];

  expect(standings(inLastStage, stages)).toContain('At home: completed');
});

it('keeps a completed stage in its place after it has left the pathway', () => {
  expect(standings(inLastStage, [ready, strong])).toEqual(standings(inLastStage));
});
