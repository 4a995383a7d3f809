import type { ListedNote } from '@mendalong/shared/contracts/taskNotes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { ButtonRow } from '#components/ui/ButtonRow.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { Text } from '#components/ui/Text.tsx';
import { WrittenNote } from '#features/tasks/components/WrittenNote.tsx';
import { AnswerSheet } from '#features/updates/components/AnswerSheet.tsx';
import { useCanWriteTo } from '#features/updates/useCanWriteTo.ts';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { useFormat } from '#localization/useFormat.ts';
import { answerNote, markNoteSeen } from '#services/api/taskNotes.ts';

interface Props {
  enrolmentId: string;
  note: ListedNote;
}

export function TaskNoteCard({ enrolmentId, note }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openSheet = useOpenSheet();
  const canWrite = useCanWriteTo(enrolmentId);
  const markSeen = useConfirmedChange({
    send: (api) => markNoteSeen(api, enrolmentId, note.id),
    doneMessage: t('task.markedSeen'),
  });
  const reader = note.seenByName ?? t('updates.careTeam');

  function answer(): void {
    openSheet((close) => (
      <AnswerSheet
        message={{ ...note, authorName: note.author?.name ?? t('updates.formerMember') }}
        send={(api, request) => answerNote(api, enrolmentId, note.id, request)}
        onClose={close}
      />
    ));
  }

  return (
    <Card>
      <Row
        icon={note.state === 'skipped' ? 'play-skip-forward-outline' : 'chatbox-outline'}
        tone={note.needsAnswer ? 'warning' : 'neutral'}
        title={note.taskTitle}
        caption={format.weekday(note.dueDate)}
      />
      <WrittenNote note={note} />
      {note.seenAt !== null && (
        <Text variant="small" ink="secondary">
          {t('task.seenBy', { name: reader })} · {format.dateTime(note.seenAt)}
        </Text>
      )}
      {note.needsAnswer && (
        <ButtonRow>
          {canWrite && <Button small label={t('updates.answer')} onPress={answer} />}
          <ActionButton small variant="tinted" label={t('task.markSeen')} action={markSeen} />
        </ButtonRow>
      )}
    </Card>
  );
}
