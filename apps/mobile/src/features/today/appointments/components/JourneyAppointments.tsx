import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useComingAppointments } from '../useComingAppointments';
import { AppointmentCard } from './AppointmentCard';

export function JourneyAppointments(): ReactElement | null {
  const { t } = useTranslation();
  const appointments = useComingAppointments();

  if (appointments.length === 0) return null;
  return (
    <Stack>
      <Text variant="subheading">{t('appointments.title')}</Text>
      {appointments.map((appointment) => (
        <AppointmentCard key={appointment.id} appointment={appointment} />
      ))}
    </Stack>
  );
}
