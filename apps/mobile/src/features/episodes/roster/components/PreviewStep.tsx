import type { RosterPreviewRequest } from '@mendalong/shared/contracts/rosters';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { Fact } from '#components/ui/Fact.tsx';
import { Stack, Wrap } from '#components/ui/layout.ts';
import { useFormat } from '#localization/useFormat.ts';
import type { RosterRow } from '#store/rosterRows.ts';
import { useRosterImport } from '../useRosterImport';
import { useRosterPathway } from '../useRosterPathway';
import { RowList } from './RowList';
import { StepHeading } from './StepHeading';

interface Props {
  roster: RosterPreviewRequest;
  rows: RosterRow[];
}

export function PreviewStep({ roster, rows }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { setRoster, send, discard } = useRosterImport();
  const pathway = useRosterPathway(roster.pathwayId).data;
  const [isAsking, setAsking] = useState(false);
  const ticked = rows.filter((row) => row.isTicked);
  const count = ticked.length;
  const byEmail = ticked.filter(({ request }) => request?.channel === 'email').length;
  const figures = [
    { label: t('roster.byEmail'), figure: byEmail },
    { label: t('roster.bySms'), figure: count - byEmail },
    { label: t('roster.notIncluded'), figure: rows.length - count },
  ].filter(({ figure }) => figure > 0);

  const header = (
    <Stack $gap="xs">
      <StepHeading title={t('roster.previewTitle')} body={t('roster.previewBody')} />
      <Wrap $gap="xs">
        <Button
          small
          variant="tinted"
          label={t('roster.backToColumns')}
          onPress={() => setRoster(roster)}
        />
        <Button small variant="tinted" label={t('roster.anotherFile')} onPress={discard} />
      </Wrap>
    </Stack>
  );
  const footer = (
    <Button
      label={count > 0 ? t('roster.enrol', { count }) : t('roster.nobodyToEnrol')}
      disabled={count === 0}
      onPress={() => setAsking(true)}
    />
  );
  return (
    <>
      <RowList rows={rows} header={header} footer={footer} />
      {isAsking && (
        <ConfirmSheet
          tone="accent"
          title={t('roster.confirmTitle', { count })}
          body={t('roster.confirmBody')}
          confirmLabel={t('roster.confirm', { count })}
          action={{ run: () => void send() }}
          onClose={() => setAsking(false)}
        >
          {pathway && <Fact label={t('enrol.pathway')} value={pathway.name} />}
          {figures.map(({ label, figure }) => (
            <Fact key={label} label={label} value={format.number(figure)} />
          ))}
        </ConfirmSheet>
      )}
    </>
  );
}
