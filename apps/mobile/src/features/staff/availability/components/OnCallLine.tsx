import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '#components/ui/Text.tsx';
import { availabilityQuery } from '#services/api/availability.ts';
import { useProfile } from '#store/hooks.ts';
import { useKeptData } from '#store/useServerData.ts';
import { isOnCall } from '../isOnCall';

/** A whole notice would hide a patient from the list all night. */
export function OnCallLine(): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useProfile();
  const duty = useKeptData(availabilityQuery()).data?.outOfHours;
  if (!duty?.isNow || !isOnCall(user, duty)) return null;
  return (
    <Text variant="caption" ink="info" aria-label={t('availability.onCallNow')}>
      {t('dashboard.onCall')}
    </Text>
  );
}
