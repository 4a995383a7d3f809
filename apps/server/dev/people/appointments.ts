import type { Decision } from '@mendalong/shared/contracts/ownChanges';
import { randomUUID } from 'node:crypto';
import { bodyOf, type Reply } from './client';
import type { StaffMember } from './staffMember';

type Booking = Extract<Decision, { action: 'set_appointment' }>;

/** Resolves to the decision, which can be sent again with a new time. */
export async function book(
  staff: StaffMember,
  patient: { enrolmentId: string },
  details: Pick<Booking, 'date' | 'time'> & Partial<Booking>
): Promise<Booking> {
  const booking: Booking = {
    action: 'set_appointment',
    appointmentId: randomUUID(),
    title: 'Wound check',
    place: 'Clinic B',
    note: 'Bring your list of medicines.',
    ...details,
  };
  await bodyOf(staff.decide(patient, booking));
  return booking;
}

export function cancel(
  staff: StaffMember,
  patient: { enrolmentId: string },
  { appointmentId }: Booking
): Promise<Reply> {
  return staff.decide(patient, { action: 'cancel_appointment', appointmentId });
}
