import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';

/** When a previewed change reaches the patient. */
export function WhenItApplies({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  if (patient.status === 'invited') {
    return <Notice tone="info" message={t('planChange.onJoining')} />;
  }
  if (patient.isPaused) return <Notice tone="warning" message={t('planChange.onResuming')} />;
  return <Notice tone="info" message={t('planChange.atOnce')} />;
}
