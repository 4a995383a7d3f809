import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui/Screen';
import { PairedDevices } from '../components/PairedDevices';

export function DevicesScreen(): ReactElement {
  return (
    <Screen>
      <PairedDevices />
    </Screen>
  );
}
