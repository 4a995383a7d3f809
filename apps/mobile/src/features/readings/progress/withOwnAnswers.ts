import type { AnswerLine, Progress } from '@mendalong/shared/contracts/progress';
import type { ResponseRecord } from '@mendalong/shared/contracts/responses';
import { withKeyAnswers } from '@mendalong/shared/rules/keyQuestions';
import { assessmentsOf, dateAnswered, type AskingDay } from './withOwnScores';

/** The server's lines, with the answers that this phone has given since laid over them. */
export function withOwnAnswers(
  stored: Pick<Progress, 'answers' | 'keyMeasures'>,
  days: AskingDay[],
  records: ResponseRecord[]
): AnswerLine[] {
  let lines = stored.answers;
  for (const record of records) {
    const asked = assessmentsOf(days).find(
      ({ assessmentId, versionId }) =>
        assessmentId === record.assessmentId && versionId === record.versionId
    );
    if (!asked) continue;
    const response = { ...record, questions: asked.questions };
    lines = withKeyAnswers(lines, stored.keyMeasures, response, dateAnswered(record, days));
  }
  return lines;
}
