import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Sheet } from '#components/ui/Sheet.tsx';
import { useComingAppointments } from '../useComingAppointments';
import { AppointmentCard } from './AppointmentCard';

/** It leads to the later ones too, because a paused plan has no journey to open. */
export function NextAppointment(): ReactElement | null {
  const { t } = useTranslation();
  const appointments = useComingAppointments();
  const [isListOpen, setListOpen] = useState(false);
  const [next] = appointments;

  if (!next) return null;
  return (
    <Stack $gap="xs">
      <GroupLabel>{t('appointments.next')}</GroupLabel>
      <AppointmentCard appointment={next}>
        {appointments.length > 1 && (
          <Button
            small
            variant="tinted"
            label={t('appointments.seeAll', { total: appointments.length })}
            onPress={() => setListOpen(true)}
          />
        )}
      </AppointmentCard>
      {isListOpen && (
        <Sheet title={t('appointments.title')} onClose={() => setListOpen(false)}>
          {appointments.map((appointment) => (
            <AppointmentCard key={appointment.id} appointment={appointment} />
          ))}
        </Sheet>
      )}
    </Stack>
  );
}
