import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { markPatientTold } from '#services/api/planChanges.ts';

export function UntoldNotice({ patient }: { patient: PatientDetail }): ReactElement | null {
  const { t } = useTranslation();
  const markTold = useConfirmedChange({
    send: (api) => markPatientTold(api, patient.enrolmentId),
    doneMessage: t('patient.markedTold'),
  });

  if (!patient.needsTelling) return null;
  const news = patient.status === 'discharged' ? 'discharge' : 'planChange';
  return (
    <Notice tone="error" message={t(`patient.untold.${news}`)}>
      <ActionButton small label={t('patient.markTold')} action={markTold} />
    </Notice>
  );
}
