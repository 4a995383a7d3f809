import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '#components/ui/ButtonRow.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { CareTeamButton } from '#features/help/components/CareTeamButton.tsx';
import { EmergencyButton } from '#features/help/components/EmergencyButton.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useFormat } from '#localization/useFormat.ts';
import type { HeldRecord } from '#store/deviceRecords.ts';
import { useProfile } from '#store/hooks.ts';

interface Props {
  /** Oldest first. */
  dangerous: HeldRecord[];
  children?: ReactNode;
}

/** Warns of a dangerous reading that is not saved for any patient, and so has raised no alert. */
export function DangerNotice({ dangerous, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const amounts = useAmounts();
  const { provider } = useProfile();
  const latest = dangerous.at(-1);
  if (!latest) return null;

  const amount = amounts.ofReport(latest);
  const reading = latest.isDated ? `${amount} (${format.dateTime(latest.measuredAt)})` : amount;
  return (
    <Notice tone="error" message={t('whose.danger', { count: dangerous.length, reading })}>
      {children}
      <ButtonRow>
        <EmergencyButton small phone={provider.emergencyPhone} />
        <CareTeamButton small tone="error" label={t('help.callCareTeam')} phones={provider} />
      </ButtonRow>
      <Text variant="small">{t('help.notADiagnosis')}</Text>
    </Notice>
  );
}
