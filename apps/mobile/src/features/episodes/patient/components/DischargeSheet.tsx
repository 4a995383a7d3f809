import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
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
    <Sheet title={t('discharge.question', { name })} onClose={onClose}>
      <Text ink="secondary">
        {t(patient.status === 'invited' ? 'discharge.helpNotJoined' : 'discharge.help')}
      </Text>
      {unresolved > 0 && (
        <Notice tone="warning" message={t('discharge.unresolved', { count: unresolved })} />
      )}
      {patient.needsAnswer && <Notice tone="warning" message={t('discharge.needsAnswer')} />}
      <ActionButton tone="error" label={t('discharge.confirm')} action={discharge} />
      <Button variant="tinted" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
