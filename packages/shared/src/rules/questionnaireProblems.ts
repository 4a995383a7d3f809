import { FEWEST_OPTIONS, type Question, type Questionnaire } from '../contracts/questions';
import type { Problem } from '../text/problems';
import { possibleSums } from './possibleScores';

interface QuestionnaireProblem {
  problem: Problem;
  questionId?: string;
  /** Present, though it may be empty, on every problem of the conversion table. */
  sums?: number[];
}

export function questionnaireProblems(questionnaire: Questionnaire): QuestionnaireProblem[] {
  if (questionnaire.questions.length === 0) return [{ problem: 'noQuestions' }];
  const inQuestions = questionnaire.questions.flatMap((question) => {
    const problem = questionProblem(question);
    return problem ? [{ problem, questionId: question.id }] : [];
  });
  return [...inQuestions, ...conversionProblems(questionnaire)];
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
function conversionProblems({ questions, conversion }: Questionnaire): QuestionnaireProblem[] {
  if (conversion.length === 0) return [];
  const possible = possibleSums(questions);
  if (possible === null) return [{ problem: 'conversionOpenEnded', sums: [] }];
  if (possible.length === 0) return [{ problem: 'conversionWithoutScore', sums: [] }];

  const listed = conversion.map((row) => row.raw);
  const repeated = new Set(listed.filter((sum, position) => listed.indexOf(sum) < position));
  if (repeated.size > 0) return [{ problem: 'conversionRepeatsSums', sums: [...repeated] }];

  const missing = possible.filter((sum) => !listed.includes(sum));
  return missing.length > 0 ? [{ problem: 'conversionLacksSums', sums: missing }] : [];
}
