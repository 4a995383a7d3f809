import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { alertsQuery } from '#services/api/alerts.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { AlertCard } from '../components/AlertCard';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function AlertHistoryScreen({ route }: Props): ReactElement {
  const { enrolmentId } = route.params;
  const { t } = useTranslation();
  return (
    <ListScreen
      source={usePagedData(alertsQuery(enrolmentId))}
      keyOf={(alert) => alert.id}
      renderItem={(alert) => <AlertCard enrolmentId={enrolmentId} alert={alert} />}
      empty={
        <EmptyState
          icon="notifications-outline"
          title={t('alerts.emptyTitle')}
          body={t('alerts.emptyBody')}
        />
      }
    />
  );
}
