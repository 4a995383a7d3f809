import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { IconName } from '#components/ui/Icon.tsx';

export const TYPE_ICONS: Record<MeasurementType, IconName> = {
  steps: 'footsteps-outline',
  sleep: 'moon-outline',
  heart_rate: 'heart-outline',
  blood_pressure: 'pulse-outline',
  weight: 'scale-outline',
  glucose: 'water-outline',
};
