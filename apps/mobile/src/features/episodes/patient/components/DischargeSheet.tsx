import type { DischargeReason } from '@mendalong/shared/contracts/endings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { alertsQuery } from '#services/api/alerts.ts';
import type { ApiClient } from '#services/api/client.ts';
import { dischargePatient } from '#services/api/endings.ts';
import { usePagedData } from '#store/usePagedData.ts';
import type { ActionSheetProps } from '../actionSheetProps';
import { DeathSheet } from './DeathSheet';
import { ReasonChips } from './ReasonChips';

export function DischargeSheet({ patient, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { name } = patient;
  const { data: alerts = [] } = usePagedData(alertsQuery(patient.enrolmentId));
  const unresolved = alerts.filter((alert) => alert.state !== 'resolved').length;
  const [reason, setReason] = useState<DischargeReason | null>(null);
  const [isConfirmingDeath, setConfirmingDeath] = useState(false);
  const send = (api: ApiClient): Promise<void> =>
    dischargePatient(api, patient.enrolmentId, { reason: reason ?? undefined });
  const discharge = useConfirmedChange({
    send,
    doneMessage: t('discharge.done', { name }),
    onDone: onClose,
  });

  if (isConfirmingDeath) return <DeathSheet patient={patient} send={send} onClose={onClose} />;

  const isDeath = reason === 'died';
  const help = patient.status === 'invited' ? 'discharge.helpNotJoined' : 'discharge.help';
  return (
    <ConfirmSheet
      title={t('discharge.question', { name })}
      body={t(isDeath ? 'discharge.death.preview' : help)}
      confirmLabel={t(isDeath ? 'discharge.death.next' : 'discharge.confirm')}
      action={isDeath ? { run: () => setConfirmingDeath(true) } : discharge}
      onClose={onClose}
    >
      <ReasonChips value={reason} onChange={setReason} />
      {unresolved > 0 && (
        <Notice tone="warning" message={t('discharge.unresolved', { count: unresolved })} />
      )}
      {patient.needsAnswer && <Notice tone="warning" message={t('discharge.needsAnswer')} />}
    </ConfirmSheet>
  );
}
