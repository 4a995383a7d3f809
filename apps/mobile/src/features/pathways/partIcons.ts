import type { PathwayPart } from '@mendalong/shared/contracts/drafts';
import { CONTENT_ICONS } from '#components/contentIcons.ts';
import type { IconName } from '#components/ui/Icon.tsx';

export const PART_ICONS: Record<PathwayPart['kind'], IconName> = {
  pathway: 'map-outline',
  stage: 'flag-outline',
  task: 'checkbox-outline',
  ...CONTENT_ICONS,
  assessment: 'clipboard-outline',
  rule: 'notifications-outline',
  option: 'options-outline',
  target: 'locate-outline',
  keyMeasure: 'trending-up-outline',
  languages: 'language-outline',
};
