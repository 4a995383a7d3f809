import type {
  Answers,
  Question,
  Questionnaire,
  ScaleScores,
  Subscale,
} from '../contracts/questions';
import { answerProblem, answerValue, countsTowardsTotal } from './answers';
import { standingsOf } from './conditions';
import { roundTo } from './numbers';

/** Between an assessment's title and the name of one of its scales. */
export const SCALE_SEPARATOR = ': ';

/** Unrounded, 0.1 × 3 would count as more than a threshold of 0.3. */
export const SCORE_DECIMALS = 6;
export const SCALE_DECIMALS = 2;

/** Too few answers, a fault in one, or no row in the conversion table. */
export type NoScore = 'blank' | 'faulty' | 'unlisted';

/** What a question or a scale gives the scales that it is a member of. One that was not asked has none. */
type Member = number | NoScore;

type Scored = Pick<Questionnaire, 'questions' | 'scales'>;

/**
 * The total. Null where nothing counts towards it, an answer that counts has a fault, or the
 * conversion table has no row for the sum.
 */
export function scoreOf({ questions, conversion }: Questionnaire, answers: Answers): number | null {
  if (!questions.some(countsTowardsTotal)) return null;

  const members = membersOf({ questions }, answers);
  let sum = 0;
  for (const question of questions.filter(countsTowardsTotal)) {
    const member = members.get(question.id);
    if (member === 'faulty') return null;
    if (typeof member === 'number') sum += question.weight * member;
  }
  return conversion.length === 0 ? roundTo(sum, SCORE_DECIMALS) : converted(sum, conversion);
}

export function scaleScoresOf(questionnaire: Questionnaire, answers: Answers): ScaleScores {
  const members = membersOf(questionnaire, answers);
  const scores: ScaleScores = {};
  for (const { id } of questionnaire.scales ?? []) {
    const score = members.get(id);
    if (typeof score === 'number') scores[id] = roundTo(score, SCALE_DECIMALS);
  }
  return scores;
}

/** Of a total or a scale that has no score. */
export function whyNoScore(questionnaire: Scored, answers: Answers, scaleId?: string): NoScore {
  const members = membersOf(questionnaire, answers);
  if (scaleId) {
    const member = members.get(scaleId);
    return typeof member === 'string' ? member : 'blank';
  }
  const counted = questionnaire.questions.filter(countsTowardsTotal);
  return counted.some(({ id }) => members.get(id) === 'faulty') ? 'faulty' : 'unlisted';
}

/** Whether a missing or faulty answer has left the response with no score at all. */
export function isSpoiltByFaults(questionnaire: Questionnaire, answers: Answers): boolean {
  const scaleScores = Object.values(scaleScoresOf(questionnaire, answers));
  if (scoreOf(questionnaire, answers) !== null || scaleScores.length > 0) return false;
  return [...membersOf(questionnaire, answers).values()].includes('faulty');
}

/** Names the total by its questionnaire, and a scale by both: "Knee survey: Pain". */
export function scoreTitleOf(
  { title, scales }: Pick<Questionnaire, 'title' | 'scales'>,
  scaleId?: string
): string {
  const scale = scales?.find(({ id }) => id === scaleId);
  return scale ? title + SCALE_SEPARATOR + scale.name : title;
}

/** By question or scale id. A scale that is a member of another gives it its unrounded score. */
function membersOf({ questions, scales = [] }: Scored, answers: Answers): Map<string, Member> {
  const standings = standingsOf(questions, answers);
  const members = new Map<string, Member>();
  for (const question of questions) {
    const standing = standings.get(question.id);
    if (standing === 'asked') members.set(question.id, memberOf(question, answers));
    // Leaving it out would give the score of a patient who has no such symptom.
    if (standing === 'inDoubt') members.set(question.id, 'faulty');
  }
  for (const scale of scales) {
    const own = scale.memberIds.flatMap((id) => members.get(id) ?? []);
    members.set(scale.id, scaleScore(scale, own));
  }
  return members;
}

function memberOf(question: Question, answers: Answers): Member {
  const answer = answers[question.id];
  return answerProblem(question, answer) ? 'faulty' : (answerValue(question, answer) ?? 'blank');
}

function scaleScore(scale: Subscale, members: Member[]): Member {
  if (members.includes('faulty')) return 'faulty';
  const values = members.filter((member) => typeof member === 'number');
  if (values.length === 0 || values.length < (scale.fewestAnswered ?? members.length)) {
    return 'blank';
  }

  const sum = values.reduce((total, value) => total + value, 0);
  const raw = scale.method === 'sum' ? sum : sum / values.length;
  if (scale.conversion?.length) return converted(raw, scale.conversion) ?? 'unlisted';
  const { times, plus } = scale.transform ?? { times: 1, plus: 0 };
  return times * raw + plus;
}

function converted(raw: number, conversion: Questionnaire['conversion']): number | null {
  const rounded = roundTo(raw, SCORE_DECIMALS);
  return conversion.find((row) => row.raw === rounded)?.score ?? null;
}
