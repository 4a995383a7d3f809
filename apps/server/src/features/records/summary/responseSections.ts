import type { Progress, ScoreLine } from '@mendalong/shared/contracts/progress';
import type { AssessmentResponse } from '@mendalong/shared/contracts/responses';
import { askedQuestions } from '@mendalong/shared/rules/conditions';
import { resultsOf, writtenAnswersOf } from '@mendalong/shared/rules/responseResults';
import { timePointScoresOf } from '@mendalong/shared/rules/scoreSeries';
import {
  describeDirection,
  describeFault,
  describeGivenAnswer,
  describeScoreChange,
  describeUncounted,
  responseWords,
} from '@mendalong/shared/text/responseWords';
import type { Paper } from '../paper/paper';
import { body, caption, strong, type Paragraph } from '../paper/styles';
import { drawTable } from '../paper/table';
import { scoreLineTitle } from './chartSections';
import { NO_VALUE, type Wording } from './wording';

// Each of these sections is left out where it would be empty.

export async function writeTimePoints(
  paper: Paper,
  wording: Wording,
  progress: Progress
): Promise<void> {
  const { timePoints: words, none } = wording.words;
  const nameCell = (line: ScoreLine): Paragraph[] => {
    const direction = describeDirection(line.isHigherBetter, wording.language);
    return [
      strong(scoreLineTitle(line, progress, wording)),
      ...(direction ? [caption(direction)] : []),
    ];
  };
  const rows = [...progress.scores, ...progress.earlierScores].flatMap((line) =>
    timePointScoresOf(line).map(({ name, date, score, change }, position) => [
      // A row may be the first on its page, so each names its score.
      position === 0 ? nameCell(line) : [caption(line.title)],
      [body(name)],
      [body(wording.date(date))],
      [body(wording.number(score))],
      [body(change === null ? NO_VALUE : describeScoreChange(change, wording))],
    ])
  );
  if (rows.length === 0) return;

  await drawTable(paper, {
    title: words.title,
    whenEmpty: none,
    footnote: words.explained,
    columns: [
      { label: words.assessment, share: 34 },
      { label: words.timePoint, share: 24 },
      { label: words.answered, share: 17 },
      { label: words.score, share: 13, align: 'right' },
      { label: words.change, share: 12, align: 'right' },
    ],
    rows,
  });
}

/** Responses with a withheld score or a faulty answer, and those that count for no time point. */
export async function writeUncounted(
  paper: Paper,
  wording: Wording,
  responses: AssessmentResponse[]
): Promise<void> {
  const { uncounted: words } = wording.words;
  await writeResponses(paper, wording, words, responses, (response) =>
    remarksOn(response, wording)
  );
}

export async function writeWrittenAnswers(
  paper: Paper,
  wording: Wording,
  responses: AssessmentResponse[]
): Promise<void> {
  await writeResponses(paper, wording, wording.words.writtenAnswers, responses, (response) =>
    writtenAnswersOf(response).flatMap(({ question, words }) => [caption(question), body(words)])
  );
}

async function writeResponses(
  paper: Paper,
  wording: Wording,
  labels: { title: string; column: string },
  responses: AssessmentResponse[],
  cellOf: (response: AssessmentResponse) => Paragraph[]
): Promise<void> {
  const { timePoints: words, none } = wording.words;
  const rows = responses.flatMap((response) => {
    const { title, submittedAt, submittedByName } = response;
    const cell = cellOf(response);
    const author = submittedByName ? [caption(submittedByName)] : [];
    return cell.length === 0
      ? []
      : [[[body(title)], [body(wording.dateTime(submittedAt)), ...author], cell]];
  });
  if (rows.length === 0) return;

  await drawTable(paper, {
    title: labels.title,
    whenEmpty: none,
    columns: [
      { label: words.assessment, share: 22 },
      { label: words.answered, share: 26 },
      { label: labels.column, share: 52 },
    ],
    rows,
  });
}

function remarksOn(response: AssessmentResponse, wording: Wording): Paragraph[] {
  const { questions, answers, placement } = response;
  const words = responseWords[wording.language];
  const uncounted = describeUncounted(placement, wording.language);

  // No chart or table has the scores of a response that counts for no time point.
  const scores = resultsOf(response).flatMap(({ name = words.total, score }) => {
    if (typeof score !== 'number') return body(`${name} · ${words.noScore[score]}`);
    return uncounted ? caption(`${name}: ${wording.number(score)}`) : [];
  });
  const faults = askedQuestions(questions, answers).flatMap((question) => {
    const answer = answers[question.id];
    const fault = describeFault(question, answer, wording.language);
    if (!fault) return [];
    return caption(
      [question.text, describeGivenAnswer(question, answer, wording), fault].join(' · ')
    );
  });
  return [...(uncounted ? [body(uncounted)] : []), ...scores, ...faults];
}
