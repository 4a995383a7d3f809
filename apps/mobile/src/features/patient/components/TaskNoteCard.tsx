import type { ListedNote } from '@mendalong/shared/contracts/taskNotes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../localization/useFormat';
import { markNoteSeen } from '../../../services/api/taskNotes';
import { useConfirmedChange } from '../../staffActions/useConfirmedChange';
import { WrittenNote } from '../../tasks/components/WrittenNote';
import { useCanWriteTo } from '../../updates/useCanWriteTo';

interface Props {
  enrolmentId: string;
  note: ListedNote;
  onAnswer: () => void;
}

export function TaskNoteCard({ enrolmentId, note, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const canWrite = useCanWriteTo(enrolmentId);
  const markSeen = useConfirmedChange({
    send: (api) => markNoteSeen(api, enrolmentId, note.id),
    doneMessage: t('task.markedSeen'),
  });
  const reader = note.seenByName ?? t('updates.careTeam');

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
          {canWrite && <Button small label={t('updates.answer')} onPress={onAnswer} />}
          <ActionButton small variant="tinted" label={t('task.markSeen')} action={markSeen} />
        </ButtonRow>
      )}
    </Card>
  );
}
