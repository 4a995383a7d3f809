import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import type { HeldRecord } from '#store/deviceRecords.ts';
import { useSpace } from '#store/hooks.ts';
import { useRecordCaption } from '../useRecordCaption';
import type { UserChange } from './ChangeUser';

interface Props {
  /** The patient's. */
  userNumber: number;
  /** Oldest first. */
  records: HeldRecord[];
  onChange: (change: UserChange) => void;
}

/** Says what was left out for its user number, and lets the patient's number be put right. */
export function OtherUsers({ userNumber, records, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const captionOf = useRecordCaption();
  const name = useSpace().patientName;
  const [isChoosing, setChoosing] = useState(false);

  const latestByUser = new Map<number, HeldRecord>();
  for (const record of records) if (record.user !== null) latestByUser.set(record.user, record);

  if (!isChoosing) {
    const facts = { count: records.length, name, number: userNumber };
    return (
      <Notice tone="info" message={t('whose.ofOthers', facts)}>
        {latestByUser.size > 0 && (
          <Button
            small
            variant="plain"
            label={t('whose.changeUser')}
            onPress={() => setChoosing(true)}
          />
        )}
      </Notice>
    );
  }
  return (
    <Stack>
      <Text variant="heading">{t('whose.whichUser', { name })}</Text>
      <Text ink="secondary">{t('whose.whyUser')}</Text>
      <RowGroup>
        {[...latestByUser].map(([number, record]) => (
          <Row
            key={number}
            icon="person-outline"
            title={amounts.ofReport(record)}
            caption={captionOf(record)}
            onPress={() => onChange({ from: userNumber, to: number })}
          />
        ))}
      </RowGroup>
    </Stack>
  );
}
