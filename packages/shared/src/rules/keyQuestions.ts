import type { KeyMeasure, KeyQuestion } from '../contracts/keyMeasures';
import type { Assessment } from '../contracts/pathways';
import type { AnswerLine } from '../contracts/progress';
import type { Answers, Question } from '../contracts/questions';
import { answerProblem, answerValue } from './answers';
import { askedAnswers } from './conditions';
import { withValuesAdded } from './points';
import { possibleAnswers } from './possibleScores';
import { rangeOf } from './valueSets';

export type AnswerScale = Pick<AnswerLine, 'unit' | 'range'>;

export interface LinkedQuestion {
  assessment: Assessment;
  question: Question;
}

/** One response, with the questions as they were when it was given. */
export interface GivenAnswers {
  assessmentId: string;
  questions: Question[];
  answers: Answers;
}

export function isKeyQuestion(measure: KeyMeasure): measure is KeyQuestion {
  return measure.kind === 'question';
}

/** Null for a question that is not answered with a number. */
export function answerScaleOf(question: Question): AnswerScale | null {
  if (question.type !== 'scale' && question.type !== 'number') return null;
  const unit = question.type === 'number' ? question.unit : '';
  const range = rangeOf(possibleAnswers(question));
  return range && Number.isFinite(range.max - range.min) ? { unit, range } : { unit };
}

export function isOnScale(question: Question, { unit, range }: AnswerScale): boolean {
  const own = answerScaleOf(question);
  return (
    own?.unit.toLowerCase() === unit.toLowerCase() &&
    own.range?.min === range?.min &&
    own.range?.max === range?.max
  );
}

/** In the pathway's order. One that has been removed is left out. */
export function linkedQuestions(
  assessments: Assessment[],
  { questions: links }: Pick<KeyQuestion, 'questions'>
): LinkedQuestion[] {
  return assessments.flatMap((assessment) =>
    assessment.questions
      .filter(({ id }) =>
        links.some((link) => link.assessmentId === assessment.id && link.questionId === id)
      )
      .map((question) => ({ assessment, question }))
  );
}

/** That of the first linked question. In a published pathway, the others have the same. */
export function keyScaleOf(
  assessments: Assessment[],
  measure: Pick<KeyQuestion, 'questions'>
): AnswerScale | null {
  const [first] = linkedQuestions(assessments, measure);
  return first ? answerScaleOf(first.question) : null;
}

/**
 * What a response adds to a key question's line. Null where the question was hidden or skipped, the
 * answer has a fault, or it was asked on another scale.
 */
export function keyAnswerIn(
  { assessmentId, questions, answers }: GivenAnswers,
  measure: KeyQuestion,
  scale: AnswerScale
): number | null {
  const link = measure.questions.find((each) => each.assessmentId === assessmentId);
  const question = questions.find(({ id }) => id === link?.questionId);
  if (!question || !isOnScale(question, scale)) return null;
  const answer = askedAnswers(questions, answers)[question.id];
  return answerProblem(question, answer) ? null : answerValue(question, answer);
}

/** The lines, with a response that the server does not have yet laid over them. */
export function withKeyAnswers(
  lines: AnswerLine[],
  measures: KeyMeasure[],
  response: GivenAnswers,
  date: string
): AnswerLine[] {
  return lines.map((line) => {
    const measure = measures.filter(isKeyQuestion).find(({ id }) => id === line.measureId);
    const value = measure ? keyAnswerIn(response, measure, line) : null;
    return value === null ? line : { ...line, points: withValuesAdded(line.points, date, [value]) };
  });
}
