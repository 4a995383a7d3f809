import type { AlertRule } from '../contracts/alertRules';
import type { KeyMeasure, KeyQuestion } from '../contracts/keyMeasures';
import type { PathwayDefinition } from '../contracts/pathways';
import type { Limit } from '../contracts/progress';
import { linkedQuestions, type LinkedQuestion } from './keyQuestions';
import { isForPatient } from './patientOptions';
import { readingAt } from './readingBreaches';
import { needsRun } from './runs';
import { isOfSameScore } from './scoreSeries';
import { stageOn, type Schedule } from './stages';

const MIRRORED = { gt: 'lt', gte: 'lte', lt: 'gt', lte: 'gte', eq: 'eq' } as const;

interface PatientToday {
  schedule: Schedule;
  today: string;
}

/**
 * The single values that break these rules, on readings and key measures. A rise, or a rule that
 * waits for several in a row, has no such value.
 */
export function limitsOf(
  rules: AlertRule[],
  pathway: PathwayDefinition,
  patient: PatientToday
): Limit[] {
  const singles = rules.filter((rule) => !needsRun(rule));
  const onMeasures = (pathway.keyMeasures ?? []).flatMap((measure) =>
    rulesOn(measure, singles, pathway, patient).map(({ operator, threshold }): Limit => ({
      on: { kind: 'measure', measureId: measure.id },
      operator,
      threshold,
    }))
  );
  const limits = [...singles.flatMap(readingLimit), ...onMeasures];
  return [...new Map(limits.map((limit) => [JSON.stringify(limit), limit])).values()];
}

/** Empty unless the rule watches a reading, or its distance from a target. */
export function readingLimit({ watch, operator, threshold, target }: AlertRule): Limit[] {
  if (watch.kind !== 'reading' && watch.kind !== 'target') return [];
  const on = { kind: 'reading', field: watch.field } as const;
  if (watch.kind === 'reading') return [{ on, operator, threshold }];
  if (target === undefined) return [];
  return [
    {
      on,
      operator: watch.direction === 'down' ? MIRRORED[operator] : operator,
      threshold: readingAt(threshold, watch, target),
    },
  ];
}

function rulesOn(
  measure: KeyMeasure,
  rules: AlertRule[],
  pathway: PathwayDefinition,
  patient: PatientToday
): AlertRule[] {
  if (measure.kind === 'reading') return [];
  if (measure.kind === 'score') {
    return rules.filter(({ watch }) => watch.kind === 'score' && isOfSameScore(watch, measure));
  }
  const current = askedNow(measure, pathway, patient);
  return rules.filter(
    ({ watch }) =>
      watch.kind === 'answer' &&
      current.some(
        ({ assessment, question }) =>
          assessment.id === watch.assessmentId && question.id === watch.questionId
      )
  );
}

/** Each stage may have its own limit, so only the latest stage to ask counts, or else the first. */
function askedNow(
  measure: KeyQuestion,
  { stages, assessments }: PathwayDefinition,
  { schedule, today }: PatientToday
): LinkedQuestion[] {
  const linked = linkedQuestions(assessments, measure).filter(({ assessment }) =>
    isForPatient(assessment, schedule)
  );
  const asking = stages.filter(({ id }) =>
    linked.some(({ assessment }) => assessment.stageId === id)
  );
  const { startDayOffset } = stageOn(stages, schedule, today);
  const stage = asking.filter((each) => each.startDayOffset <= startDayOffset).at(-1) ?? asking[0];
  return linked.filter(({ assessment }) => assessment.stageId === stage?.id);
}
