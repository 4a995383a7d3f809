import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Choice } from '#components/ui/Choice.tsx';
import { Stack } from '#components/ui/layout.ts';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useAnnouncement } from '#components/ui/useAnnouncement.ts';
import { useAmounts } from '#hooks/useAmounts.ts';
import type { HeldRecord } from '#store/deviceRecords.ts';
import { useSpace } from '#store/hooks.ts';
import type { Action } from '#store/useAction.ts';
import { usePairedDevices } from '../usePairedDevices';
import { useRecordCaption } from '../useRecordCaption';
import { DangerNotice } from './DangerNotice';

interface Props {
  /** Oldest first. */
  records: HeldRecord[];
  /** The only record that starts out ticked. */
  freshId: string | undefined;
  dangerous: HeldRecord[];
  answer: Action<[keptIds: string[]]>;
}

const idOf = ({ id }: HeldRecord): string => id;

export function RecordChecklist({ records, freshId, dangerous, answer }: Props): ReactElement {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const captionOf = useRecordCaption();
  const { role, patientName } = useSpace();
  const { refresh } = usePairedDevices();
  const [ticks, setTicks] = useState(freshId === undefined ? [] : [freshId]);
  const keptIds = records.map(idOf).filter((id) => ticks.includes(id));
  const users = [...new Set(records.map(({ user }) => user))];
  const hasGroups = users.length > 1 && records.length > users.length;
  const title = t(`whose.which.${role}`, { name: patientName });
  useAnnouncement(title);

  const tickOnly = (chosen: HeldRecord[]): void => setTicks(chosen.map(idOf));

  // The label also counts the unticked records, since they may be scrolled out of sight.
  function saveLabel(): string {
    const kept = keptIds.length;
    if (kept === 0) return t('whose.none');
    if (kept === records.length) return t('whose.saveAll', { kept });
    return t('whose.saveSome', { kept, leftOut: records.length - kept });
  }

  function renderRecord(record: HeldRecord): ReactElement {
    const isTicked = ticks.includes(record.id);
    const others = ticks.filter((id) => id !== record.id);
    const warning = dangerous.includes(record) ? `\n${t('whose.mayBeDangerous')}` : '';
    return (
      <Choice
        role="checkbox"
        label={amounts.ofReport(record)}
        caption={captionOf(record) + warning}
        isChosen={isTicked}
        onPress={() => setTicks(isTicked ? others : [...others, record.id])}
      />
    );
  }

  const header = (
    <>
      <Text variant="heading">{title}</Text>
      <DangerNotice dangerous={dangerous} />
      <Stack $gap="xs">
        <Text ink="secondary">{t('whose.howTo')}</Text>
        {records.some(({ isDated }) => !isDated) && <Text>{t('whose.clockIsWrong')}</Text>}
        {users.length === 1 && (
          <Button
            small
            variant="tinted"
            label={t('whose.tickAll')}
            onPress={() => tickOnly(records)}
          />
        )}
        {hasGroups &&
          users
            .filter((number) => number !== null)
            .sort((first, second) => first - second)
            .map((number) => (
              <Button
                key={number}
                small
                variant="tinted"
                label={t('whose.tickUser', { number })}
                onPress={() => tickOnly(records.filter(({ user }) => user === number))}
              />
            ))}
      </Stack>
    </>
  );

  return (
    <ListScreen
      source={{ data: [...records].reverse(), failure: undefined, refresh }}
      keyOf={idOf}
      renderItem={renderRecord}
      header={header}
      footer={
        <ActionButton
          variant={keptIds.length > 0 ? 'filled' : 'tinted'}
          label={saveLabel()}
          action={{ ...answer, run: () => answer.run(keptIds) }}
        />
      }
    />
  );
}
