import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { setAvailability } from '#services/api/availability.ts';

export function ComeBackButton(): ReactElement {
  const { t } = useTranslation();
  const comeBack = useConfirmedChange({
    send: (api) => setAvailability(api, { isAway: false, coverId: null }),
    doneMessage: t('availability.welcomeBack'),
  });
  return <ActionButton small label={t('availability.comeBack')} action={comeBack} />;
}
