import {
  FEWEST_OPTIONS,
  type Question,
  type Questionnaire,
  type Subscale,
} from '../contracts/questions';
import type { Problem } from '../text/problems';
import { conditionProblem } from './conditionProblem';
import { possibleRawScores, possibleSums } from './possibleScores';
import { scaleProblem } from './scaleProblem';

interface QuestionnaireProblem {
  problem: Problem;
  questionId?: string;
  scaleId?: string;
  /** Present, though it may be empty, on every problem of a conversion table's rows. */
  sums?: number[];
}

export function questionnaireProblems(questionnaire: Questionnaire): QuestionnaireProblem[] {
  const { questions, conversion, scales = [] } = questionnaire;
  if (questions.length === 0) return [{ problem: 'noQuestions' }];
  const inQuestions = questions.flatMap((question) => {
    const problem = questionProblem(question) ?? conditionProblem(questions, question);
    return problem ? [{ problem, questionId: question.id }] : [];
  });
  const inTotal =
    conversion.length > 0 ? conversionProblems(conversion, possibleSums(questions)) : [];
  const inScales = scales.flatMap((scale) =>
    scaleProblems(questionnaire, scale).map((problem) => ({ ...problem, scaleId: scale.id }))
  );
  return [...inQuestions, ...inTotal, ...inScales];
}

function scaleProblems(questionnaire: Questionnaire, scale: Subscale): QuestionnaireProblem[] {
  const problem = scaleProblem(questionnaire, scale);
  if (problem) return [{ problem }];
  if (!scale.conversion?.length) return [];
  return conversionProblems(scale.conversion, possibleRawScores(questionnaire, scale));
}

function questionProblem(question: Question): Problem | null {
  switch (question.type) {
    case 'single':
    case 'multi':
      return question.options.length < FEWEST_OPTIONS ? 'tooFewOptions' : null;
    case 'number':
      return (question.min ?? -Infinity) > (question.max ?? Infinity) ? 'rangeBackwards' : null;
    case 'scale':
    case 'text':
      return null;
  }
}

/** A sum with no row in the table would have no score, so no rule about the score could alert on it. */
function conversionProblems(
  conversion: Questionnaire['conversion'],
  possible: number[] | null
): QuestionnaireProblem[] {
  if (possible === null) return [{ problem: 'conversionOpenEnded', sums: [] }];
  if (possible.length === 0) return [{ problem: 'conversionWithoutScore', sums: [] }];

  const listed = conversion.map((row) => row.raw);
  const repeated = new Set(listed.filter((sum, position) => listed.indexOf(sum) < position));
  if (repeated.size > 0) return [{ problem: 'conversionRepeatsSums', sums: [...repeated] }];

  const missing = possible.filter((sum) => !listed.includes(sum));
  return missing.length > 0 ? [{ problem: 'conversionLacksSums', sums: missing }] : [];
}
