import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '../../../components/ui/GroupLabel';
import { Stack } from '../../../components/ui/layout';
import { Notice } from '../../../components/ui/Notice';
import { Pending } from '../../../components/ui/Pending';
import { alertsQuery } from '../../../services/api/alerts';
import { usePagedData } from '../../../store/usePagedData';
import { AlertCard } from './AlertCard';

export function OpenAlerts({ enrolmentId }: { enrolmentId: string }): ReactElement {
  const { t } = useTranslation();
  const alerts = usePagedData(alertsQuery(enrolmentId));
  const unresolved = alerts.data?.filter((alert) => alert.state !== 'resolved');
  // A copy that could not be refreshed must not reassure anyone.
  const isAllClear = unresolved?.length === 0 && alerts.failure === undefined;

  return (
    <Stack $gap="xs">
      <GroupLabel>{t('alerts.title')}</GroupLabel>
      {!unresolved?.length && !isAllClear && <Pending source={alerts} />}
      {isAllClear && <Notice tone="success" message={t('alerts.none')} />}
      {unresolved?.map((alert) => (
        <AlertCard key={alert.id} enrolmentId={enrolmentId} alert={alert} />
      ))}
    </Stack>
  );
}
