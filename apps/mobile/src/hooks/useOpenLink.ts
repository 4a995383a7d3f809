import { useTranslation } from 'react-i18next';
import { useToast } from '#components/ui/Toast.tsx';
import { useStores } from '#store/hooks.ts';

/** Opens the address outside the app, and says so if the phone cannot. */
export function useOpenLink(url: string): () => void {
  const { t } = useTranslation();
  const { system } = useStores().device;
  const showToast = useToast();
  return () => {
    system.openUrl(url).catch(() => showToast(t('common.linkFailed'), 'error'));
  };
}
