import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { useFormat } from '#localization/useFormat.ts';
import type { ApiClient } from '#services/api/client.ts';
import type { ActionSheetProps } from '../actionSheetProps';

interface Props extends ActionSheetProps {
  send: (api: ApiClient) => Promise<void>;
}

/** Names the patient and their date of birth, because the wrong patient would be left unmonitored. */
export function DeathSheet({ patient, send, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name } = patient;
  const record = useConfirmedChange({
    send,
    doneMessage: t('discharge.death.done'),
    onDone: onClose,
  });

  return (
    <ConfirmSheet
      title={t('discharge.death.question', { name })}
      body={t('discharge.death.help', { name, born: format.date(patient.dateOfBirth) })}
      confirmLabel={t('discharge.death.confirm')}
      action={record}
      onClose={onClose}
    />
  );
}
