import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { LinkCard } from '#components/ui/LinkCard.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { draftsQuery } from '#services/api/drafts.ts';
import { useServerData } from '#store/useServerData.ts';
import { StatusBadges } from '../components/StatusBadges';
import { PART_ICONS } from '../partIcons';

export function PathwaysScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      source={useServerData(draftsQuery())}
      keyOf={(pathway) => pathway.id}
      renderItem={(pathway) => (
        <LinkCard
          icon={PART_ICONS.pathway}
          tone={pathway.isRetired ? 'neutral' : 'accent'}
          title={pathway.name}
          caption={pathway.treatment || undefined}
          onPress={() => navigation.navigate('PathwayEditor', { pathwayId: pathway.id })}
        >
          <StatusBadges pathway={pathway} />
        </LinkCard>
      )}
      empty={
        <EmptyState
          icon={PART_ICONS.pathway}
          title={t('pathways.emptyTitle')}
          body={t('pathways.emptyBody')}
        />
      }
      footer={
        <Button
          icon="add"
          label={t('pathways.new')}
          onPress={() => navigation.navigate('NewPathway', {})}
        />
      }
    />
  );
}
