import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ListScreen } from '../../../components/ui/ListScreen';
import { Row } from '../../../components/ui/Row';
import { draftsQuery } from '../../../services/api/drafts';
import { useServerData } from '../../../store/useServerData';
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
        <Card>
          <Row
            icon={PART_ICONS.pathway}
            tone={pathway.isRetired ? 'neutral' : 'accent'}
            title={pathway.name}
            caption={pathway.treatment || undefined}
            onPress={() => navigation.navigate('PathwayEditor', { pathwayId: pathway.id })}
          />
          <StatusBadges pathway={pathway} />
        </Card>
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
