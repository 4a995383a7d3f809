import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui/Screen';
import { HealthStoreCard } from '../../healthStore/components/HealthStoreCard';
import { ImportedWarnings } from '../../healthStore/components/ImportedWarnings';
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
