import type { Device } from '@mendalong/shared/contracts/devices';
import type { Measurement } from '@mendalong/shared/contracts/measurements';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useAnnouncement } from '#components/ui/useAnnouncement.ts';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';
import { useSpace } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useReadingsOfUser } from '../useReadingsOfUser';

export interface UserChange {
  from: number;
  to: number;
}

interface Props extends UserChange {
  device: Device;
  changeUser: (userNumber: number, withdrawn: Measurement[]) => Promise<void>;
  onClose: () => void;
}

const idOf = ({ id }: Measurement): string => id;

/** Shows the readings that a change of user takes out of the record, before it is made. */
export function ChangeUser({ device, from, to, changeUser, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();
  const showToast = useToast();
  const { readings, isPartial, refresh } = useReadingsOfUser(device, from);
  const facts = { name: useSpace().patientName, from, to, count: readings?.length ?? 0 };
  const title = t('whose.changeTitle', facts);
  useAnnouncement(title);

  const change = useAction(async () => {
    await changeUser(to, readings ?? []);
    showToast(t('whose.changed', facts));
    onClose();
  });

  const warning = isPartial ? t('whose.withdrawsUnseen', facts) : t('whose.withdraws', facts);
  const withdrawsAny = isPartial || facts.count > 0;
  return (
    <ListScreen
      source={{ data: readings, failure: undefined, refresh }}
      keyOf={idOf}
      renderItem={(reading) => (
        <Card>
          <Row title={amounts.ofMeasurement(reading)} caption={format.dateTime(reading.start)} />
        </Card>
      )}
      header={
        <>
          <Text variant="heading">{title}</Text>
          {withdrawsAny && <Notice tone="warning" message={`${warning} ${t('whose.isFinal')}`} />}
        </>
      }
      empty={<Text ink="secondary">{t('whose.noneToShow', facts)}</Text>}
      footer={
        <>
          <ActionButton
            tone={withdrawsAny ? 'error' : 'accent'}
            label={t(withdrawsAny ? 'whose.deleteAndChange' : 'whose.changeUser')}
            disabled={readings === undefined}
            action={change}
          />
          <Button variant="tinted" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    />
  );
}
