import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/ui/Row';
import { SendUpdateSheet } from './SendUpdateSheet';

export function SendUpdateRow({ enrolmentId }: { enrolmentId: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row icon="paper-plane-outline" title={t('updates.compose')} onPress={() => setOpen(true)} />
      {isOpen && <SendUpdateSheet enrolmentId={enrolmentId} onClose={() => setOpen(false)} />}
    </>
  );
}
