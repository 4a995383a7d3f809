import type { DashboardRow } from '@mendalong/shared/contracts/dashboard';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '#components/ui/Button.tsx';
import { Inline, Spread } from '#components/ui/layout.ts';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { FailingMessagesNotice } from '#features/notifications/components/FailingMessagesNotice.tsx';
import { NotificationsOffNotice } from '#features/notifications/components/NotificationsOffNotice.tsx';
import { ProviderLogo } from '#features/people/components/ProviderLogo.tsx';
import { AwayNotice } from '#features/staff/availability/components/AwayNotice.tsx';
import { OnCallLine } from '#features/staff/availability/components/OnCallLine.tsx';
import { BroadcastButton } from '#features/updates/components/BroadcastButton.tsx';
import { dashboardQuery } from '#services/api/dashboard.ts';
import { useCache, useProfile } from '#store/hooks.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { ListControls } from '../components/ListControls';
import { NoPatients } from '../components/NoPatients';
import { PatientRow } from '../components/PatientRow';
import { RowFrame } from '../components/RowFrame';
import { UnreachedNotice } from '../components/UnreachedNotice';
import { useDashboardFilter } from '../useDashboardFilter';
import { useIsNarrow } from '../useIsNarrow';

const keyOf = (patient: DashboardRow): string => patient.enrolmentId;

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { provider, user } = useProfile();
  const isNarrow = useIsNarrow();
  const markStale = useCache((cache) => cache.markStale);
  const controls = useDashboardFilter();
  const { filter } = controls;
  const patients = usePagedData(dashboardQuery(filter));

  const refreshWithTiles = (): Promise<void> => {
    markStale();
    return patients.refresh();
  };

  const renderRow = (patient: DashboardRow, position: number): ReactElement => {
    const isLeading = patient.hasUnacknowledgedHigh;
    const sharesCard = (other?: DashboardRow): boolean =>
      other?.hasUnacknowledgedHigh === isLeading;
    return (
      <RowFrame
        isLeading={isLeading}
        isFirst={!sharesCard(patients.data?.[position - 1])}
        isLast={!sharesCard(patients.data?.[position + 1])}
      >
        <PatientRow patient={patient} isSearchResult={filter.search !== undefined} />
      </RowFrame>
    );
  };

  const header = (
    <>
      <Spread $gap="xxs">
        <Inline $gap="xs">
          {!isNarrow && <ProviderLogo provider={provider} size={36} />}
          <View style={{ flexShrink: 1 }}>
            <Text variant="title">{t('dashboard.title')}</Text>
            <OnCallLine />
          </View>
        </Inline>
        <Inline $gap="xxs">
          <BroadcastButton filter={filter} />
          <Button
            small
            variant="tinted"
            icon="add"
            label={t('dashboard.enrol')}
            onPress={() => navigation.navigate('EnrolPatient')}
          />
        </Inline>
      </Spread>
      {user.role === 'admin' && <FailingMessagesNotice />}
      <NotificationsOffNotice />
      <AwayNotice />
      <UnreachedNotice scope={filter.scope} />
      <ListControls controls={controls} />
    </>
  );

  return (
    <ListScreen
      source={{ ...patients, refresh: refreshWithTiles }}
      keyOf={keyOf}
      renderItem={renderRow}
      layout="dense"
      header={header}
      // An empty list that could not be refreshed must not read as "nobody needs you".
      empty={patients.failure === undefined ? <NoPatients controls={controls} /> : undefined}
    />
  );
}
