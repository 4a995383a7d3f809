import { zodResolver } from '@hookform/resolvers/zod';
import {
  appointmentDetailsSchema,
  type Appointment,
} from '@mendalong/shared/contracts/appointments';
import { fieldsIn } from '@mendalong/shared/contracts/fieldsIn';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormDate, FormText, useBoundField } from '#components/ui/formFields.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { TimeField } from '#components/ui/TimeField.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { PatientLanguageNotice } from '#features/people/components/PatientLanguageNotice.tsx';
import { useStores } from '#store/hooks.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { useSendDecision } from '../useSendDecision';

const BLANK = { title: '', date: '', time: '', place: '', note: '' };

interface Props {
  enrolmentId: string;
  today: string;
  /** The one to change. Without it, the sheet adds one. */
  appointment?: Appointment;
  onClose: () => void;
}

export function AppointmentSheet({
  enrolmentId,
  today,
  appointment,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { device } = useStores();
  const showToast = useToast();
  const send = useSendDecision(enrolmentId);
  // Chosen once, so that a second try after a lost reply cannot add a second appointment.
  const [appointmentId] = useState(() => appointment?.id ?? device.crypto.newId());

  const form = useForm({
    resolver: zodResolver(appointmentDetailsSchema),
    defaultValues: fieldsIn(appointmentDetailsSchema, appointment ?? BLANK),
  });
  useKeptTyping(form, `appointment ${appointment?.id ?? 'to add'} for ${enrolmentId}`);
  const { control } = form;
  const { isDirty } = form.formState;
  const time = useBoundField({ control, name: 'time' });

  const save = useSubmit(form, async (details) => {
    // The patient would be told of a change where there is none.
    if (!isDirty) return onClose();
    await send({ action: 'set_appointment', appointmentId, ...details });
    showToast(t('appointments.saved'));
    onClose();
  });

  return (
    <Sheet
      title={t(appointment ? 'appointments.changeTitle' : 'appointments.add')}
      holdsInput={isDirty}
      onClose={onClose}
    >
      <PatientLanguageNotice enrolmentId={enrolmentId} />
      <FormText control={control} name="title" label={t('appointments.what')} />
      <FormDate control={control} name="date" label={t('appointments.date')} opensAt={today} />
      <TimeField
        label={t('appointments.time')}
        hint={t('appointments.timeHint')}
        value={time.value}
        error={time.error}
        onChange={time.onChange}
      />
      <FormText control={control} name="place" label={t('appointments.place')} />
      <FormText
        control={control}
        name="note"
        label={t('appointments.note')}
        hint={t('appointments.noteHint')}
        multiline
      />
      <ActionButton label={t('appointments.save')} action={save} />
    </Sheet>
  );
}
