import type { Availability } from '@mendalong/shared/contracts/availability';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Choice } from '#components/ui/Choice.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { setAvailability } from '#services/api/availability.ts';
import { useProfile, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';

interface Props {
  availability: Availability;
  onClose: () => void;
}

export function CoverSheet({ availability, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { api, cache } = useStores();
  const { user } = useProfile();
  const [chosenId, setChosenId] = useState(availability.coverId);
  const candidates = availability.colleagues.filter(({ isAway }) => !isAway);
  const coverId = candidates.find(({ id }) => id === chosenId)?.id ?? null;

  const handOver = useAction(async () => {
    await setAvailability(api, { isAway: true, coverId }).finally(cache.getState().markStale);
    onClose();
  });

  return (
    <Sheet title={t('availability.coverTitle')} onClose={onClose}>
      <Text ink="secondary">{t('availability.coverBody')}</Text>
      {availability.outOfHours?.onCallId === user.id && (
        <Notice tone="warning" message={t('availability.coverIsOnCall')} />
      )}
      <Stack $gap="xs" role="radiogroup" aria-label={t('availability.coverTitle')}>
        {candidates.map(({ id, name }) => (
          <Choice
            key={id}
            role="radio"
            label={name}
            isChosen={id === coverId}
            onPress={() => setChosenId(id)}
          />
        ))}
        <Choice
          role="radio"
          label={t('availability.admins')}
          isChosen={coverId === null}
          onPress={() => setChosenId(null)}
        />
      </Stack>
      <ActionButton label={t('availability.handOver')} action={handOver} />
    </Sheet>
  );
}
