import type { PathwayPart } from '@mendalong/shared/contracts/drafts';
import type { IconName } from '../../components/ui/Icon';

export const PART_ICONS: Record<PathwayPart['kind'], IconName> = {
  pathway: 'map-outline',
  stage: 'flag-outline',
  task: 'checkbox-outline',
  article: 'book-outline',
  video: 'play-outline',
  assessment: 'clipboard-outline',
  rule: 'notifications-outline',
};
