import type { ReactElement } from 'react';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { NotificationsOffNotice } from '#features/notifications/components/NotificationsOffNotice.tsx';
import { availabilityQuery } from '#services/api/availability.ts';
import { useServerData } from '#store/useServerData.ts';
import { AwayCard } from '../components/AwayCard';
import { CoveringNotice } from '../components/CoveringNotice';
import { OnCallNotice } from '../components/OnCallNotice';
import { TestAlertCard } from '../components/TestAlertCard';

export function AvailabilityScreen(): ReactElement {
  const availability = useServerData(availabilityQuery());

  if (!availability.data) return <PendingScreen source={availability} />;
  return (
    <Screen onRefresh={availability.refresh}>
      <NotificationsOffNotice />
      {availability.data.outOfHours && <OnCallNotice duty={availability.data.outOfHours} />}
      <CoveringNotice availability={availability.data} />
      <AwayCard availability={availability.data} />
      <TestAlertCard lastTest={availability.data.lastTest} />
    </Screen>
  );
}
