import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { DischargeNotice } from './DischargeNotice';

/** Says that the plan has ended or stands still, which changes how all the rest is read. */
export function PlanStanding({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (patient.purgeAt !== null) {
    const date = format.dateOf(patient.purgeAt);
    return <Notice tone="warning" message={t('deletion.patientNotice', { date })} />;
  }
  if (patient.dischargedOn !== null) {
    return <DischargeNotice patient={patient} dischargedOn={patient.dischargedOn} />;
  }
  return (
    <>
      {patient.isPaused && <Notice tone="warning" message={t('patient.paused')} />}
      {patient.isHeld && !patient.hasHoldRunOut && (
        <Notice tone="info" message={t('patient.held')} />
      )}
    </>
  );
}
