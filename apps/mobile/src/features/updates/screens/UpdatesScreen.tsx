import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { memberUpdatesQuery } from '#services/api/updates.ts';
import { useSpace } from '#store/hooks.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { MemberUpdateCard } from '../components/MemberUpdateCard';

export function UpdatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { enrolmentId } = useSpace();
  return (
    <ListScreen
      source={usePagedData(memberUpdatesQuery(enrolmentId))}
      header={<Text variant="title">{t('updates.title')}</Text>}
      keyOf={(update) => update.id}
      renderItem={(update) => <MemberUpdateCard update={update} />}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('updates.emptyTitle')}
          body={t('updates.emptyBody')}
        />
      }
    />
  );
}
