import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';
import { DischargeNotice } from './DischargeNotice';
import { GapNotices } from './GapNotices';

/** Each way in which the patient is off the ordinary schedule. */
export function PlanNotices({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();
  if (patient.purgeAt !== null) {
    const date = format.dateOf(patient.purgeAt);
    return <Notice tone="warning" message={t('deletion.patientNotice', { date })} />;
  }
  if (patient.dischargedOn !== null) {
    return <DischargeNotice patient={patient} dischargedOn={patient.dischargedOn} />;
  }

  const titles = patient.passedOverTasks.map((task) => task.title).join(', ');
  return (
    <>
      {patient.unrepeatedReadings.map((reading) => (
        <Notice
          key={reading.id}
          tone="warning"
          message={t('ownPlan.unrepeated', {
            reading: amounts.named(reading),
            when: format.dateTime(reading.start),
          })}
        />
      ))}
      {patient.isPaused && <Notice tone="warning" message={t('patient.paused')} />}
      {patient.hasHoldRunOut && <Notice tone="warning" message={t('patient.holdRunOut')} />}
      {patient.isHeld && !patient.hasHoldRunOut && (
        <Notice tone="info" message={t('patient.held')} />
      )}
      {titles !== '' && <Notice tone="warning" message={t('patient.passedOver', { titles })} />}
      <GapNotices patient={patient} />
      {patient.unconfirmedChangeAt !== null && (
        <Notice
          tone="info"
          message={t('ownPlan.unconfirmed', { when: format.dateTime(patient.unconfirmedChangeAt) })}
        />
      )}
    </>
  );
}
