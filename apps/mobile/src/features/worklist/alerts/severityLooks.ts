import type { Severity } from '@mendalong/shared/contracts/alertRules';
import type { IconName } from '#components/ui/Icon.tsx';
import type { Tone } from '#theme/theme.ts';

export const SEVERITY_LOOKS: Record<Severity, { icon: IconName; tone: Tone }> = {
  high: { icon: 'alert-circle', tone: 'error' },
  medium: { icon: 'warning', tone: 'warning' },
  low: { icon: 'information-circle', tone: 'info' },
};
