import type { Appointment } from '@mendalong/shared/contracts/appointments';
import { isStillToCome } from '@mendalong/shared/rules/appointments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { ButtonRow } from '#components/ui/ButtonRow.tsx';
import { Card } from '#components/ui/Card.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Pending } from '#components/ui/Pending.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { ShowMore } from '#components/ui/ShowMore.tsx';
import { Text } from '#components/ui/Text.tsx';
import { AppointmentCard } from '#features/today/appointments/components/AppointmentCard.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { appointmentsQuery } from '#services/api/appointments.ts';
import { useConnection } from '#store/hooks.ts';
import { useServerData } from '#store/useServerData.ts';
import type { PlanProps } from '../planProps';
import { AppointmentSheet } from './AppointmentSheet';
import { CancelAppointmentSheet } from './CancelAppointmentSheet';

export function PlanAppointments({ enrolmentId, plan }: PlanProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const source = useServerData(appointmentsQuery(enrolmentId));
  const now = useConnection(({ lastTick }) => lastTick);
  if (!source.data) return <Pending source={source} />;

  const coming = source.data.filter((appointment) => isStillToCome(appointment, now));
  const earlier = source.data.filter((appointment) => !coming.includes(appointment));
  const add = (): void =>
    openSheet((close) => (
      <AppointmentSheet enrolmentId={enrolmentId} today={plan.today} onClose={close} />
    ));

  return (
    <Stack $gap="xs">
      <GroupLabel>{t('appointments.title')}</GroupLabel>
      {coming.length === 0 && (
        <Card>
          <Text ink="secondary">{t('appointments.none')}</Text>
        </Card>
      )}
      {coming.map((appointment) => (
        <AppointmentCard key={appointment.id} appointment={appointment}>
          {plan.canChange && (
            <Actions enrolmentId={enrolmentId} plan={plan} appointment={appointment} />
          )}
        </AppointmentCard>
      ))}
      {plan.canChange && (
        <Button variant="tinted" icon="add" label={t('appointments.add')} onPress={add} />
      )}
      {earlier.length > 0 && (
        <ShowMore label={t('appointments.showEarlier', { total: earlier.length })}>
          {earlier.map((appointment) => (
            <AppointmentCard key={appointment.id} appointment={appointment} />
          ))}
        </ShowMore>
      )}
    </Stack>
  );
}

function Actions({
  enrolmentId,
  plan,
  appointment,
}: PlanProps & { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openSheet = useOpenSheet();
  const named = { title: appointment.title, date: format.dayAndMonth(appointment.date) };

  const change = (): void =>
    openSheet((close) => (
      <AppointmentSheet
        enrolmentId={enrolmentId}
        today={plan.today}
        appointment={appointment}
        onClose={close}
      />
    ));
  const cancel = (): void =>
    openSheet((close) => (
      <CancelAppointmentSheet enrolmentId={enrolmentId} appointment={appointment} onClose={close} />
    ));

  return (
    <ButtonRow>
      <Button
        small
        variant="tinted"
        label={t('appointments.change')}
        spokenLabel={t('appointments.changeNamed', named)}
        onPress={change}
      />
      <Button
        small
        variant="plain"
        tone="error"
        label={t('common.cancel')}
        spokenLabel={t('appointments.cancelNamed', named)}
        onPress={cancel}
      />
    </ButtonRow>
  );
}
