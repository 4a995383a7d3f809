import type { Watch } from '@mendalong/shared/contracts/alertRules';
import type { KeyMeasure } from '@mendalong/shared/contracts/keyMeasures';
import type { Progress, ScoreLine } from '@mendalong/shared/contracts/progress';
import { typeWatched } from '@mendalong/shared/readings/readingsInUse';
import { isOfSameScore } from '@mendalong/shared/rules/scoreSeries';
import { COMPLETION_KEY, hasValues, type Measure } from './measure';

/** With no key measures, this many readings lead, and as many scores. */
const MOST_LEADING_OF_A_KIND = 2;

export function keyOfLine({ scoringId, assessmentId }: ScoreLine): string {
  return scoringId ?? assessmentId;
}

/** Null for a score that has never been answered. */
export function keyOfKeyMeasure(keyMeasure: KeyMeasure, progress: Progress): string | null {
  if (keyMeasure.kind === 'score') return keyOfScore(keyMeasure, progress);
  return keyMeasure.kind === 'reading' ? keyMeasure.type : keyMeasure.id;
}

/** Null where the rule watches something that has no chart. */
export function keyOfWatch(watch: Watch, progress: Progress): string | null {
  if (watch.kind === 'adherence') return COMPLETION_KEY;
  if (watch.kind === 'score') return keyOfScore(watch, progress);
  if (watch.kind !== 'answer') return typeWatched(watch);
  const asked = progress.keyMeasures.find(
    (each) =>
      each.kind === 'question' &&
      each.questions.some(
        ({ assessmentId, questionId }) =>
          assessmentId === watch.assessmentId && questionId === watch.questionId
      )
  );
  return asked?.id ?? null;
}

/** The key measures that have a value. Until one has, the first readings in use and scores lead. */
export function leadingOf(measures: Measure[], progress: Progress): Measure[] {
  const charted = measures.filter(hasValues);
  const named = (keys: (string | null)[]): Measure[] =>
    [...new Set(keys)].flatMap((key) => charted.find((measure) => measure.key === key) ?? []);

  const marked = named(progress.keyMeasures.map((each) => keyOfKeyMeasure(each, progress)));
  if (marked.length > 0) return marked;
  const inUse = [
    ...named(progress.typesInUse).slice(0, MOST_LEADING_OF_A_KIND),
    ...named(progress.scores.map(keyOfLine)).slice(0, MOST_LEADING_OF_A_KIND),
  ];
  return inUse.length > 0 ? inUse : charted.slice(0, 1);
}

function keyOfScore(
  score: Pick<ScoreLine, 'assessmentId' | 'scaleId'>,
  { scores }: Progress
): string | null {
  const line = scores.find((each) => isOfSameScore(each, score));
  return line ? keyOfLine(line) : null;
}
