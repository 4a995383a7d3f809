import type { DeletionRequest } from '@mendalong/shared/contracts/deletion';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { Fact } from '#components/ui/Fact.tsx';
import { Row } from '#components/ui/Row.tsx';
import { AddressFacts } from '#features/people/components/AddressFacts.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { useFormat } from '#localization/useFormat.ts';
import { cancelDeletion } from '#services/api/deletion.ts';

export function DeletionRequestCard({ request }: { request: DeletionRequest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isConfirming, setConfirming] = useState(false);
  const { name } = request;

  const cancel = useConfirmedChange({
    send: (api) => cancelDeletion(api, request.id),
    doneMessage: t('deletion.cancelled', { name }),
    onDone: () => setConfirming(false),
  });

  return (
    <Card>
      <Row
        icon="trash-outline"
        tone="warning"
        title={name}
        caption={t(`account.roles.${request.role}`)}
      />
      <AddressFacts person={request} />
      <Fact label={t('deletion.requested')} value={format.dateOf(request.requestedAt)} />
      <Fact label={t('deletion.erased')} value={format.dateOf(request.purgeAt)} />
      <Button
        small
        variant="tinted"
        icon="arrow-undo-outline"
        label={t('deletion.cancel')}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.cancelTitle', { name })}
          body={t('deletion.cancelBody')}
          confirmLabel={t('deletion.cancelConfirm')}
          cancelLabel={t('deletion.cancelKeep')}
          tone="accent"
          action={cancel}
          onClose={() => setConfirming(false)}
        />
      )}
    </Card>
  );
}
