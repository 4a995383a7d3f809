import type { LibraryItem } from '@mendalong/shared/contracts/library';
import { readingMinutes } from '@mendalong/shared/rules/library';
import { useTranslation } from 'react-i18next';

/** How long an item takes, such as "2 min read" or "45 sec". Null for a video of unknown length. */
export function useLength(item: LibraryItem): string | null {
  const { t } = useTranslation();
  if (item.kind === 'article') return t('library.readingTime', { minutes: readingMinutes(item) });

  const seconds = item.video?.seconds;
  if (seconds === undefined) return null;
  if (seconds < 60) return t('video.seconds', { seconds });
  return t('video.minutes', { minutes: Math.round(seconds / 60) });
}
