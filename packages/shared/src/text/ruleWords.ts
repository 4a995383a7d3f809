import type { AlertRule, Watch } from '../contracts/alertRules';
import { mainFieldOf } from '../readings/catalogue';
import { readingWords } from '../readings/readingWords';
import { ADHERENCE_WINDOW_DAYS } from '../rules/adherence';
import type { Comparison } from '../rules/breaches';
import { labelIn } from '../rules/choices';
import type { Language, Translated } from './language';
import type { Reader } from './reader';

const en = {
  operator: { gt: 'above', gte: 'at least', lt: 'below', lte: 'at most', eq: 'exactly' },
  riseBy: { gt: 'more than', gte: 'at least', lt: 'less than', lte: 'at most', eq: 'exactly' },
  is: (topic: string, comparison: string): string => `${topic} is ${comparison}`,
  score: (assessment: string): string => `The score for “${assessment}”`,
  answer: (question: string): string => `The answer to “${question}”`,
  points: (question: string): string => `The sum of the points for “${question}”`,
  anyOf: (choices: string[]): string => choices.map((choice) => `“${choice}”`).join(' or '),
  removedChoice: 'a choice that has been removed',
  adherence: `Adherence, ${ADHERENCE_WINDOW_DAYS} days`,
  adherenceIs: (comparison: string): string => `Adherence is ${comparison}`,
  rise: (field: string, days: string): string => `${field}: rise within ${days}`,
  rises: (field: string, by: string, days: string): string =>
    `${field} rises by ${by} within ${days}`,
  fall: (field: string, days: string): string => `${field}: fall within ${days}`,
  falls: (field: string, by: string, days: string): string =>
    `${field} falls by ${by} within ${days}`,
  isFromTarget: {
    up: (field: string, by: string, target: string): string =>
      `${field} is ${by} above “${target}”`,
    down: (field: string, by: string, target: string): string =>
      `${field} is ${by} below “${target}”`,
  },
  fromTarget: {
    up: (field: string): string => `${field}: distance above the target`,
    down: (field: string): string => `${field}: distance below the target`,
  },
  notDone: (task: string): string => `“${task}” skipped or missed`,
  unanswered: (assessment: string): string => `“${assessment}” unanswered`,
  inARow: (count: number): string => (count === 1 ? 'once' : `${count} times in a row`),
  nothingLogged: (type: string): string => `${type}: nothing logged`,
  lasting: (topic: string, days: string): string => `${topic} for ${days}`,
  outOfRange: (type: string): string => `${type}: a reading outside the limits was reported`,
  days: (count: number): string => (count === 1 ? '1 day' : `${count} days`),
};

const es: typeof en = {
  operator: {
    gt: 'mayor que',
    gte: 'al menos',
    lt: 'menor que',
    lte: 'como máximo',
    eq: 'exactamente',
  },
  riseBy: { gt: 'más de', gte: 'al menos', lt: 'menos de', lte: 'como máximo', eq: 'exactamente' },
  is: (topic, comparison) => `${topic} es ${comparison}`,
  score: (assessment) => `La puntuación de «${assessment}»`,
  answer: (question) => `La respuesta a «${question}»`,
  points: (question) => `La suma de los puntos de «${question}»`,
  anyOf: (choices) => choices.map((choice) => `«${choice}»`).join(' o '),
  removedChoice: 'una opción que se ha quitado',
  adherence: `Adherencia, ${ADHERENCE_WINDOW_DAYS} días`,
  adherenceIs: (comparison) => `La adherencia es ${comparison}`,
  rise: (field, days) => `${field}: subida en ${days}`,
  rises: (field, by, days) => `${field} sube ${by} en ${days}`,
  fall: (field, days) => `${field}: bajada en ${days}`,
  falls: (field, by, days) => `${field} baja ${by} en ${days}`,
  isFromTarget: {
    up: (field, by, target) => `${field} está ${by} por encima de «${target}»`,
    down: (field, by, target) => `${field} está ${by} por debajo de «${target}»`,
  },
  fromTarget: {
    up: (field) => `${field}: distancia por encima del objetivo`,
    down: (field) => `${field}: distancia por debajo del objetivo`,
  },
  notDone: (task) => `«${task}» omitida o sin hacer`,
  unanswered: (assessment) => `«${assessment}» sin responder`,
  inARow: (count) => (count === 1 ? 'una vez' : `${count} veces seguidas`),
  nothingLogged: (type) => `${type}: sin registros`,
  lasting: (topic, days) => `${topic} durante ${days}`,
  outOfRange: (type) => `${type}: se avisó de una medición fuera de los límites`,
  days: (count) => (count === 1 ? '1 día' : `${count} días`),
};

export const ruleWords: Translated<typeof en> = { en, es };

interface NamedRule {
  rule: AlertRule;
  /** The question, assessment, task or target that the rule watches, if it watches one. */
  subject: string | null;
  /** Only a question with choices has these. They are empty where the rule adds up their points. */
  choices?: string[];
}

/** For example: "Heart rate is above 130 bpm". */
export function describeRule(named: NamedRule, reader: Reader): string {
  const { inARow = 1 } = named.rule;
  const condition = describeCondition(named, reader);
  return inARow > 1 ? `${condition}, ${ruleWords[reader.language].inARow(inARow)}` : condition;
}

function describeCondition({ rule, subject, choices }: NamedRule, reader: Reader): string {
  const words = ruleWords[reader.language];
  const { field } = readingWords[reader.language];
  const { watch } = rule;
  const topic = describeTopic({ rule, subject }, reader);

  const comparison = describeComparison(rule, reader);

  switch (watch.kind) {
    case 'answer':
      if (choices?.length) return words.is(words.answer(topic), anyOf(choices, reader.language));
      if (rule.optionIds) return words.is(words.answer(topic), words.removedChoice);
      return words.is(choices ? words.points(topic) : words.answer(topic), comparison);
    case 'score':
    case 'reading':
      return words.is(topic, comparison);
    case 'target':
      return words.isFromTarget[watch.direction](field[watch.field], comparison, subject ?? '');
    case 'adherence':
      return words.adherenceIs(comparison);
    case 'rise': {
      const changes = watch.direction === 'down' ? words.falls : words.rises;
      return changes(field[watch.field], describeExtent(rule, reader), words.days(watch.days));
    }
    case 'task':
      return `${topic} ${comparison}`;
    case 'unanswered':
    case 'no_reading':
      return words.lasting(topic, comparison);
    case 'out_of_range':
      return words.outOfRange(topic);
  }
}

/** What the rule watches, without its threshold. */
export function describeTopic({ rule: { watch }, subject }: NamedRule, reader: Reader): string {
  const words = ruleWords[reader.language];
  const { field, type } = readingWords[reader.language];

  switch (watch.kind) {
    case 'answer':
      return subject ?? '';
    case 'score':
      return words.score(subject ?? '');
    case 'adherence':
      return words.adherence;
    case 'reading':
      return field[watch.field];
    case 'rise': {
      const change = watch.direction === 'down' ? words.fall : words.rise;
      return change(field[watch.field], words.days(watch.days));
    }
    case 'target':
      return words.fromTarget[watch.direction](field[watch.field]);
    case 'task':
      return words.notDone(subject ?? '');
    case 'unanswered':
      return words.unanswered(subject ?? '');
    case 'no_reading':
      return words.nothingLogged(type[watch.type]);
    case 'out_of_range':
      return type[watch.type];
  }
}

/** "above 130 bpm", or "3 days" for a rule on missing readings. */
export function describeComparison(rule: AlertRule, reader: Reader): string {
  const amount = describeAmount(rule.watch, rule.threshold, reader);
  if (rule.watch.kind === 'no_reading') return amount;
  if (['target', 'task', 'unanswered'].includes(rule.watch.kind)) {
    return describeExtent(rule, reader);
  }
  return `${ruleWords[reader.language].operator[rule.operator]} ${amount}`;
}

/** "more than 2 kg", for a difference or a count. */
function describeExtent({ watch, operator, threshold }: AlertRule, reader: Reader): string {
  return `${ruleWords[reader.language].riseBy[operator]} ${describeAmount(watch, threshold, reader)}`;
}

/** A stored threshold or value, in the reader's unit. */
export function describeAmount(watch: Watch, value: number, reader: Reader): string {
  switch (watch.kind) {
    case 'score':
    case 'answer':
      return reader.number(value);
    case 'adherence':
      return reader.percent(value);
    case 'reading':
    case 'rise':
    case 'target':
      return reader.withUnit(watch.field, value, watch.kind);
    case 'task':
      return ruleWords[reader.language].inARow(value);
    case 'unanswered':
    case 'no_reading':
      return ruleWords[reader.language].days(value);
    case 'out_of_range':
      return reader.withUnit(mainFieldOf(watch.type), value);
  }
}

/** For example: "at least 7". */
export function describeNumberComparison(
  { operator, threshold }: Comparison,
  reader: Reader
): string {
  return `${ruleWords[reader.language].operator[operator]} ${reader.number(threshold)}`;
}

/** For example: “Fever” or “Chest pain”. */
export function anyOf(choices: string[], language: Language): string {
  return ruleWords[language].anyOf(choices.map((choice) => labelIn(language, choice)));
}
