import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { Pending } from '#components/ui/Pending.tsx';
import { Text } from '#components/ui/Text.tsx';
import type { PagedData } from '#store/usePagedData.ts';

interface Props {
  alerts: PagedData<unknown>;
  isAllClear: boolean;
}

export function NoAlerts({ alerts, isAllClear }: Props): ReactElement {
  const { t } = useTranslation();
  // A copy that could not be refreshed must not reassure anyone.
  if (!alerts.data || alerts.failure !== undefined) {
    return <Pending source={alerts} title={t('patient.alertsNotLoaded')} />;
  }
  if (!isAllClear) return <Text ink="secondary">{t('alerts.none')}</Text>;
  return <Notice tone="success" message={t('patient.allClear')} />;
}
