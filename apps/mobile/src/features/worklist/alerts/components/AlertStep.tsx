import type { AlertEvent } from '@mendalong/shared/contracts/alertHistory';
import type { Alert } from '@mendalong/shared/contracts/alerts';
import { describeStep, describeStepTime } from '@mendalong/shared/text/alertWords';
import type { ReactElement } from 'react';
import { LeadingIcon, type IconName } from '#components/ui/Icon.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { Text, type Ink } from '#components/ui/Text.tsx';
import { useReader } from '#hooks/useReader.ts';

export const STEP_LOOKS: Record<AlertEvent['kind'], { name: IconName; ink: Ink }> = {
  acknowledged: { name: 'eye-outline', ink: 'secondary' },
  reopened: { name: 'refresh-outline', ink: 'warning' },
  resolved: { name: 'checkmark-circle-outline', ink: 'success' },
  recovered: { name: 'checkmark-circle-outline', ink: 'success' },
  noted: { name: 'create-outline', ink: 'secondary' },
  called: { name: 'call-outline', ink: 'secondary' },
};

export function AlertStep({ alert, event }: { alert: Alert; event: AlertEvent }): ReactElement {
  const reader = useReader();
  return (
    <Inline accessible $gap="xs" style={{ alignItems: 'flex-start' }}>
      <LeadingIcon {...STEP_LOOKS[event.kind]} size={20} />
      <Fill>
        <Text variant="label">{describeStep(event, reader)}</Text>
        <Text variant="small" ink="secondary">
          {describeStepTime(alert, event, reader)}
        </Text>
        {event.note !== null && <Text>{event.note}</Text>}
      </Fill>
    </Inline>
  );
}
