import type { ListedNote } from '@mendalong/shared/contracts/taskNotes';
import type { ReactElement } from 'react';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { TaskNoteCard } from './TaskNoteCard';

interface Props {
  enrolmentId: string;
  label: string;
  notes: ListedNote[];
}

export function TaskNotes({ enrolmentId, label, notes }: Props): ReactElement | null {
  if (notes.length === 0) return null;
  return (
    <Stack $gap="xs">
      <GroupLabel>{label}</GroupLabel>
      {notes.map((note) => (
        <TaskNoteCard key={note.id} enrolmentId={enrolmentId} note={note} />
      ))}
    </Stack>
  );
}
