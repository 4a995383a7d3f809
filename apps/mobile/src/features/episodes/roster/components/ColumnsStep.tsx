import type { RosterColumn, RosterPreviewRequest } from '@mendalong/shared/contracts/rosters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { DateField } from '#components/ui/DateField.tsx';
import { Stack } from '#components/ui/layout.ts';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { AssigneeField } from '#features/episodes/enrolling/components/AssigneeField.tsx';
import { ChannelChips } from '#features/people/components/ChannelChips.tsx';
import { useAction } from '#store/useAction.ts';
import { usePhoneDate } from '#store/usePhoneDate.ts';
import { useRosterImport } from '../useRosterImport';
import { useRosterPathway } from '../useRosterPathway';
import { ColumnCard } from './ColumnCard';
import { StepHeading } from './StepHeading';

interface Props {
  roster: RosterPreviewRequest;
}

export function ColumnsStep({ roster }: Props): ReactElement {
  const { t } = useTranslation();
  const { setRoster, preview, discard } = useRosterImport();
  const check = useAction(() => preview());
  const source = useRosterPathway(roster.pathwayId);
  const pathway = source.data;
  if (!pathway) return <PendingScreen source={source} />;

  function match(position: number, chosen: RosterColumn): void {
    const columns = roster.columns.map((column, index) => (index === position ? chosen : column));
    setRoster({ ...roster, columns });
  }

  return (
    <Screen footer={<ActionButton label={t('roster.checkRows')} action={check} />}>
      <StepHeading
        title={t('roster.columnsTitle')}
        body={t('roster.columnsBody', { count: roster.rows.length, pathway: pathway.name })}
      />
      <Stack>
        {roster.headings.map((_heading, position) => (
          <ColumnCard
            key={position}
            roster={roster}
            position={position}
            pathway={pathway}
            onChange={(column) => match(position, column)}
          />
        ))}
      </Stack>
      <Defaults roster={roster} />
      <Button variant="plain" label={t('roster.anotherFile')} onPress={discard} />
    </Screen>
  );
}

/** The start date begins empty, so that a row with none is never started today by accident. */
function Defaults({ roster }: Props): ReactElement {
  const { t } = useTranslation();
  const today = usePhoneDate();
  const { setRoster } = useRosterImport();
  return (
    <>
      <Text variant="subheading">{t('roster.defaultsTitle')}</Text>
      <Stack $gap="xxs">
        <DateField
          label={t('enrol.startDate')}
          hint={t('roster.startDateHint')}
          opensAt={today}
          value={roster.startDate ?? ''}
          onChange={(startDate) => setRoster({ ...roster, startDate })}
        />
        {roster.startDate !== undefined && (
          <Button
            small
            variant="plain"
            label={t('roster.removeStartDate')}
            onPress={() => setRoster({ ...roster, startDate: undefined })}
          />
        )}
      </Stack>
      <AssigneeField
        value={roster.assigneeId}
        onChange={(assigneeId) => setRoster({ ...roster, assigneeId })}
      />
      <ChannelChips
        hint={t('roster.channelHint')}
        value={roster.channel}
        onChange={(channel) => setRoster({ ...roster, channel })}
      />
    </>
  );
}
