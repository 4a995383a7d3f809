import type { EpisodeEvent } from '@mendalong/shared/contracts/episodeHistory';
import type { IconName } from '#components/ui/Icon.tsx';

export const EVENT_ICONS: Record<EpisodeEvent['kind'], IconName> = {
  recording_began: 'time-outline',
  enrolled: 'person-add-outline',
  joined: 'phone-portrait-outline',
  stage_entered: 'flag-outline',
  stage_renamed: 'create-outline',
  stage_moved: 'git-branch-outline',
  returned_to_schedule: 'return-up-back-outline',
  start_date_changed: 'calendar-outline',
  start_time_changed: 'time-outline',
  plan_changed: 'create-outline',
  paused: 'pause-outline',
  resumed: 'play-outline',
  handed_over: 'swap-horizontal-outline',
  readmitted: 'bed-outline',
  readmission_taken_back: 'arrow-undo-outline',
  discharge_reason_changed: 'create-outline',
  discharged: 'exit-outline',
};
