import type { KeyMeasure } from '../contracts/keyMeasures';
import type { PathwayDefinition } from '../contracts/pathways';
import type { Progress } from '../contracts/progress';
import { READING_FIELDS, typeOfField } from '../readings/catalogue';
import { linkedQuestions } from './keyQuestions';
import { isForPatient } from './patientOptions';
import { templatesFor } from './patientTemplates';
import { isOfSameScore } from './scoreSeries';
import type { Schedule } from './stages';

type Recorded = Pick<Progress, 'readings' | 'scores' | 'answers'>;

/** Leaves out a measure that only other patients are asked for, unless this one has a value of it. */
export function keyMeasuresFor(
  pathway: PathwayDefinition,
  schedule: Schedule,
  recorded: Recorded
): KeyMeasure[] {
  return (pathway.keyMeasures ?? []).filter(
    (measure) => hasValue(measure, recorded) || isAsked(measure, pathway, schedule)
  );
}

function hasValue(measure: KeyMeasure, { readings, scores, answers }: Recorded): boolean {
  switch (measure.kind) {
    case 'reading':
      return READING_FIELDS.some(
        ({ field }) => typeOfField(field) === measure.type && field in readings
      );
    case 'score':
      return scores.some((line) => isOfSameScore(line, measure));
    case 'question':
      return answers.some(({ measureId, points }) => measureId === measure.id && points.length > 0);
  }
}

function isAsked(measure: KeyMeasure, pathway: PathwayDefinition, schedule: Schedule): boolean {
  switch (measure.kind) {
    case 'reading': {
      const asksForIt = ({ reading }: { reading?: string }): boolean => reading === measure.type;
      // A reading that no task asks for, such as steps from the phone, is for everyone.
      return (
        !pathway.taskTemplates.some(asksForIt) || templatesFor(pathway, schedule).some(asksForIt)
      );
    }
    case 'score':
      return pathway.assessments.some(
        (assessment) => assessment.id === measure.assessmentId && isForPatient(assessment, schedule)
      );
    case 'question':
      return linkedQuestions(pathway.assessments, measure).some(({ assessment }) =>
        isForPatient(assessment, schedule)
      );
  }
}
