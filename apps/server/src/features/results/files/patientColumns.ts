import { severitySchema, type Severity } from '@mendalong/shared/contracts/alertRules';
import type { TimePoint } from '@mendalong/shared/contracts/pathways';
import type { CsvCell } from '@mendalong/shared/text/csv';
import { dischargeReasonNames } from '@mendalong/shared/text/dischargeWords';
import type { Language } from '@mendalong/shared/text/language';
import { rounded } from '../figures';
import { findAt, type Programme, type Score, type TimedQuestionnaire } from '../programme';
import { fileWords, labelOf, type FileWords } from './files.words';
import type { PatientRow } from './patientRows.repository';

interface Column {
  heading: string;
  cellOf: (patient: PatientRow) => CsvCell;
}

export function patientColumns({ questionnaires }: Programme, language: Language): Column[] {
  const words = fileWords[language];
  const reasons = dischargeReasonNames[language];
  return [
    { heading: words.name, cellOf: (patient) => patient.name },
    {
      heading: words.recordNumber,
      cellOf: ({ recordNumber }) => recordNumber && { code: recordNumber },
    },
    { heading: words.dateOfBirth, cellOf: (patient) => dateCell(patient.dateOfBirth) },
    { heading: words.startDate, cellOf: (patient) => dateCell(patient.startDate) },
    { heading: words.joined, cellOf: (patient) => yesOrNo(patient.hasJoined, words) },
    { heading: words.adherence, cellOf: (patient) => patient.adherencePct },
    { heading: words.released, cellOf: (patient) => patient.released },
    { heading: words.understood, cellOf: (patient) => patient.understood },
    { heading: words.readmitted, cellOf: (patient) => yesOrNo(patient.isReadmitted, words) },
    { heading: words.dischargedOn, cellOf: (patient) => dateCell(patient.dischargedOn) },
    {
      heading: words.reason,
      cellOf: ({ dischargeReason }) => dischargeReason && reasons[dischargeReason],
    },
    ...questionnaires.flatMap((questionnaire) =>
      questionnaire.timePoints.flatMap((point) => [
        ...turnColumns(questionnaire, point, words),
        ...questionnaire.scores.flatMap((score) =>
          scoreColumns(questionnaire, point, score, words)
        ),
      ])
    ),
    ...severitySchema.options.flatMap((severity) => alertColumns(severity, words)),
  ];
}

function turnColumns(
  { assessmentId, title }: TimedQuestionnaire,
  point: TimePoint,
  words: FileWords
): Column[] {
  const turnOf = ({ turns }: PatientRow): PatientRow['turns'][number] | undefined =>
    findAt(turns, assessmentId, point.id);
  return [
    {
      heading: labelOf(title, point.name, words.asked),
      cellOf: (patient) => yesOrNo(turnOf(patient) !== undefined, words),
    },
    {
      heading: labelOf(title, point.name, words.answeredOn),
      cellOf: (patient) => dateCell(turnOf(patient)?.answeredOn),
    },
    {
      heading: labelOf(title, point.name, words.stillOpen),
      cellOf: (patient) => yesOrNo(turnOf(patient)?.isOpen, words),
    },
  ];
}

function scoreColumns(
  { title }: TimedQuestionnaire,
  point: TimePoint,
  score: Score,
  words: FileWords
): Column[] {
  const heading = labelOf(title, score.name, point.name);
  const resultOf = ({ scores }: PatientRow): PatientRow['scores'][number] | undefined =>
    findAt(scores, score.assessmentId, point.id, score.scaleId);

  const columns: Column[] = [{ heading, cellOf: (patient) => resultOf(patient)?.score ?? null }];
  if (point.id === score.firstPointId) return columns;
  columns.push({
    heading: labelOf(heading, words.change),
    cellOf: (patient) => resultOf(patient)?.change ?? null,
  });
  if (score.meaningfulChange === null) return columns;
  columns.push({
    heading: labelOf(heading, words.reached(score.meaningfulChange)),
    cellOf: (patient) => yesOrNo(resultOf(patient)?.hasReached, words),
  });
  return columns;
}

function alertColumns(severity: Severity, words: FileWords): Column[] {
  const heading = words.alerts[severity];
  const countsOf = ({ alerts }: PatientRow): PatientRow['alerts'][number] | undefined =>
    alerts.find((each) => each.severity === severity);
  return [
    { heading, cellOf: (patient) => countsOf(patient)?.alerts ?? 0 },
    {
      heading: labelOf(heading, words.acknowledged),
      cellOf: (patient) => countsOf(patient)?.acknowledged ?? 0,
    },
    {
      heading: labelOf(heading, words.longestWait),
      cellOf: (patient) => rounded(countsOf(patient)?.longestMinutes),
    },
  ];
}

function dateCell(date: string | null = null): CsvCell {
  return date === null ? null : { date };
}

/** Empty where the question does not arise. */
function yesOrNo(isSo: boolean | null | undefined, words: FileWords): CsvCell {
  if (typeof isSo !== 'boolean') return null;
  return isSo ? words.yes : words.no;
}
