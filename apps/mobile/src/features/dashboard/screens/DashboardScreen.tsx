import type { DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Inline, Spread } from '../../../components/ui/layout';
import { ListScreen } from '../../../components/ui/ListScreen';
import { Text } from '../../../components/ui/Text';
import { dashboardQuery } from '../../../services/api/dashboard';
import { useProfile } from '../../../store/hooks';
import { usePagedData } from '../../../store/usePagedData';
import { ProviderLogo } from '../../provider/components/ProviderLogo';
import { DashboardFilters } from '../components/DashboardFilters';
import { PatientRow } from '../components/PatientRow';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { provider } = useProfile();
  const [filter, setFilter] = useState<DashboardFilter>({});
  const patients = usePagedData(dashboardQuery(filter));

  const header = (
    <>
      <Spread>
        <Inline>
          <ProviderLogo provider={provider} size={44} />
          <Text variant="title">{t('dashboard.title')}</Text>
        </Inline>
        <Button
          small
          icon="add"
          label={t('dashboard.enrol')}
          onPress={() => navigation.navigate('EnrolPatient')}
        />
      </Spread>
      <DashboardFilters filter={filter} onChange={setFilter} />
    </>
  );

  const empty = Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon="funnel-outline"
      title={t('dashboard.noMatchTitle')}
      body={t('dashboard.noMatchBody')}
    >
      <Button variant="tinted" label={t('dashboard.clearFilters')} onPress={() => setFilter({})} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('dashboard.emptyTitle')}
      body={t('dashboard.emptyBody')}
    />
  );

  return (
    <ListScreen
      source={patients}
      keyOf={(patient) => patient.enrolmentId}
      renderItem={(patient) => <PatientRow patient={patient} />}
      header={header}
      empty={empty}
    />
  );
}
