import { severitySchema } from '@mendalong/shared/contracts/alertRules';
import { dischargeReasonSchema } from '@mendalong/shared/contracts/endings';
import type {
  Average,
  QuestionnaireResult,
  Results,
  ResultsQuery,
  ScoreResult,
  Share,
} from '@mendalong/shared/contracts/results';
import { roundTo } from '@mendalong/shared/rules/numbers';
import { itemOf } from '@mendalong/shared/rules/versions';
import type { CsvCell } from '@mendalong/shared/text/csv';
import { dischargeReasonNames } from '@mendalong/shared/text/dischargeWords';
import type { Language } from '@mendalong/shared/text/language';
import { fileWords, labelOf, type FileWords } from './files.words';

type Row = CsvCell[];

/** The figures' file, headings first. */
export function figureRows(
  results: Results,
  { from, to }: ResultsQuery,
  language: Language
): Row[] {
  const words = fileWords[language];
  return [
    words.figureHeadings,
    fact(words.pathway, words.name, results.pathwayName),
    fact(words.pathway, words.from, from ? { date: from } : null),
    fact(words.pathway, words.to, to ? { date: to } : null),
    fact(words.pathway, words.workedOutOn, { date: results.today }),
    fact(words.patients, words.enrolled, results.joined.of),
    share(words.patients, words.joined, results.joined),
    average(words.patients, words.meanAdherence, results.adherencePct),
    share(words.patients, words.understood, results.understood),
    share(words.patients, words.readmitted, results.readmitted),
    share(words.patients, words.discharged, results.discharged),
    ...reasonRows(results, language),
    ...results.questionnaires.flatMap((questionnaire) => [
      ...completionRows(questionnaire, words),
      ...questionnaire.scores.flatMap((score) => changeRows(questionnaire, score, words)),
    ]),
    ...alertRows(results, words),
  ];
}

function reasonRows({ dischargeReasons, discharged }: Results, language: Language): Row[] {
  const words = fileWords[language];
  const of = discharged.count;
  const withReason = Object.values(dischargeReasons).reduce((sum, count) => sum + count, 0);
  return [
    ...dischargeReasonSchema.options.map((reason) =>
      share(words.reason, dischargeReasonNames[language][reason], {
        count: dischargeReasons[reason],
        of,
      })
    ),
    share(words.reason, words.noReason, { count: of - withReason, of }),
  ];
}

function completionRows({ title, timePoints }: QuestionnaireResult, words: FileWords): Row[] {
  return timePoints.flatMap(({ name, answered, stillOpen }) => [
    share(labelOf(title, name), words.answered, answered),
    share(labelOf(title, name), words.stillOpen, { count: stillOpen, of: answered.of }),
  ]);
}

function changeRows(
  { title, timePoints }: QuestionnaireResult,
  { name, meaningfulChange, changes }: ScoreResult,
  words: FileWords
): Row[] {
  return changes.flatMap(
    ({ fromPointId, toPointId, meanBefore, meanAfter, meanChange, reached }) => {
      const from = itemOf(timePoints, fromPointId).name;
      const to = itemOf(timePoints, toPointId).name;
      const topic = labelOf(title, name, words.between(from, to));
      const means = [
        average(topic, words.meanAt(from), { value: meanBefore, of: meanChange.of }),
        average(topic, words.meanAt(to), { value: meanAfter, of: meanChange.of }),
        average(topic, words.meanChange, meanChange),
      ];
      if (meaningfulChange === null || reached === null) return means;
      return [...means, share(topic, words.reached(meaningfulChange), reached)];
    }
  );
}

function alertRows({ alerts }: Results, words: FileWords): Row[] {
  return severitySchema.options.flatMap((severity) => {
    const topic = words.alerts[severity];
    const { patients, acknowledged, medianMinutes, longestMinutes } = alerts[severity];
    return [
      share(topic, words.alertedPatients, patients),
      share(topic, words.acknowledged, acknowledged),
      average(topic, words.medianWait, medianMinutes),
      average(topic, words.longestWait, { value: longestMinutes, of: medianMinutes.of }),
    ];
  });
}

function fact(topic: string, figure: string, value: CsvCell): Row {
  return [topic, figure, value, null, null];
}

function average(topic: string, figure: string, { value, of }: Average): Row {
  return [topic, figure, value, of, null];
}

function share(topic: string, figure: string, { count, of }: Share): Row {
  return [topic, figure, count, of, of === 0 ? null : roundTo((100 * count) / of, 1)];
}
