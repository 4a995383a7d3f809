import type { Dispatch } from '@mendalong/shared/contracts/dispatches';
import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Card } from '#components/ui/Card.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { DispatchSteps } from '#features/notifications/components/DispatchSteps.tsx';
import { sendTestAlert } from '#services/api/availability.ts';
import { useProfile, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';

export function TestAlertCard({ lastTest }: { lastTest: Dispatch | null }): ReactElement {
  const { t } = useTranslation();
  const { api, cache } = useStores();
  const sendTest = useAction(() => sendTestAlert(api).then(cache.getState().markStale));

  return (
    <Card>
      <Text variant="subheading">{t('availability.reachTitle')}</Text>
      <Text ink="secondary">{t('availability.reachInApp')}</Text>
      <FallbackAddresses />
      <Text ink="secondary">{t('availability.reachShared')}</Text>
      <Text ink="secondary">{t('availability.reachAgain')}</Text>
      <ActionButton
        small
        variant="tinted"
        icon="notifications-outline"
        label={t('availability.sendTest')}
        action={sendTest}
      />
      {lastTest && (
        <Stack $gap="xs" aria-live="polite">
          <GroupLabel>{t('availability.lastTest')}</GroupLabel>
          {lastTest.steps.length > 0 ? (
            <DispatchSteps steps={lastTest.steps} />
          ) : (
            <Text variant="small" ink="secondary">
              {t('availability.sending')}
            </Text>
          )}
        </Stack>
      )}
    </Card>
  );
}

function FallbackAddresses(): ReactElement {
  const { t } = useTranslation();
  const { user, provider, offersSms } = useProfile();
  const { email } = user;
  const phone = offersSms && user.phone && formatPhone(user.phone, provider.country);
  if (phone && email) {
    return <Text ink="secondary">{t('availability.reachByBoth', { phone, email })}</Text>;
  }
  if (phone) return <Text ink="secondary">{t('availability.reachBySms', { phone })}</Text>;
  if (email) return <Text ink="secondary">{t('availability.reachByEmail', { email })}</Text>;
  return <Notice tone="warning" message={t('availability.noFallback')} />;
}
