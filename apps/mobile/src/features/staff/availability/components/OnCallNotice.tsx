import type { NightDuty } from '@mendalong/shared/contracts/availability';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { useProfile } from '#store/hooks.ts';
import { isOnCall } from '../isOnCall';

export function OnCallNotice({ duty }: { duty: NightDuty }): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useProfile();
  if (!isOnCall(user, duty)) return null;

  const message = t(duty.isNow ? 'availability.onCallNow' : 'availability.onCallLater');
  return <Notice tone="info" message={message} />;
}
