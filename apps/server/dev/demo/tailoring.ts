import type { Decision } from '@mendalong/shared/contracts/ownChanges';
import { addDays } from '@mendalong/shared/rules/calendar';
import { randomUUID } from 'node:crypto';
import { idOf, times } from '#features/pathways/starters/parts';
import { bodyOf } from '../people/client';
import type { Member } from '../people/member';
import type { StaffMember } from '../people/staffMember';
import { demoPatient, demoSpanishPatient } from './logins';

interface DemoDecision {
  patientName: string;
  daysAgo: number;
  /** `date` is the day on which the nurse decides. */
  decide: (date: string) => Decision;
}

const appointment = (details: {
  title: string;
  date: string;
  time: string;
  place: string;
  note: string;
}): Decision => ({
  action: 'set_appointment',
  appointmentId: randomUUID(),
  ...details,
});

/** Model-written, for invented people. */
const demoDecisions: DemoDecision[] = [
  {
    patientName: demoPatient.name,
    daysAgo: 4,
    decide: () => ({ action: 'set_target', field: 'steps', value: 1500 }),
  },
  {
    patientName: demoPatient.name,
    daysAgo: 3,
    decide: (date) => ({
      action: 'amend_task',
      templateId: idOf('task', 'heelSlides'),
      from: addDays(date, 1),
      until: null,
      times: times('10:00', '14:00', '19:00'),
    }),
  },
  {
    patientName: demoPatient.name,
    daysAgo: 2,
    decide: (date) =>
      appointment({
        title: 'Wound check',
        date: addDays(date, 7),
        time: '10:30',
        place: 'Clinic 2',
        note: 'Your staples will come out at this visit.',
      }),
  },
  {
    patientName: demoSpanishPatient.name,
    daysAgo: 2,
    decide: (date) =>
      appointment({
        title: 'Revisión de la herida',
        date: addDays(date, 10),
        time: '11:00',
        place: 'Consulta 2',
        note: 'Traiga su lista de medicamentos.',
      }),
  },
  {
    patientName: 'Ibrahim Saleh',
    daysAgo: 6,
    decide: (date) =>
      appointment({
        title: 'Heart clinic',
        date: addDays(date, 8),
        time: '14:15',
        place: 'Outpatients, first floor',
        note: 'Bring your list of medicines.',
      }),
  },
  {
    patientName: 'Harold Kinsella',
    daysAgo: 0,
    decide: (date) => ({
      action: 'add_task',
      title: 'Extra water tablet',
      instructions: 'As we agreed on the phone, for three days only.',
      kind: 'medicine',
      frequency: 'daily',
      times: times('13:00'),
      from: date,
      until: addDays(date, 2),
    }),
  },
];

export async function tailorPlans(
  nurse: StaffMember,
  members: Member[],
  date: string,
  daysAgo: number
): Promise<void> {
  for (const { patientName, decide } of demoDecisions.filter((each) => each.daysAgo === daysAgo)) {
    const member = members.find(({ name }) => name === patientName);
    if (!member) throw new Error(`${patientName} has not joined the demo clinic`);
    await bodyOf(nurse.decide(member, decide(date)));
  }
}
