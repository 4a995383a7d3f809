import type { ContactNote, ContactOutcome } from '@mendalong/shared/contracts/contactNotes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import type { IconName } from '#components/ui/Icon.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useContactWords } from '../useContactWords';
import { OpenFollowUp } from './OpenFollowUp';

export const OUTCOME_ICONS: Record<ContactOutcome, IconName> = {
  spoke: 'call-outline',
  no_answer: 'close-circle-outline',
  left_message: 'recording-outline',
};

interface Props {
  enrolmentId: string;
  note: ContactNote;
}

export function ContactNoteCard({ enrolmentId, note }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { byline, when } = useContactWords();
  const { outcome, words, followUp } = note;

  return (
    <Card>
      <Row
        icon={OUTCOME_ICONS[outcome]}
        tone={outcome === 'spoke' ? 'accent' : 'neutral'}
        title={t(`contactNotes.outcomes.${outcome}`)}
        caption={byline(note)}
      />
      {words !== '' && <Text selectable>{words}</Text>}
      {followUp?.doneAt === null && (
        <OpenFollowUp enrolmentId={enrolmentId} noteId={note.id} followUp={followUp} />
      )}
      {followUp?.doneAt && (
        <Text variant="small" ink="secondary">
          {t('contactNotes.wasDone', {
            when: when(followUp),
            doneAt: format.dateTime(followUp.doneAt),
          })}
          {followUp.doneByName !== null && ` · ${followUp.doneByName}`}
        </Text>
      )}
    </Card>
  );
}
