import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useAnnouncement } from '#components/ui/useAnnouncement.ts';
import { useAmounts } from '#hooks/useAmounts.ts';
import type { HeldRecord } from '#store/deviceRecords.ts';
import { useSpace } from '#store/hooks.ts';
import type { Action } from '#store/useAction.ts';
import { useRecordCaption } from '../useRecordCaption';
import { DangerNotice } from './DangerNotice';

interface Props {
  record: HeldRecord;
  dangerous: HeldRecord[];
  answer: Action<[keptIds: string[]]>;
}

export function OneRecordQuestion({ record, dangerous, answer }: Props): ReactElement {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const captionOf = useRecordCaption();
  const { role, patientName } = useSpace();
  const title = t(`whose.isThis.${role}`, { name: patientName });
  useAnnouncement(title);

  return (
    <Screen>
      <DangerNotice dangerous={dangerous} />
      <Card>
        <Text variant="subheading">{title}</Text>
        <Text variant="title">{amounts.ofReport(record)}</Text>
        <Text ink="secondary">{captionOf(record)}</Text>
        {/* A clock that was never set, and an old reading in the memory, look the same. */}
        {!record.isDated && <Text>{t('whose.clockIsWrong')}</Text>}
        <ActionButton
          label={t('whose.yes')}
          action={{ ...answer, run: () => answer.run([record.id]) }}
        />
        <Button variant="tinted" label={t('whose.no')} onPress={() => answer.run([])} />
      </Card>
    </Screen>
  );
}
