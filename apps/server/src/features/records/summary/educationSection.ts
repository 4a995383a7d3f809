import type { EducationItem } from '@mendalong/shared/contracts/library';
import type { Paper } from '../paper/paper';
import { body, caption, strong, type Paragraph } from '../paper/styles';
import { drawTable } from '../paper/table';
import type { Wording } from './wording';

export async function writeEducation(
  paper: Paper,
  wording: Wording,
  items: EducationItem[]
): Promise<void> {
  const { education: words, none } = wording.words;
  await drawTable(paper, {
    title: words.title,
    whenEmpty: none,
    footnote: words.explained,
    columns: [
      { label: words.item, share: 46 },
      { label: words.released, share: 18 },
      { label: words.standing, share: 36 },
    ],
    rows: items
      .toSorted((first, second) => first.releasedOn.localeCompare(second.releasedOn))
      .map((item) => [
        itemCell(item, wording),
        [body(wording.date(item.releasedOn))],
        standingCell(item, wording),
      ]),
  });
}

function itemCell(
  { title, isInLibrary, openedByCarers }: EducationItem,
  wording: Wording
): Paragraph[] {
  const { education: words } = wording.words;
  const cell = [body(title)];
  if (!isInLibrary) cell.push(caption(words.left));
  if (openedByCarers.length > 0) cell.push(caption(words.openedBy(openedByCarers.join(', '))));
  return cell;
}

function standingCell(item: EducationItem, wording: Wording): Paragraph[] {
  const { education: words, someOf } = wording.words;
  const label = words.statuses[item.status];
  const status = item.earlierEditions.length > 0 ? words.updated(label) : label;
  const cell = [item.status === 'understood' ? strong(status) : body(status)];
  if (item.statusChangedAt) cell.push(caption(wording.dateTime(item.statusChangedAt)));
  for (const earlier of item.earlierEditions) {
    cell.push(body(words.earlier(words.statuses[earlier.status])));
    if (earlier.title !== item.title) cell.push(caption(earlier.title));
    cell.push(caption(wording.dateTime(earlier.statusChangedAt)));
  }
  if (item.questions.length > 0) {
    const answered = item.questions.filter(({ answer }) => answer !== null);
    cell.push(caption(words.answered(someOf(answered.length, item.questions.length))));
  }
  return cell;
}
