import { READING_OF_DEVICE, type PairedDevice } from '@mendalong/shared/contracts/devices';
import { kindOf } from '@mendalong/shared/readings/catalogue';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';
import { useCanMakeEntries } from '#store/hooks.ts';
import { RemoveDeviceButton } from './RemoveDeviceButton';
import { SharingRow } from './SharingRow';

export function DeviceCard({ device, lastReading }: PairedDevice): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const amounts = useAmounts();
  const canMakeEntries = useCanMakeEntries();
  return (
    <Card>
      <Row
        icon={kindOf(READING_OF_DEVICE[device.kind]).icon}
        title={device.name}
        caption={t(`devices.kind.${device.kind}`)}
        trailing={canMakeEntries && <RemoveDeviceButton device={device} />}
      />
      <Stack $gap="xxs" accessible>
        {lastReading && <Text variant="heading">{amounts.ofMeasurement(lastReading)}</Text>}
        <Text variant="small" ink="secondary">
          {lastReading
            ? t('devices.lastReading', { when: format.dateTime(lastReading.start) })
            : t('devices.noReadingYet', { date: format.dateOf(device.pairedAt) })}
        </Text>
      </Stack>
      {canMakeEntries && (
        <Button
          label={t('devices.takeReading')}
          spokenLabel={t('devices.takeReadingWith', { name: device.name })}
          onPress={() => navigation.navigate('TakeReading', { deviceId: device.id })}
        />
      )}
      {canMakeEntries && <SharingRow device={device} />}
    </Card>
  );
}
