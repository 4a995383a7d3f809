import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Spinner } from '#components/ui/Pending.tsx';
import type { NearbyDevice } from '#services/bluetooth/nearbyDevices.ts';
import type { Action } from '#store/useAction.ts';
import { useDeviceSearch } from '../useDeviceSearch';
import { FaultHelp } from './FaultHelp';
import { NearbyList } from './NearbyList';
import { Waiting } from './Waiting';

interface Props {
  choose: Action<[NearbyDevice]>;
  onRetry: () => void;
}

export function DeviceSearch({ choose, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { nearby, isOver, fault } = useDeviceSearch();

  if (fault) return <FaultHelp fault={fault} onRetry={onRetry} />;
  if (nearby.length === 0) {
    return (
      <Waiting icon="bluetooth" title={t('devices.searching')} body={t('devices.howToPair')} />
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
