import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { WriteCard } from '#features/help/components/WriteCard.tsx';
import { memberUpdatesQuery } from '#services/api/updates.ts';
import { useSpace } from '#store/hooks.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { MemberUpdateCard } from '../components/MemberUpdateCard';
import { UnfinishedMessages } from '../components/UnfinishedMessages';
import { useWithOwnThreads } from '../ownWriting';

export function UpdatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { enrolmentId } = useSpace();
  const feed = usePagedData(memberUpdatesQuery(enrolmentId));
  const threads = useWithOwnThreads(feed.data);
  return (
    <ListScreen
      source={{ ...feed, data: threads }}
      header={
        <>
          <Text variant="title">{t('updates.title')}</Text>
          <UnfinishedMessages />
          <WriteCard />
        </>
      }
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
