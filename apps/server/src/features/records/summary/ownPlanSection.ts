import { describeAnswer } from '@mendalong/shared/text/ownChangeWords';
import type { Episode } from '../episodes.repository';
import type { Paper } from '../paper/paper';
import { body } from '../paper/styles';
import { drawTable } from '../paper/table';
import { NO_VALUE, type Wording } from './wording';

/** The options and targets as they stand. The history says when each was set. */
export async function writeOwnPlan(
  paper: Paper,
  wording: Wording,
  { options, targets }: Episode
): Promise<void> {
  const { ownPlan: words, none } = wording.words;
  if (options.length + targets.length === 0) return;
  await drawTable(paper, {
    title: options.length > 0 ? words.title : words.targets,
    whenEmpty: none,
    columns: [
      { label: words.item, share: 75 },
      { label: words.value, share: 25 },
    ],
    rows: [
      ...options.map(({ label, answer }) => [
        [body(label)],
        [body(describeAnswer(answer, wording.language))],
      ]),
      ...targets.map(({ label, field, value }) => [
        [body(label)],
        [body(value === null ? NO_VALUE : wording.withUnit(field, value))],
      ]),
    ],
  });
}
