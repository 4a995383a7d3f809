import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { SendUpdateSheet } from './SendUpdateSheet';

export function SendUpdateButton({ enrolmentId }: { enrolmentId: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="tinted"
        icon="paper-plane"
        label={t('updates.compose')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <SendUpdateSheet enrolmentId={enrolmentId} onClose={() => setOpen(false)} />}
    </>
  );
}
