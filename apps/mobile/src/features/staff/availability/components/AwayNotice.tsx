import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { availabilityQuery } from '#services/api/availability.ts';
import { useServerData } from '#store/useServerData.ts';
import { whereAlertsGo } from '../whereAlertsGo';
import { ComeBackButton } from './ComeBackButton';
import { CoveringNotice } from './CoveringNotice';

/** Reminds staff that they are marked as away, or are covering for a colleague. */
export function AwayNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { data: availability } = useServerData(availabilityQuery());

  if (!availability) return null;
  const { isAway } = availability;
  return (
    <>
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
