import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Pending } from '#components/ui/Pending.tsx';
import { alertsQuery } from '#services/api/alerts.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { AlertCard } from './AlertCard';
import { AllAlertsActions } from './AllAlertsActions';

interface Props {
  enrolmentId: string;
  /** Something other than an alert waits for staff, so "No open alerts" would mislead. */
  hasOtherWork: boolean;
}

export function OpenAlerts({ enrolmentId, hasOtherWork }: Props): ReactElement | null {
  const { t } = useTranslation();
  const alerts = usePagedData(alertsQuery(enrolmentId));
  const unresolved = alerts.data?.filter((alert) => alert.state !== 'resolved');
  // A copy that could not be refreshed must not reassure anyone.
  const isAllClear = unresolved?.length === 0 && alerts.failure === undefined;
  if (isAllClear && hasOtherWork) return null;

  return (
    <Stack $gap="xs">
      <GroupLabel>{t('alerts.title')}</GroupLabel>
      {!unresolved?.length && !isAllClear && <Pending source={alerts} />}
      {isAllClear && <Notice tone="success" message={t('alerts.none')} />}
      {unresolved && <AllAlertsActions enrolmentId={enrolmentId} unresolved={unresolved} />}
      {unresolved?.map((alert) => (
        <AlertCard key={alert.id} enrolmentId={enrolmentId} alert={alert} />
      ))}
    </Stack>
  );
}
