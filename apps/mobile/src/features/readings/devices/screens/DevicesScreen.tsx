import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Pending } from '#components/ui/Pending.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { HealthStoreCard } from '#features/readings/healthStore/components/HealthStoreCard.tsx';
import { ImportedWarnings } from '#features/readings/healthStore/components/ImportedWarnings.tsx';
import { useCanMakeEntries } from '#store/hooks.ts';
import { useRefreshInView } from '#store/useServerData.ts';
import { DeviceCard } from '../components/DeviceCard';
import { WaitingNotices } from '../components/WaitingNotices';
import { usePairedDevices } from '../usePairedDevices';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canMakeEntries = useCanMakeEntries();
  const paired = usePairedDevices();
  useRefreshInView(paired.refresh);

  return (
    <Screen onRefresh={paired.refresh}>
      <WaitingNotices />
      <Stack>
        {paired.data?.length === 0 ? (
          <EmptyState
            icon="bluetooth"
            title={t('devices.emptyTitle')}
            body={t(canMakeEntries ? 'devices.emptyBody' : 'devices.emptyForReader')}
          />
        ) : (
          <GroupLabel>{t('devices.paired')}</GroupLabel>
        )}
        {paired.data === undefined && <Pending source={paired} />}
        {paired.data?.map(({ device, lastReading }) => (
          <DeviceCard key={device.id} device={device} lastReading={lastReading} />
        ))}
        {canMakeEntries && (
          <Button
            variant={paired.data?.length ? 'tinted' : 'filled'}
            icon="add"
            label={t('devices.add')}
            onPress={() => navigation.navigate('AddDevice')}
          />
        )}
      </Stack>
      <ImportedWarnings />
      <HealthStoreCard />
    </Screen>
  );
}
