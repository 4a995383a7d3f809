import type { KeyMeasure, KeyQuestion, QuestionLink, ScoreLink } from '../contracts/keyMeasures';
import type { PathwayDefinition } from '../contracts/pathways';
import type { Problem } from '../text/problems';
import { hasTotal } from './answers';
import { isOnScale, keyScaleOf, linkedQuestions } from './keyQuestions';
import { watchedBy } from './pathwayParts';

export function keyMeasureProblem(
  definition: PathwayDefinition,
  measure: KeyMeasure
): Problem | null {
  const others = (definition.keyMeasures ?? []).filter(({ id }) => id !== measure.id);
  const own = chartedBy(measure);
  if (others.flatMap(chartedBy).some((each) => own.includes(each))) return 'keyMeasureRepeated';
  if (measure.kind === 'reading') return null;
  if (measure.kind === 'question') return questionsProblem(definition, measure);

  const { assessment, scale } = watchedBy(definition, measure);
  if (!assessment) return 'keyScoreRemoved';
  const isScored = measure.scaleId ? scale !== undefined : hasTotal(assessment);
  return isScored ? null : 'keyScoreRemoved';
}

export function keyOfScore({ assessmentId, scaleId }: ScoreLink): string {
  return `${assessmentId} ${scaleId ?? 'total'}`;
}

export function keyOfQuestion({ assessmentId, questionId }: QuestionLink): string {
  return `${assessmentId} ${questionId}`;
}

/** A key for each reading, score or question that the measure charts. */
function chartedBy(measure: KeyMeasure): string[] {
  switch (measure.kind) {
    case 'reading':
      return [measure.type];
    case 'score':
      return [keyOfScore(measure)];
    case 'question':
      return measure.questions.map(keyOfQuestion);
  }
}

function questionsProblem(
  { assessments }: PathwayDefinition,
  measure: KeyQuestion
): Problem | null {
  const { questions: links } = measure;
  if (links.length === 0) return 'keyQuestionEmpty';
  if (new Set(links.map(({ assessmentId }) => assessmentId)).size < links.length) {
    return 'keyQuestionTwiceInOne';
  }
  const linked = linkedQuestions(assessments, measure);
  if (linked.length < links.length) return 'keyQuestionRemoved';
  const scale = keyScaleOf(assessments, measure);
  const isOneScale = scale && linked.every(({ question }) => isOnScale(question, scale));
  return isOneScale ? null : 'keyQuestionScalesDiffer';
}
