import type { ContentItem } from '@mendalong/shared/contracts/pathways';
import type { IconName } from './ui/Icon';

export const CONTENT_ICONS: Record<ContentItem['kind'], IconName> = {
  article: 'book-outline',
  video: 'play-outline',
};
