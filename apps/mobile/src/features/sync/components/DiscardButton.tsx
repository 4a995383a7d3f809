import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '#components/ui/ConfirmButton.tsx';
import { useAction } from '#store/useAction.ts';

interface Props {
  warning: string;
  onDiscard: () => Promise<void>;
}

export function DiscardButton({ warning, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  const discard = useAction(onDiscard);

  return (
    <ConfirmButton
      small
      label={t('outbox.discard')}
      question={{
        title: t('outbox.discardTitle'),
        body: warning,
        confirmLabel: t('outbox.confirmDiscard'),
        action: discard,
      }}
    />
  );
}
