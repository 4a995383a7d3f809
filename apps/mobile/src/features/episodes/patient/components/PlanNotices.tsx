import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';
import { GapNotices } from './GapNotices';

/** What is missing from a running plan, or from what the patient has sent. */
export function PlanNotices({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();
  return (
    <>
      {patient.silentDays !== null && (
        <Notice tone="warning" message={t('patient.silent', { days: patient.silentDays })} />
      )}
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
      {patient.hasHoldRunOut && <Notice tone="warning" message={t('patient.holdRunOut')} />}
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
