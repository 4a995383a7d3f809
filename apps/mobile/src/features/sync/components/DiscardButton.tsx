import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { useAction } from '#store/useAction.ts';

interface Props {
  warning: string;
  onDiscard: () => Promise<void>;
}

export function DiscardButton({ warning, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const discard = useAction(onDiscard);

  return (
    <>
      <Button
        small
        variant="plain"
        tone="error"
        label={t('outbox.discard')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('outbox.discardTitle')}
          body={warning}
          confirmLabel={t('outbox.confirmDiscard')}
          action={discard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
