import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '#components/ui/Banner.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { useFormat } from '#localization/useFormat.ts';
import { patientDetailQuery } from '#services/api/enrolments.ts';
import { useKeptData } from '#store/useServerData.ts';

/** Says whose record this is, from the data that Patient Detail has already fetched. */
export function PatientBanner({ enrolmentId }: { enrolmentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const patient = useKeptData(patientDetailQuery(enrolmentId)).data;
  if (!patient) return null;

  const born = t('patient.born', { date: format.date(patient.dateOfBirth) });
  const message = isCramped ? patient.name : `${patient.name} · ${born}`;
  return <Banner tone="neutral" icon="person-outline" message={message} />;
}
