import { useTranslation } from 'react-i18next';

/** A message in one line: its words, or the number of its photos if it has no words. */
export function useGist(): (message: { body: string; photos?: unknown[] }) => string {
  const { t } = useTranslation();
  return ({ body, photos = [] }) =>
    body === '' ? t('writing.photos', { count: photos.length }) : body;
}
