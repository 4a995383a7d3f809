import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { useToast } from '../../../components/ui/Toast';
import { setAvailability } from '../../../services/api/availability';
import { useStores } from '../../../store/hooks';
import { useAction } from '../../../store/useAction';

export function ComeBackButton(): ReactElement {
  const { t } = useTranslation();
  const { api, cache } = useStores();
  const showToast = useToast();
  const comeBack = useAction(async () => {
    await setAvailability(api, { isAway: false, coverId: null });
    cache.getState().markStale();
    showToast(t('availability.welcomeBack'));
  });
  return <ActionButton small label={t('availability.comeBack')} action={comeBack} />;
}
