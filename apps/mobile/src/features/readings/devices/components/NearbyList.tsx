import { READING_OF_DEVICE } from '@mendalong/shared/contracts/devices';
import { kindOf } from '@mendalong/shared/readings/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { isSameDevice, type NearbyDevice } from '#services/bluetooth/nearbyDevices.ts';
import type { Action } from '#store/useAction.ts';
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
              icon={kindOf(READING_OF_DEVICE[found.kind]).icon}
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
