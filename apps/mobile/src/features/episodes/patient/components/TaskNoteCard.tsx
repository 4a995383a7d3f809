import type { ListedNote } from '@mendalong/shared/contracts/taskNotes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { ButtonRow } from '#components/ui/ButtonRow.tsx';
import { Card } from '#components/ui/Card.tsx';
import type { IconName } from '#components/ui/Icon.tsx';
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
  const authorName = note.author?.name ?? t('updates.formerMember');
  const words = note.isUseTooSoon ? t('asNeeded.staff.tooSoonNote') : note.words;
  const reader = note.seenByName ?? t('updates.careTeam');

  function caption(): string {
    if (note.writtenAnswers.length > 0) return `${authorName} · ${format.dateTime(note.writtenAt)}`;
    const day = format.weekday(note.dueDate);
    return note.dueAt ? `${day} · ${t('taskTimes.dueAt', { time: format.time(note.dueAt) })}` : day;
  }

  function answer(): void {
    openSheet((close) => (
      <AnswerSheet
        enrolmentId={enrolmentId}
        message={{ id: note.id, authorName, words }}
        send={(api, request) => answerNote(api, enrolmentId, note.id, request)}
        onClose={close}
      />
    ));
  }

  return (
    <Card>
      <Row
        icon={iconOfNote(note)}
        tone={note.needsAnswer ? 'warning' : 'neutral'}
        title={note.taskTitle}
        caption={caption()}
      />
      <NoteWords note={note} authorName={authorName} />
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

function NoteWords({ note, authorName }: { note: ListedNote; authorName: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  if (note.isUseTooSoon) {
    return (
      <View accessible>
        <Text variant="small" ink="secondary">
          {t('asNeeded.staff.recorded', { when: format.time(note.writtenAt), name: authorName })}
        </Text>
        <Text>{t('asNeeded.staff.tooSoonNote')}</Text>
      </View>
    );
  }
  if (note.writtenAnswers.length === 0) return <WrittenNote note={note} />;
  return (
    <>
      {note.writtenAnswers.map(({ questionId, question, words }) => (
        <View key={questionId} accessible>
          <Text variant="small" ink="secondary">
            {question}
          </Text>
          <Text>{words}</Text>
        </View>
      ))}
    </>
  );
}

export function iconOfNote({ isUseTooSoon, writtenAnswers, state }: ListedNote): IconName {
  if (writtenAnswers.length > 0) return 'clipboard-outline';
  if (isUseTooSoon) return 'timer-outline';
  return state === 'skipped' ? 'play-skip-forward-outline' : 'chatbox-outline';
}
