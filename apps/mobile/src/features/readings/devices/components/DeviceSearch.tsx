import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Spinner } from '#components/ui/Pending.tsx';
import { faultOf, type BluetoothFault } from '#services/bluetooth/bluetooth.ts';
import { searchForDevices, type NearbyDevice } from '#services/bluetooth/nearbyDevices.ts';
import { useStores } from '#store/hooks.ts';
import type { Action } from '#store/useAction.ts';
import { FaultHelp } from './FaultHelp';
import { NearbyList } from './NearbyList';
import { BluetoothProgress } from './BluetoothProgress';

interface Props {
  choose: Action<[NearbyDevice]>;
  onRetry: () => void;
}

/** Searches once, from when it mounts. */
export function DeviceSearch({ choose, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { bluetooth } = useStores().device;
  const [nearby, setNearby] = useState<NearbyDevice[]>([]);
  const [isOver, setOver] = useState(false);
  const [fault, setFault] = useState<BluetoothFault>();

  useEffect(() => {
    const search = new AbortController();
    const onNearby = (found: NearbyDevice): void => setNearby((before) => [...before, found]);
    searchForDevices(bluetooth, { onNearby, signal: search.signal })
      .catch((error) => setFault(faultOf(error)))
      .finally(() => setOver(true));
    return () => search.abort();
  }, [bluetooth]);

  if (fault) return <FaultHelp fault={fault} onRetry={onRetry} />;
  if (isOver && nearby.length === 0) return <FaultHelp fault="notFound" onRetry={onRetry} />;
  if (nearby.length === 0) {
    return (
      <BluetoothProgress
        icon="bluetooth"
        title={t('devices.searching')}
        body={t('devices.howToPair')}
      />
    );
  }
  return (
    <>
      <NearbyList label={t('devices.chooseYours')} nearby={nearby} choose={choose} />
      {isOver ? (
        <Button variant="tinted" label={t('devices.searchAgain')} onPress={onRetry} />
      ) : (
        <Spinner />
      )}
    </>
  );
}
