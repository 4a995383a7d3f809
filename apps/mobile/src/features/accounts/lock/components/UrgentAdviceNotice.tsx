import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { useTodayAdvice } from '#features/help/useTodayAdvice.ts';
import { useOutOfRangeImport } from '#features/readings/healthStore/useHealthImport.ts';
import { isUrgent } from '#store/urgentEntries.ts';

/** Says that urgent advice is behind the lock, but not whose it is or what it is about. */
export function UrgentAdviceNotice(): ReactElement | null {
  const { t } = useTranslation();
  const importedWarning = useOutOfRangeImport();
  const hasUrgentAdvice = useTodayAdvice().some(
    ({ advice, hasEmergencyAdvice }) => hasEmergencyAdvice || advice.some(isUrgent)
  );

  if (!hasUrgentAdvice && !importedWarning) return null;
  return <Notice tone="error" message={t('appLock.urgentAdvice')} />;
}
