import type { OutOfRangeReport } from '@mendalong/shared/contracts/measurements';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { CareTeamButton } from '#features/help/components/CareTeamButton.tsx';
import { EmergencyButton } from '#features/help/components/EmergencyButton.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useProfile } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useEntryWriter } from '../useEntryWriter';
import { ReadingAdvice } from './ReadingAdvice';

interface Props {
  report: OutOfRangeReport;
  onReported?: () => void;
  onClose: () => void;
}

/** A number outside the limits is usually a typing mistake, but may be an emergency. */
export function OutOfRangeSheet({ report, onReported, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { provider } = useProfile();
  const writer = useEntryWriter();
  const [clientId, setClientId] = useState<string>();
  const reading = useAmounts().named(report);

  const sendReport = useAction(async () => {
    setClientId(await writer.report(report));
    onReported?.();
  });

  if (clientId !== undefined) {
    return (
      <Sheet title={reading} step="reported" onClose={onClose}>
        <ReadingAdvice clientIds={[clientId]} onDone={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={reading} onClose={onClose}>
      <Notice tone="error" message={t('entry.outOfRange')} />
      <Text variant="small" ink="secondary">
        {t('help.notADiagnosis')}
      </Text>
      <Button label={t('entry.measureAgain')} onPress={onClose} />
      <ActionButton
        variant="tinted"
        icon="send"
        label={t('entry.tellCareTeam')}
        action={sendReport}
      />
      <CareTeamButton variant="tinted" label={t('help.callCareTeam')} phones={provider} />
      <EmergencyButton variant="plain" phone={provider.emergencyPhone} />
    </Sheet>
  );
}
