import { useEffect, useState } from 'react';
import { faultOf, type BluetoothFault } from '#services/bluetooth/bluetooth.ts';
import { searchForDevices, type NearbyDevice } from '#services/bluetooth/nearbyDevices.ts';
import { useStores } from '#store/hooks.ts';

interface Search {
  nearby: NearbyDevice[];
  isOver: boolean;
  fault: BluetoothFault | undefined;
}

/** Searches once, from when the component mounts. */
export function useDeviceSearch(): Search {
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

  const hasFoundNothing = isOver && nearby.length === 0;
  return { nearby, isOver, fault: fault ?? (hasFoundNothing ? 'notFound' : undefined) };
}
