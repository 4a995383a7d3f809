import type { ContactNote, FollowUp } from '@mendalong/shared/contracts/contactNotes';
import { outcomeWords } from '@mendalong/shared/text/contactWords';
import type { Paper } from '../paper/paper';
import { body, caption } from '../paper/styles';
import { drawTable } from '../paper/table';
import type { Wording } from './wording';

export async function writeContactNotes(
  paper: Paper,
  wording: Wording,
  notes: ContactNote[]
): Promise<void> {
  if (notes.length === 0) return;
  const { contacts, taskNotes, none } = wording.words;
  await drawTable(paper, {
    title: contacts.title,
    whenEmpty: none,
    columns: [
      { label: taskNotes.written, share: 26 },
      { label: taskNotes.note, share: 46 },
      { label: contacts.followUp, share: 28 },
    ],
    rows: notes.map(({ writtenAt, authorName, outcome, words, followUp }) => [
      [body(wording.dateTime(writtenAt)), ...(authorName ? [caption(authorName)] : [])],
      [body(outcomeWords[wording.language][outcome]), ...(words ? [body(words)] : [])],
      followUp ? [body(wording.dateTime(followUp.dueAt)), caption(stateOf(followUp, wording))] : [],
    ]),
  });
}

function stateOf({ doneAt, doneByName }: FollowUp, wording: Wording): string {
  const { contacts } = wording.words;
  if (!doneAt) return contacts.notDone;
  return [contacts.done(wording.dateTime(doneAt)), doneByName].filter(Boolean).join(' · ');
}
