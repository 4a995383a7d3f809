import { languageOf } from '@mendalong/shared/text/language';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '#hooks/useOpenLink.ts';
import { useStores } from '#store/hooks.ts';

/** The page opens in the app's language, which may not be the browser's. */
export function useOpenPrivacyPolicy(): () => void {
  const { i18n } = useTranslation();
  const { apiUrl } = useStores().device;
  return useOpenLink(`${apiUrl}/privacy?language=${languageOf(i18n.language)}`);
}
