import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { ConfirmButton } from '#components/ui/ConfirmButton.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useStores } from '#store/hooks.ts';
import { PHOTO_LOST, photosOf, type OutboxEntry } from '#store/outboxEntry.ts';
import { useAction } from '#store/useAction.ts';
import { DiscardButton } from './DiscardButton';

/** Why an entry or its photos were refused, and what the user can do about it. */
export function Refusal({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useStores();

  if (entry.answer?.status !== 'refused') return <RefusedPhotos entry={entry} />;
  return (
    <>
      <Notice tone="error" message={entry.answer.reason} />
      <SendAgainButton entry={entry} />
      <DiscardButton
        warning={t('outbox.discardBody')}
        onDiscard={() => outbox.getState().remove([entry])}
      />
    </>
  );
}

function RefusedPhotos({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useStores();
  const discard = useAction(() => outbox.getState().removeRefusedPhotos(entry));
  const photoIds = 'photoIds' in entry.record ? (entry.record.photoIds ?? []) : [];
  const messages = photosOf(entry).flatMap(({ id, answer }) => {
    if (answer?.status !== 'refused') return [];
    const reason = answer.code === PHOTO_LOST ? t('writing.photoLost') : answer.reason;
    return t('writing.photoRefused', { number: photoIds.indexOf(id) + 1, reason });
  });
  const count = messages.length;

  return (
    <>
      {messages.map((message) => (
        <Notice key={message} tone="error" message={message} />
      ))}
      <Text variant="small" ink="secondary">
        {t('writing.restWasSent')}
      </Text>
      <SendAgainButton entry={entry} />
      <ConfirmButton
        small
        label={t('writing.discardPhotos', { count })}
        question={{
          title: t('writing.discardPhotosTitle', { count }),
          body: t('writing.discardPhotosBody'),
          confirmLabel: t('writing.confirmDiscard'),
          action: discard,
        }}
      />
    </>
  );
}

function SendAgainButton({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useStores();
  return (
    <Button
      small
      variant="tinted"
      label={t('outbox.sendAgain')}
      onPress={() => outbox.getState().sendAgain(entry)}
    />
  );
}
