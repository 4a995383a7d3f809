import type { DispatchStep } from '@mendalong/shared/contracts/dispatches';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '#components/ui/Icon.tsx';
import { Fill, Inline, Spread, Stack } from '#components/ui/layout.ts';
import { Text, type Ink } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';

const LOOKS: Record<DispatchStep['outcome'], { name: IconName; ink: Ink }> = {
  push_sent: { name: 'notifications-outline', ink: 'secondary' },
  push_shown: { name: 'checkmark-done-outline', ink: 'success' },
  push_failed: { name: 'alert-circle-outline', ink: 'error' },
  sms: { name: 'chatbox-outline', ink: 'secondary' },
  email: { name: 'mail-outline', ink: 'secondary' },
  fallback_failed: { name: 'alert-circle-outline', ink: 'error' },
};

/** How and when one person was told. */
export function DispatchSteps({ steps }: { steps: DispatchStep[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack $gap="xxs">
      {steps.map(({ outcome, at }) => (
        <Inline key={outcome} $gap="xs">
          <Icon {...LOOKS[outcome]} size={18} />
          <Fill>
            <Spread $gap="xxs">
              <Text variant="small" ink={LOOKS[outcome].ink}>
                {t(`dispatches.outcome.${outcome}`)}
              </Text>
              <Text variant="small" ink="secondary">
                {format.dateTime(at)}
              </Text>
            </Spread>
          </Fill>
        </Inline>
      ))}
    </Stack>
  );
}
