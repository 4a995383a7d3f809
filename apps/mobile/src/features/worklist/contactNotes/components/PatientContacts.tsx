import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { OutOfDateNotice } from '#components/ui/OutOfDateNotice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { contactSummaryQuery } from '#services/api/contactNotes.ts';
import { useServerData } from '#store/useServerData.ts';
import { useContactWords } from '../useContactWords';
import { AddNoteButton } from './AddNoteButton';
import { ContactNoteCard } from './ContactNoteCard';

/** The notes whose follow-up is open, the last contact, and the way to all of the notes. */
export function PatientContacts({ enrolmentId }: { enrolmentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { byline } = useContactWords();
  const { data: summary, failure } = useServerData(contactSummaryQuery(enrolmentId));
  const latest = summary?.latest;

  return (
    <Stack $gap="xs">
      <GroupLabel>{t('contactNotes.group')}</GroupLabel>
      {!summary && <OutOfDateNotice failure={failure} />}
      {summary?.toFollowUp.map((note) => (
        <ContactNoteCard key={note.id} enrolmentId={enrolmentId} note={note} />
      ))}
      <Card>
        <Row
          icon="reader-outline"
          title={t('contactNotes.title')}
          caption={latest === null ? t('contactNotes.none') : undefined}
          onPress={() => navigation.navigate('ContactNotes', { enrolmentId })}
        >
          {latest && (
            <Text variant="small" ink="secondary">
              {t('contactNotes.last', { outcome: t(`contactNotes.outcomes.${latest.outcome}`) })}
              {`\n${byline(latest)}`}
            </Text>
          )}
        </Row>
        <AddNoteButton enrolmentId={enrolmentId} />
      </Card>
    </Stack>
  );
}
