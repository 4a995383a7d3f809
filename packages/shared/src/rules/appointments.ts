import type { Appointment } from '../contracts/appointments';
import type { Decision } from '../contracts/ownChanges';
import type { Fault } from './decisionFault';
import type { Schedule } from './stages';
import type { Zone } from './zone';

type AboutAppointment = Extract<Decision, { appointmentId: string }>;

export function isAboutAppointment(decision: Decision): decision is AboutAppointment {
  return 'appointmentId' in decision;
}

/** Each appointment as staff last left it, earliest first. A cancelled one stays in the list. */
export function appointmentsOf({ ownChanges = [] }: Schedule, zone: Zone): Appointment[] {
  const byId = new Map<string, Appointment>();
  for (const change of ownChanges) {
    if (change.action === 'set_appointment') {
      const { appointmentId: id, title, date, time, place, note } = change;
      const startsAt = new Date(zone.instantAt(date, time)).toISOString();
      byId.set(id, { id, title, date, time, startsAt, place, note, isCancelled: false });
    } else if (change.action === 'cancel_appointment') {
      const cancelled = byId.get(change.appointmentId);
      if (cancelled) cancelled.isCancelled = true;
    }
  }
  return [...byId.values()].sort((first, second) => first.startsAt.localeCompare(second.startsAt));
}

export function isStillToCome({ isCancelled, startsAt }: Appointment, nowMs: number): boolean {
  return !isCancelled && Date.parse(startsAt) > nowMs;
}

/** One that is cancelled or past belongs to the record, and cannot be changed any more. */
export function appointmentFault(
  schedule: Schedule,
  decision: Decision,
  zone: Zone,
  nowMs: number
): Fault | null {
  if (!isAboutAppointment(decision)) return null;
  const earlier = appointmentsOf(schedule, zone).find(({ id }) => id === decision.appointmentId);
  if (earlier && !isStillToCome(earlier, nowMs)) {
    const problem = earlier.isCancelled ? 'appointmentCancelled' : 'appointmentPassed';
    return { field: 'appointmentId', problem };
  }
  if (decision.action === 'cancel_appointment') return null;
  const isPast = zone.instantAt(decision.date, decision.time) <= nowMs;
  return isPast ? { field: 'time', problem: 'timeInPast' } : null;
}
