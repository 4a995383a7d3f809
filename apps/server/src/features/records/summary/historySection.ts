import type { EpisodeEntry } from '@mendalong/shared/contracts/episodeHistory';
import type { ListedChange } from '@mendalong/shared/contracts/listedChanges';
import { changeNamedBy } from '@mendalong/shared/rules/toldChanges';
import { describeEntry } from '@mendalong/shared/text/episodeWords';
import { describeChange, describeConfirmations } from '@mendalong/shared/text/ownChangeWords';
import type { Episode } from '../episodes.repository';
import type { Paper } from '../paper/paper';
import { body, caption, type Paragraph } from '../paper/styles';
import { drawTable } from '../paper/table';
import { NO_VALUE, type Wording } from './wording';

export async function writeHistory(
  paper: Paper,
  wording: Wording,
  { history, changes }: Episode
): Promise<void> {
  const { history: words, none } = wording.words;
  await drawTable(paper, {
    title: words.title,
    whenEmpty: none,
    columns: [
      { label: words.date, share: 17 },
      { label: words.event, share: 58 },
      { label: words.by, share: 25 },
    ],
    rows: history.map((entry) => [
      [body(wording.date(entry.date))],
      whatHappened(entry, changes, wording),
      [body(entry.actorName ?? NO_VALUE)],
    ]),
  });
}

function whatHappened(entry: EpisodeEntry, changes: ListedChange[], wording: Wording): Paragraph[] {
  const change = changeNamedBy(entry.event, changes);
  if (!change) return [body(describeEntry(entry, wording))];
  return [
    body(describeChange(change, wording)),
    ...describeConfirmations(change, wording).map(caption),
  ];
}
