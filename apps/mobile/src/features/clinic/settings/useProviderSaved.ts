import type { Provider } from '@mendalong/shared/contracts/profile';
import { useTranslation } from 'react-i18next';
import { useToast } from '#components/ui/Toast.tsx';
import { useStores } from '#store/hooks.ts';

/** Takes the server's reply to a change, so that the whole app shows it at once. */
export function useProviderSaved(): (provider: Provider) => void {
  const { t } = useTranslation();
  const { session } = useStores();
  const showToast = useToast();

  return (provider) => {
    const { profile, takeProfile } = session.getState();
    if (profile?.provider.id !== provider.id) return;
    void takeProfile({ ...profile, provider });
    showToast(t('provider.saved'));
  };
}
