import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { availabilityQuery } from '#services/api/availability.ts';
import { useServerData } from '#store/useServerData.ts';
import { whereAlertsGo } from '../whereAlertsGo';
import { ComeBackButton } from './ComeBackButton';
import { CoveringNotice } from './CoveringNotice';
import { OnCallNotice } from './OnCallNotice';

/** Reminds staff that they are marked as away, covering for a colleague, or on call at present. */
export function AwayNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { data: availability } = useServerData(availabilityQuery());

  if (!availability) return null;
  const { isAway, outOfHours } = availability;
  return (
    <>
      {outOfHours?.isNow && <OnCallNotice duty={outOfHours} />}
      <CoveringNotice availability={availability} />
      {isAway && (
        <Notice
          tone="warning"
          message={t('availability.awayNotice', { where: whereAlertsGo(availability, t) })}
        >
          <ComeBackButton />
        </Notice>
      )}
    </>
  );
}
