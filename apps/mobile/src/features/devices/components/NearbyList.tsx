import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../../components/ui/FailureNotice';
import { Stack } from '../../../components/ui/layout';
import { Row } from '../../../components/ui/Row';
import { RowGroup } from '../../../components/ui/RowGroup';
import { isSameDevice, type NearbyDevice } from '../../../services/bluetooth/nearbyDevices';
import type { Action } from '../../../store/useAction';
import { TYPE_ICONS } from '../../measurements/typeIcons';
import { usePairedDevices } from '../usePairedDevices';

interface Props {
  label: string;
  nearby: NearbyDevice[];
  choose: Action<[NearbyDevice]>;
}

export function NearbyList({ label, nearby, choose }: Props): ReactElement {
  const { t } = useTranslation();
  const paired = usePairedDevices().data ?? [];
  return (
    <Stack>
      <FailureNotice failure={choose.failure} />
      <RowGroup label={label}>
        {nearby.map((found) => {
          const kind = t(`devices.kind.${found.kind}`);
          const isPaired = paired.some(({ device }) => isSameDevice(device, found));
          return (
            <Row
              key={found.bleId}
              icon={TYPE_ICONS[found.kind]}
              tone={isPaired ? 'neutral' : 'accent'}
              title={found.name ?? kind}
              caption={isPaired ? t('devices.alreadyAdded') : kind}
              onPress={isPaired ? undefined : () => choose.run(found)}
            />
          );
        })}
      </RowGroup>
    </Stack>
  );
}
