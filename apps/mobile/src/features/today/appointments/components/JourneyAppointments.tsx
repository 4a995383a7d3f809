import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { useComingAppointments } from '../useComingAppointments';
import { AppointmentCard } from './AppointmentCard';

export function JourneyAppointments(): ReactElement | null {
  const { t } = useTranslation();
  const appointments = useComingAppointments();

  if (appointments.length === 0) return null;
  return (
    <Stack $gap="xs">
      <GroupLabel>{t('appointments.title')}</GroupLabel>
      {appointments.map((appointment) => (
        <AppointmentCard key={appointment.id} appointment={appointment} />
      ))}
    </Stack>
  );
}
