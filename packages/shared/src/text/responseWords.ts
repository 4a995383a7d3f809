import { idSchema } from '../contracts/fields';
import type { Answer, Question } from '../contracts/questions';
import type { Placement } from '../contracts/responses';
import { answerProblem } from '../rules/answers';
import { chosenLabels, chosenOptions } from '../rules/choices';
import type { Language, Translated } from './language';
import type { Reader } from './reader';

const en = {
  total: 'Total',
  notAnswered: 'Not answered',
  unknownChoice: 'A choice that the question does not offer',
  outOfRange: 'Outside the range that this question allows',
  doesNotFit: 'Does not fit this question',
  higherIsBetter: 'Higher is better',
  lowerIsBetter: 'Lower is better',
  outsideWindow: 'Made outside its window, so it counts for no time point',
  repeated: (name: string): string => `“${name}” was already answered, and the first answer counts`,
  unfinished: (name: string): string => `Not finished, so it does not count for “${name}”`,
  noScore: {
    blank: 'No score: too few of its questions were answered',
    faulty: 'No score: an answer that it needs is missing or has a fault',
    unlisted: 'No score: the conversion table has no row for these answers',
  },
};

/** What staff's screens and the exports say of a response. */
export const responseWords: Translated<typeof en> = {
  en,
  es: {
    total: 'Total',
    notAnswered: 'Sin responder',
    unknownChoice: 'Una opción que la pregunta no ofrece',
    outOfRange: 'Fuera del rango que admite esta pregunta',
    doesNotFit: 'No corresponde a esta pregunta',
    higherIsBetter: 'Más alto es mejor',
    lowerIsBetter: 'Más bajo es mejor',
    outsideWindow: 'Respondido fuera de plazo, así que no cuenta para ningún momento',
    repeated: (name) => `«${name}» ya estaba respondido, y cuenta la primera respuesta`,
    unfinished: (name) => `Sin terminar, así que no cuenta para «${name}»`,
    noScore: {
      blank: 'Sin puntuación: se respondieron muy pocas de sus preguntas',
      faulty: 'Sin puntuación: una respuesta necesaria falta o tiene un error',
      unlisted: 'Sin puntuación: la tabla de conversión no tiene fila para estas respuestas',
    },
  },
};

/** The answer as it came, even if it does not fit its question. */
export function describeGivenAnswer(
  question: Question,
  answer: Answer | undefined,
  { language, number }: Pick<Reader, 'language' | 'number'>
): string {
  if (typeof answer === 'number') {
    if (question.type === 'scale') return `${number(answer)} / 10`;
    return question.type === 'number'
      ? `${number(answer)} ${question.unit}`.trim()
      : number(answer);
  }
  const words = responseWords[language];
  const strays = straysIn(question, answer).map((stray) =>
    idSchema.safeParse(stray).success ? words.unknownChoice : stray
  );
  const parts = [chosenLabels(question, answer, language), ...strays].filter(Boolean);
  return parts.length === 0 ? words.notAnswered : parts.join('; ');
}

/** The parts of an answer that are none of the question's choices: free text, or an unknown id. */
export function straysIn(question: Question, answer: Answer | undefined): string[] {
  const chosenIds = chosenOptions(question, answer).map(({ id }) => id);
  return [answer]
    .flat()
    .filter((part) => typeof part === 'string')
    .filter((part) => part !== '' && !chosenIds.includes(part));
}

/** Null for an answer that is sound, or was not given. */
export function describeFault(
  question: Question,
  answer: Answer | undefined,
  language: Language
): string | null {
  const problem = answerProblem(question, answer);
  if (problem === null || problem === 'answerRequired') return null;
  return responseWords[language][problem === 'answerOutOfRange' ? 'outOfRange' : 'doesNotFit'];
}

/** Why a response counts for no time point. Null if it counts for one, or its assessment has none. */
export function describeUncounted(
  placement: Placement | undefined,
  language: Language
): string | null {
  if (!placement) return null;
  const words = responseWords[language];
  if (!placement.timePoint) return words.outsideWindow;
  if (placement.isUnfinished) return words.unfinished(placement.timePoint.name);
  return placement.isRepeat ? words.repeated(placement.timePoint.name) : null;
}

export function describeDirection(
  isHigherBetter: boolean | undefined,
  language: Language
): string | null {
  if (isHigherBetter === undefined) return null;
  return responseWords[language][isHigherBetter ? 'higherIsBetter' : 'lowerIsBetter'];
}

/** +12.5, −3 or 0 */
export function describeScoreChange(change: number, { number }: Pick<Reader, 'number'>): string {
  if (change === 0) return number(0);
  return `${change > 0 ? '+' : '−'}${number(Math.abs(change))}`;
}
