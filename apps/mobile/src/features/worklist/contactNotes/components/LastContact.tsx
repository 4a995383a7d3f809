import type { ContactNote, ContactSummary } from '@mendalong/shared/contracts/contactNotes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '#components/ui/IconButton.tsx';
import { Fill, Inline, Stack } from '#components/ui/layout.ts';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { useContactWords } from '../useContactWords';
import { AddNoteButton } from './AddNoteButton';
import { ContactNoteSheet } from './ContactNoteSheet';
import { OpenFollowUp } from './OpenFollowUp';

interface Props {
  enrolmentId: string;
  summary: ContactSummary | undefined;
}

/** The last contact, and each follow-up that is not done, under the note that asked for it. */
export function LastContact({ enrolmentId, summary }: Props): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const isCramped = useIsCramped();
  const latest = summary?.latest;
  const toFollowUp = [...(summary?.toFollowUp ?? [])].sort(
    (one, other) => Date.parse(other.writtenAt) - Date.parse(one.writtenAt)
  );
  const outcomeOf = ({ outcome }: ContactNote): string => t(`contactNotes.outcomes.${outcome}`);
  const addNote = (): void =>
    openSheet((close) => <ContactNoteSheet enrolmentId={enrolmentId} onClose={close} />);

  return (
    <Stack $gap="xs">
      <Inline $gap="xxs">
        <Fill>
          {latest ? (
            <NoteLines
              title={t('contactNotes.last', { outcome: outcomeOf(latest) })}
              note={latest}
            />
          ) : (
            <Text variant="small" ink="secondary">
              {t(summary ? 'contactNotes.none' : 'contactNotes.notLoaded')}
            </Text>
          )}
        </Fill>
        {!isCramped && (
          <IconButton
            icon="add-circle-outline"
            ink="accent"
            label={t('contactNotes.add')}
            onPress={addNote}
          />
        )}
      </Inline>
      {isCramped && <AddNoteButton enrolmentId={enrolmentId} />}
      {toFollowUp.map((note) => (
        <Stack key={note.id} $gap="xxs">
          {note.id !== latest?.id && <NoteLines title={outcomeOf(note)} note={note} />}
          <OpenFollowUp enrolmentId={enrolmentId} noteId={note.id} followUp={note.followUp} />
        </Stack>
      ))}
    </Stack>
  );
}

function NoteLines({ title, note }: { title: string; note: ContactNote }): ReactElement {
  const { byline } = useContactWords();
  return (
    <View accessible>
      <Text variant="small" ink="secondary">
        <Text variant="label">{title}</Text>
        {` · ${byline(note)}`}
      </Text>
      {note.words !== '' && <Text variant="small">{note.words}</Text>}
    </View>
  );
}
