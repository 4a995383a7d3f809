import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { markPatientTold } from '#services/api/planChanges.ts';
import { useFormat } from '#localization/useFormat.ts';

export function UntoldNotice({ patient }: { patient: PatientDetail }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const markTold = useConfirmedChange({
    send: (api) => markPatientTold(api, patient.enrolmentId),
    doneMessage: t('patient.markedTold'),
  });

  const news = patient.status === 'discharged' ? 'discharge' : 'planChange';
  const reasons = [
    patient.unreadUrgentAt &&
      t('followUps.pleaseCall', { when: format.dateTime(patient.unreadUrgentAt) }),
    patient.needsTelling && t(`patient.untold.${news}`),
  ].filter(Boolean);

  if (reasons.length === 0) return null;
  return (
    <Notice tone="error" message={reasons.join('\n\n')}>
      <ActionButton small label={t('patient.markTold')} action={markTold} />
    </Notice>
  );
}
