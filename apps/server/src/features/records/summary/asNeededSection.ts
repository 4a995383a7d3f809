import type { ListedUse } from '@mendalong/shared/contracts/asNeeded';
import type { Paper } from '../paper/paper';
import { body, caption } from '../paper/styles';
import { drawTable } from '../paper/table';
import type { Wording } from './wording';

/** A row for each task and day, from uses that come oldest first. With none, there is no section. */
export async function writeAsNeeded(
  paper: Paper,
  wording: Wording,
  uses: ListedUse[]
): Promise<void> {
  if (uses.length === 0) return;
  const { asNeeded: words, adherence, none } = wording.words;
  const days = new Map<string, { first: ListedUse; all: ListedUse[] }>();
  for (const use of uses) {
    const key = [use.date, use.templateId, use.task.title, use.task.instructions].join('\n');
    const day = days.get(key) ?? { first: use, all: [] };
    day.all.push(use);
    days.set(key, day);
  }
  const timeOf = ({ usedAt, isTooSoon }: ListedUse): string =>
    isTooSoon ? words.tooSoon(wording.time(usedAt)) : wording.time(usedAt);
  await drawTable(paper, {
    title: words.title,
    whenEmpty: none,
    footnote: words.explained,
    columns: [
      { label: words.date, share: 18 },
      { label: adherence.task, share: 36 },
      { label: words.times, share: 36 },
      { label: words.count, share: 10, align: 'right' },
    ],
    rows: [...days.values()].map(({ first: { date, task }, all }) => [
      [body(wording.date(date))],
      [body(task.title), ...(task.instructions ? [caption(task.instructions)] : [])],
      [body(all.map(timeOf).join(', '))],
      [body(wording.number(all.length))],
    ]),
  });
}
