import type { ListedNote } from '@mendalong/shared/contracts/taskNotes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { AnswerSheet } from '#features/updates/components/AnswerSheet.tsx';
import { answerNote } from '#services/api/taskNotes.ts';
import { TaskNoteCard } from './TaskNoteCard';

interface Props {
  enrolmentId: string;
  label: string;
  notes: ListedNote[];
}

export function TaskNotes({ enrolmentId, label, notes }: Props): ReactElement | null {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  function answer(note: ListedNote): void {
    openSheet((close) => (
      <AnswerSheet
        message={{ ...note, authorName: note.author?.name ?? t('updates.formerMember') }}
        send={(api, request) => answerNote(api, enrolmentId, note.id, request)}
        onClose={close}
      />
    ));
  }

  if (notes.length === 0) return null;
  return (
    <Stack $gap="xs">
      <GroupLabel>{label}</GroupLabel>
      {notes.map((note) => (
        <TaskNoteCard
          key={note.id}
          enrolmentId={enrolmentId}
          note={note}
          onAnswer={() => answer(note)}
        />
      ))}
    </Stack>
  );
}
