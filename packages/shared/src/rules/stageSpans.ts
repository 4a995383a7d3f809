import type {
  DatedEvent,
  JourneySoFar,
  RecordingBegan,
  StageSpan,
} from '../contracts/episodeHistory';
import type { Stage } from '../contracts/pathways';
import { addDays } from './calendar';
import { plannedStartOf, stageOn } from './stages';

/** The patient was in this stage on this date. */
interface DayInStage {
  stage: Stage;
  date: string;
}

/** From joining to discharge, in order. A day belongs to the stage in which it ended. */
export function stageSpans(history: DatedEvent[]): StageSpan[] {
  const dischargedOn = history.find(({ event }) => event.kind === 'discharged')?.date ?? null;
  return withDays([], history.flatMap(daysInStageOf)).map((span) => ({
    ...span,
    to: span.to ?? dischargedOn,
    wasPaused: wasPausedThroughout(history, span),
  }));
}

export function journeySoFar(history: DatedEvent[]): JourneySoFar {
  const [firstDay] = history.flatMap(daysInStageOf);
  return { firstStageId: firstDay?.stage.id ?? null, spans: stageSpans(history) };
}

/** Extends the spans with later days, for a phone that has no signal. */
export function withDays(spans: StageSpan[], days: DayInStage[]): StageSpan[] {
  return days.reduce(withDay, spans);
}

/** A date before the first span counts towards that span. */
export function spanOn(spans: StageSpan[], date: string): StageSpan | undefined {
  return spans.filter(({ from }) => from <= date).at(-1) ?? spans[0];
}

/** Undefined where the history covers the whole episode. */
export function recordedFrom(history: DatedEvent[]): string | undefined {
  return history.find(({ event }) => event.kind === 'recording_began')?.date;
}

function withDay(spans: StageSpan[], { stage, date }: DayInStage): StageSpan[] {
  const earlier = spans.filter(({ from }) => from < date);
  const last = earlier.pop();
  const entered = { stage, from: date, to: null, wasPaused: false };
  if (!last) return [entered];
  if (last.stage.id === stage.id) return [...earlier, { ...entered, from: last.from }];
  return [...earlier, { ...last, to: addDays(date, -1) }, entered];
}

function daysInStageOf({ event, date }: DatedEvent): DayInStage[] {
  if (event.kind === 'recording_began') return plannedDays(event, date);
  return 'stage' in event ? [{ stage: event.stage, date }] : [];
}

/** The days on which the plan changed stage, from joining until `lastDate`. */
function plannedDays(
  { stages, schedule, joinedOn }: RecordingBegan,
  lastDate: string
): DayInStage[] {
  if (!joinedOn) return [];
  const knownFrom = schedule.hold?.since ?? lastDate;
  const dates = [joinedOn, ...stages.map((stage) => plannedStartOf(stage, schedule.startDate))];
  const planned = dates
    .filter((date) => date >= joinedOn && date < knownFrom)
    .map((date) => ({ stage: stageOn(stages, { ...schedule, hold: null }, date), date }));
  return [...planned, { stage: stageOn(stages, schedule, knownFrom), date: knownFrom }];
}

function wasPausedThroughout(history: DatedEvent[], { from, to }: StageSpan): boolean {
  if (to === null) return false;
  const pause = history.filter((entry) => beginsPause(entry) && entry.date <= from).at(-1);
  if (!pause) return false;
  return !history
    .slice(history.indexOf(pause))
    .some(({ event, date }) => event.kind === 'resumed' && date <= to);
}

function beginsPause({ event }: DatedEvent): boolean {
  return event.kind === 'paused' || (event.kind === 'recording_began' && event.schedule.isPaused);
}
