import type { ListedNote } from '@mendalong/shared/contracts/taskNotes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '../../../components/ui/GroupLabel';
import { Stack } from '../../../components/ui/layout';
import { answerNote } from '../../../services/api/taskNotes';
import { AnswerSheet } from '../../updates/components/AnswerSheet';
import { TaskNoteCard } from './TaskNoteCard';

interface Props {
  enrolmentId: string;
  label: string;
  notes: ListedNote[];
}

export function TaskNotes({ enrolmentId, label, notes }: Props): ReactElement {
  const { t } = useTranslation();
  // Held here, so that a colleague's marking the note while the nurse types does not close the sheet.
  const [answering, setAnswering] = useState<ListedNote | null>(null);

  return (
    <>
      {notes.length > 0 && (
        <Stack $gap="xs">
          <GroupLabel>{label}</GroupLabel>
          {notes.map((note) => (
            <TaskNoteCard
              key={note.id}
              enrolmentId={enrolmentId}
              note={note}
              onAnswer={() => setAnswering(note)}
            />
          ))}
        </Stack>
      )}
      {answering && (
        <AnswerSheet
          message={{
            ...answering,
            authorName: answering.author?.name ?? t('updates.formerMember'),
          }}
          send={(api, request) => answerNote(api, enrolmentId, answering.id, request)}
          onClose={() => setAnswering(null)}
        />
      )}
    </>
  );
}
