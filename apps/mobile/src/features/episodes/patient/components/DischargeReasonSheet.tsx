import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import type { ApiClient } from '#services/api/client.ts';
import { correctDischargeReason } from '#services/api/endings.ts';
import type { ActionSheetProps } from '../actionSheetProps';
import { DeathSheet } from './DeathSheet';
import { ReasonChips } from './ReasonChips';

export function DischargeReasonSheet({ patient, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState(patient.dischargeReason);
  const [isConfirmingDeath, setConfirmingDeath] = useState(false);
  const send = (api: ApiClient): Promise<void> =>
    correctDischargeReason(api, patient.enrolmentId, { reason });
  const save = useConfirmedChange({
    send,
    doneMessage: t('discharge.reasonSaved'),
    onDone: onClose,
  });

  if (isConfirmingDeath) return <DeathSheet patient={patient} send={send} onClose={onClose} />;

  const wasDeath = patient.dischargeReason === 'died';
  return (
    <Sheet title={t('discharge.changeReason')} onClose={onClose}>
      <ReasonChips value={reason} onChange={setReason} />
      {wasDeath && reason !== 'died' && (
        <Notice tone="warning" message={t('discharge.death.takingBack')} />
      )}
      {!wasDeath && reason === 'died' ? (
        <Button label={t('discharge.death.next')} onPress={() => setConfirmingDeath(true)} />
      ) : (
        <ActionButton label={t('discharge.saveReason')} action={save} />
      )}
    </Sheet>
  );
}
