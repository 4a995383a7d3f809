import type { ReactElement } from 'react';
import { Screen } from '#components/ui/Screen.tsx';
import { HealthStoreCard } from '#features/readings/healthStore/components/HealthStoreCard.tsx';
import { ImportedWarnings } from '#features/readings/healthStore/components/ImportedWarnings.tsx';
import { PairedDevices } from '../components/PairedDevices';
import { WaitingNotices } from '../components/WaitingNotices';
import { usePairedDevices } from '../usePairedDevices';

export function DevicesScreen(): ReactElement {
  const { refresh } = usePairedDevices();
  return (
    <Screen onRefresh={refresh}>
      <WaitingNotices />
      <PairedDevices />
      <ImportedWarnings />
      <HealthStoreCard />
    </Screen>
  );
}
