import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ListScreen } from '../../../components/ui/ListScreen';
import { Text } from '../../../components/ui/Text';
import { memberUpdatesQuery } from '../../../services/api/updates';
import { useSpace } from '../../../store/hooks';
import { usePagedData } from '../../../store/usePagedData';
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
