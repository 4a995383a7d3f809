import { READING_OF_DEVICE } from '@mendalong/shared/contracts/devices';
import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import { kindOf } from '@mendalong/shared/readings/catalogue';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { usePairedDevices } from '../usePairedDevices';
import { DevicesRow } from './DevicesRow';

/** The ways to log this type without typing. */
export function DeviceShortcuts({ type }: { type: MeasurementType }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ofType = usePairedDevices().data?.filter(
    ({ device }) => READING_OF_DEVICE[device.kind] === type
  );
  return (
    <RowGroup>
      {ofType?.map(({ device }) => (
        <Row
          key={device.id}
          icon={kindOf(type).icon}
          title={t('devices.takeReading')}
          caption={device.name}
          onPress={() => navigation.navigate('TakeReading', { deviceId: device.id })}
        />
      ))}
      <DevicesRow />
    </RowGroup>
  );
}
