import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { availabilityQuery } from '../../../services/api/availability';
import { useServerData } from '../../../store/useServerData';
import { whereAlertsGo } from '../whereAlertsGo';
import { ComeBackButton } from './ComeBackButton';

/** For someone who is back at work and has forgotten to say so. */
export function AwayNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { data: availability } = useServerData(availabilityQuery());

  if (!availability?.isAway) return null;
  return (
    <Notice
      tone="warning"
      message={t('availability.awayNotice', { where: whereAlertsGo(availability, t) })}
    >
      <ComeBackButton />
    </Notice>
  );
}
