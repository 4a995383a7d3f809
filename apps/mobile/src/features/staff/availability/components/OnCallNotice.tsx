import type { NightDuty } from '@mendalong/shared/contracts/availability';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { useProfile } from '#store/hooks.ts';

/** For the colleague on call, and for whoever takes their place while they are away. */
export function OnCallNotice({ duty }: { duty: NightDuty }): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useProfile();
  const isOnCall = duty.onDuty ? duty.onDuty.id === user.id : user.role === 'admin';
  if (!isOnCall) return null;

  const message = t(duty.isNow ? 'availability.onCallNow' : 'availability.onCallLater');
  return <Notice tone="info" message={message} />;
}
