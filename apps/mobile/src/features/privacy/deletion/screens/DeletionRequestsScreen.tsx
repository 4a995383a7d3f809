import { DAYS_BEFORE_PURGE } from '@mendalong/shared/contracts/deletion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { deletionRequestsQuery } from '#services/api/deletion.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { DeletionRequestCard } from '../components/DeletionRequestCard';

export function DeletionRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const requests = usePagedData(deletionRequestsQuery());
  const intro = <Text ink="secondary">{t('deletion.listIntro', { days: DAYS_BEFORE_PURGE })}</Text>;
  return (
    <ListScreen
      source={requests}
      keyOf={(request) => request.id}
      renderItem={(request) => <DeletionRequestCard request={request} />}
      header={requests.data?.length ? intro : null}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('deletion.emptyTitle')}
          body={t('deletion.emptyBody')}
        />
      }
    />
  );
}
