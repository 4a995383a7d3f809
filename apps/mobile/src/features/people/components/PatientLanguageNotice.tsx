import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { patientDetailQuery } from '#services/api/enrolments.ts';
import { useProfile } from '#store/hooks.ts';
import { useKeptData } from '#store/useServerData.ts';

/** For a form in which staff type words for a patient who reads another language than they do. */
export function PatientLanguageNotice({
  enrolmentId,
}: {
  enrolmentId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useProfile();
  const patient = useKeptData(patientDetailQuery(enrolmentId)).data;
  if (!patient || patient.language === user.language) return null;
  const language = t(`languages.name.${patient.language}`);
  return (
    <Notice tone="info" message={t('languages.patientReads', { name: patient.name, language })} />
  );
}
