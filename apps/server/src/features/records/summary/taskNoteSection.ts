import type { Paper } from '../paper/paper';
import { body, caption } from '../paper/styles';
import { drawTable } from '../paper/table';
import type { PrintedNote } from './summary.repository';
import type { Wording } from './wording';

export async function writeTaskNotes(
  paper: Paper,
  wording: Wording,
  notes: PrintedNote[]
): Promise<void> {
  if (notes.length === 0) return;
  const { taskNotes: words, adherence, none } = wording.words;
  await drawTable(paper, {
    title: words.title,
    whenEmpty: none,
    columns: [
      { label: adherence.task, share: 32 },
      { label: words.written, share: 26 },
      { label: words.note, share: 42 },
    ],
    rows: notes.map(({ title, dueDate, dueAt, state, writtenAt, authorName, note }) => [
      [body(title), caption(words.due(dueAt ? wording.dateTime(dueAt) : wording.date(dueDate)))],
      [body(wording.dateTime(writtenAt)), ...(authorName ? [caption(authorName)] : [])],
      [body(note), ...(state ? [caption(words.states[state])] : [])],
    ]),
  });
}
