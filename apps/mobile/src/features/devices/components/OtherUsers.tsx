import type { Device } from '@mendalong/shared/contracts/devices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { FailureNotice } from '../../../components/ui/FailureNotice';
import { Stack } from '../../../components/ui/layout';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Text } from '../../../components/ui/Text';
import { useSpace } from '../../../store/hooks';
import type { Action } from '../../../store/useAction';
import { useAmounts } from '../../measurements/useAmounts';
import type { SentRecord } from '../sentRecord';

interface Props {
  device: Device;
  /** Those that were not taken for the patient's. */
  records: SentRecord[];
  choose: Action<[number]>;
}

/** Asks once which of a shared device's users is the patient, and after that says what it left out. */
export function OtherUsers({ device, records, choose }: Props): ReactElement {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const name = useSpace().patientName;
  const [isChoosing, setChoosing] = useState(device.userNumber === null);

  const latestByUser = new Map<number, SentRecord>();
  for (const record of records) if (record.user !== null) latestByUser.set(record.user, record);

  if (!isChoosing) {
    const facts = { count: records.length, name, number: device.userNumber };
    return (
      <Notice tone="info" message={t('transfer.ofOthers', facts)}>
        {latestByUser.size > 0 && (
          <Button
            small
            variant="plain"
            label={t('transfer.changeUser')}
            onPress={() => setChoosing(true)}
          />
        )}
      </Notice>
    );
  }
  return (
    <Stack>
      <Text variant="heading">{t('transfer.whichUser', { name })}</Text>
      <Text ink="secondary">{t('transfer.whyUser')}</Text>
      <FailureNotice failure={choose.failure} />
      <RowGroup>
        {[...latestByUser].map(([number, record]) => (
          <Row
            key={number}
            icon="person-outline"
            title={amounts.ofReport(record)}
            caption={t('transfer.user', { number })}
            onPress={() => choose.run(number)}
          />
        ))}
      </RowGroup>
      <LeaveGuard when={device.userNumber === null} />
    </Stack>
  );
}
