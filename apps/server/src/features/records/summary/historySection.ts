import type { EpisodeEntry } from '@mendalong/shared/contracts/episodeHistory';
import { describeEntry } from '@mendalong/shared/text/episodeWords';
import type { Paper } from '../paper/paper';
import { body } from '../paper/styles';
import { drawTable } from '../paper/table';
import { NO_VALUE, type Wording } from './wording';

export function writeHistory(paper: Paper, wording: Wording, history: EpisodeEntry[]): void {
  const { history: words, none } = wording.words;
  drawTable(paper, {
    title: words.title,
    whenEmpty: none,
    columns: [
      { label: words.date, share: 17 },
      { label: words.event, share: 58 },
      { label: words.by, share: 25 },
    ],
    rows: history.map((entry) => [
      [body(wording.date(entry.date))],
      [body(describeEntry(entry, wording))],
      [body(entry.actorName ?? NO_VALUE)],
    ]),
  });
}
