import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { ContactNoteSheet } from './ContactNoteSheet';

export function AddNoteButton({ enrolmentId }: { enrolmentId: string }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <Button
      small
      variant="tinted"
      icon="add"
      label={t('contactNotes.add')}
      onPress={() =>
        openSheet((close) => <ContactNoteSheet enrolmentId={enrolmentId} onClose={close} />)
      }
    />
  );
}
