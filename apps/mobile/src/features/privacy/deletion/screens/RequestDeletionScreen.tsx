import { DAYS_BEFORE_PURGE } from '@mendalong/shared/contracts/deletion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { ConfirmButton } from '#components/ui/ConfirmButton.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { eraseAndSignOut } from '#features/sync/eraseAndSignOut.ts';
import { requestDeletion } from '#services/api/deletion.ts';
import { useProfile, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';

export function RequestDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { user, provider } = useProfile();
  const audience = user.role === 'admin' ? 'staff' : user.role;

  const request = useAction(async () => {
    // Send waiting entries first, so that they are in the record if the deletion is cancelled.
    await stores.sender.sendNow();
    const { purgeAt } = await requestDeletion(stores.api);
    await eraseAndSignOut(stores);
    stores.session.getState().noteDeletion(purgeAt);
  });

  return (
    <Screen>
      <Text variant="heading">{t('deletion.heading')}</Text>
      <Stack>
        <Card>
          <Row icon="lock-closed-outline" tone="warning" title={t('deletion.now')} />
          <Text ink="secondary">{t(`deletion.nowBody.${audience}`)}</Text>
        </Card>
        <Card>
          <Row
            icon="arrow-undo-outline"
            title={t('deletion.meanwhile', { days: DAYS_BEFORE_PURGE })}
          />
          <Text ink="secondary">{t('deletion.meanwhileBody', { provider: provider.name })}</Text>
        </Card>
        <Card>
          <Row icon="trash-outline" tone="error" title={t('deletion.later')} />
          <Text ink="secondary">
            {t(`deletion.laterBody.${audience}`, { provider: provider.name })}
          </Text>
        </Card>
      </Stack>
      <ConfirmButton
        variant="filled"
        label={t('account.requestDeletion')}
        question={{
          title: t('deletion.confirmTitle'),
          body: t('deletion.confirmBody'),
          confirmLabel: t('deletion.confirm'),
          cancelLabel: t('deletion.keep'),
          action: request,
        }}
      />
    </Screen>
  );
}
