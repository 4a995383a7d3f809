import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { PendingScreen, Screen } from '../../../components/ui/Screen';
import { availabilityQuery } from '../../../services/api/availability';
import { useProfile } from '../../../store/hooks';
import { useServerData } from '../../../store/useServerData';
import { NotificationsOffNotice } from '../../notifications/components/NotificationsOffNotice';
import { AwayCard } from '../components/AwayCard';
import { TestAlertCard } from '../components/TestAlertCard';

export function AvailabilityScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const availability = useServerData(availabilityQuery());

  if (!availability.data) return <PendingScreen source={availability} />;
  const covered = availability.data.colleagues.filter(({ coverId }) => coverId === user.id);
  const names = covered.map(({ name }) => name).join(', ');
  return (
    <Screen onRefresh={availability.refresh}>
      <NotificationsOffNotice />
      {covered.length > 0 && !availability.data.isAway && (
        <Notice tone="info" message={t('availability.coveringFor', { names })} />
      )}
      <AwayCard availability={availability.data} />
      <TestAlertCard lastTest={availability.data.lastTest} />
    </Screen>
  );
}
