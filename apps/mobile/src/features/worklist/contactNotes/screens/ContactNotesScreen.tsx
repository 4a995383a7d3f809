import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { contactNotesQuery } from '#services/api/contactNotes.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { AddNoteButton } from '../components/AddNoteButton';
import { ContactNoteCard } from '../components/ContactNoteCard';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function ContactNotesScreen({ route }: Props): ReactElement {
  const { enrolmentId } = route.params;
  const { t } = useTranslation();
  return (
    <ListScreen
      source={usePagedData(contactNotesQuery(enrolmentId))}
      keyOf={(note) => note.id}
      header={<AddNoteButton enrolmentId={enrolmentId} />}
      renderItem={(note) => <ContactNoteCard enrolmentId={enrolmentId} note={note} />}
      empty={
        <EmptyState
          icon="reader-outline"
          title={t('contactNotes.emptyTitle')}
          body={t('contactNotes.emptyBody')}
        />
      }
    />
  );
}
