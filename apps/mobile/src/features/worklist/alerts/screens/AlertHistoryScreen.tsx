import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { PendingScreen } from '#components/ui/Screen.tsx';
import { alertsQuery } from '#services/api/alerts.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { AlertDetails } from '../components/AlertDetails';

/** With `alertIds`, only those alerts are shown. */
type Props = StaticScreenProps<{ enrolmentId: string; alertIds?: string[] }>;

export function AlertHistoryScreen({ route }: Props): ReactElement {
  const { enrolmentId, alertIds } = route.params;
  const { t } = useTranslation();
  const all = usePagedData(alertsQuery(enrolmentId));
  const wanted = alertIds && all.data?.filter(({ id }) => alertIds.includes(id));
  const isSearching = alertIds !== undefined && wanted?.length !== alertIds.length;

  // An old alert may be on a page that has not been loaded yet.
  const search = useEffectEvent(() => void (isSearching && all.loadMore?.()));
  useEffect(() => search(), [all.data]);

  if (isSearching) return <PendingScreen source={all} />;
  return (
    <ListScreen
      source={wanted ? { ...all, data: wanted, loadMore: undefined } : all}
      keyOf={(alert) => alert.id}
      renderItem={(alert) => (
        <Card>
          <AlertDetails enrolmentId={enrolmentId} alert={alert} />
        </Card>
      )}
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
