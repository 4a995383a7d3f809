import type { Appointment } from '@mendalong/shared/contracts/appointments';
import { addDays } from '@mendalong/shared/rules/calendar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Card } from '#components/ui/Card.tsx';
import { LeadingIcon, type IconName } from '#components/ui/Icon.tsx';
import { Fill, Inline, Stack, Wrap } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { calendarDateOf, clockTimeOf } from '#localization/localDates.ts';
import { useFormat } from '#localization/useFormat.ts';
import { usePhoneDate } from '#store/usePhoneDate.ts';

interface Props {
  appointment: Appointment;
  /** Buttons, at the foot of the card. */
  children?: ReactNode;
}

export function AppointmentCard({ appointment, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, date, startsAt, place, note, isCancelled } = appointment;
  const time = format.clockTime(appointment.time);
  const isOnClinicTime = clockTimeOf(new Date(startsAt)) === appointment.time;

  return (
    <Card>
      <Row icon="calendar-outline" tone={isCancelled ? 'neutral' : 'accent'} title={title}>
        <Wrap>
          <StatusBadge appointment={appointment} />
        </Wrap>
      </Row>
      <Stack $gap="xs">
        <Detail icon="today-outline" words={format.weekday(date)} />
        <Detail
          icon="time-outline"
          words={isOnClinicTime ? time : t('appointments.clinicTime', { time })}
        />
        {place !== '' && <Detail icon="location-outline" words={place} />}
      </Stack>
      {note !== '' && <Text ink="secondary">{note}</Text>}
      {children}
    </Card>
  );
}

function StatusBadge({ appointment }: { appointment: Appointment }): ReactElement | null {
  const { t } = useTranslation();
  const phoneDate = usePhoneDate();
  const date = calendarDateOf(new Date(appointment.startsAt));

  if (appointment.isCancelled) return <Badge tone="error" label={t('appointments.cancelled')} />;
  if (date === phoneDate) return <Badge tone="info" label={t('appointments.today')} />;
  if (date === addDays(phoneDate, 1)) {
    return <Badge tone="info" label={t('appointments.tomorrow')} />;
  }
  return null;
}

function Detail({ icon, words }: { icon: IconName; words: string }): ReactElement {
  return (
    <Inline $gap="xs">
      <LeadingIcon name={icon} size={20} />
      <Fill>
        <Text>{words}</Text>
      </Fill>
    </Inline>
  );
}
