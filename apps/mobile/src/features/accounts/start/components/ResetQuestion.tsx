import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useStores } from '#store/hooks.ts';
import type { Loss } from '#store/recovery.ts';
import { useAction } from '#store/useAction.ts';

interface Props {
  loss: Loss;
  onReset: () => void;
  onCancel: () => void;
}

export function ResetQuestion({ loss, onReset, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const { recovery } = useStores();
  const reset = useAction(() => recovery.getState().reset().then(onReset));

  return (
    <Stack $gap="md">
      <Text variant="heading">{t('recovery.question')}</Text>
      {loss.of === 'signIn' && <Text>{t('recovery.entriesKept')}</Text>}
      {loss.of === 'everything' && (
        <>
          {loss.mostUnsent > 0 ? (
            <Notice tone="warning" message={t('recovery.unsent', { count: loss.mostUnsent })} />
          ) : (
            <Text>{t('recovery.noUnsent')}</Text>
          )}
          <Text>{t('recovery.everythingLost')}</Text>
          <Text>{t('recovery.sentIsSafe')}</Text>
        </>
      )}
      <Text>{t('recovery.signInLost')}</Text>
      <ActionButton
        tone="error"
        label={t('recovery.confirm')}
        action={{ ...reset, failure: reset.failure && t('recovery.failed') }}
      />
      <Button variant="tinted" label={t('common.cancel')} onPress={onCancel} />
    </Stack>
  );
}
