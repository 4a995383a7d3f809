import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { alertsQuery } from '#services/api/alerts.ts';
import { dischargePatient } from '#services/api/enrolments.ts';
import { usePagedData } from '#store/usePagedData.ts';
import type { ActionSheetProps } from '../actionSheetProps';

export function DischargeSheet({ patient, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { name } = patient;
  const { data: alerts = [] } = usePagedData(alertsQuery(patient.enrolmentId));
  const unresolved = alerts.filter((alert) => alert.state !== 'resolved').length;
  const discharge = useConfirmedChange({
    send: (api) => dischargePatient(api, patient.enrolmentId),
    doneMessage: t('discharge.done', { name }),
    onDone: onClose,
  });

  return (
    <ConfirmSheet
      title={t('discharge.question', { name })}
      body={t(patient.status === 'invited' ? 'discharge.helpNotJoined' : 'discharge.help')}
      confirmLabel={t('discharge.confirm')}
      action={discharge}
      onClose={onClose}
    >
      {unresolved > 0 && (
        <Notice tone="warning" message={t('discharge.unresolved', { count: unresolved })} />
      )}
      {patient.needsAnswer && <Notice tone="warning" message={t('discharge.needsAnswer')} />}
    </ConfirmSheet>
  );
}
