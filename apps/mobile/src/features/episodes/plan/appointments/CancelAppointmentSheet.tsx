import type { Appointment } from '@mendalong/shared/contracts/appointments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { AppointmentCard } from '#features/today/appointments/components/AppointmentCard.tsx';
import { useAction } from '#store/useAction.ts';
import { useSendDecision } from '../useSendDecision';

interface Props {
  enrolmentId: string;
  appointment: Appointment;
  onClose: () => void;
}

export function CancelAppointmentSheet({ enrolmentId, appointment, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const send = useSendDecision(enrolmentId);
  const cancel = useAction(async () => {
    await send({ action: 'cancel_appointment', appointmentId: appointment.id });
    showToast(t('appointments.wasCancelled'));
    onClose();
  });

  return (
    <ConfirmSheet
      title={t('appointments.cancelTitle')}
      body={t('appointments.cancelBody')}
      confirmLabel={t('appointments.confirmCancel')}
      cancelLabel={t('appointments.keep')}
      action={cancel}
      onClose={onClose}
    >
      <AppointmentCard appointment={appointment} />
    </ConfirmSheet>
  );
}
