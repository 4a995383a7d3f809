import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { useFormat } from '#localization/useFormat.ts';
import type { ApiClient } from '#services/api/client.ts';
import type { ActionSheetProps } from '../actionSheetProps';

interface Props extends ActionSheetProps {
  send: (api: ApiClient) => Promise<void>;
}

/** Tells the patient from a namesake, because the wrong one would be left unmonitored. */
export function DeathSheet({ patient, send, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name } = patient;
  const record = useConfirmedChange({
    send,
    doneMessage: t('discharge.death.done'),
    onDone: onClose,
  });

  const title = t('discharge.death.question', { name });
  if (patient.hasUnresolvedHigh) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Notice tone="error" message={t('discharge.death.highAlertFirst')} />
      </Sheet>
    );
  }

  const born = t('patient.born', { date: format.date(patient.dateOfBirth) });
  const who = [name, born, patient.recordNumber].filter(Boolean).join(' · ');
  return (
    <ConfirmSheet
      title={title}
      body={t('discharge.death.help')}
      confirmLabel={t('discharge.death.confirm')}
      action={record}
      onClose={onClose}
    >
      <Notice tone="warning" message={t('discharge.death.checkWho', { who })} />
    </ConfirmSheet>
  );
}
