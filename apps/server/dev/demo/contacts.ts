import type { ContactNoteRequest } from '@mendalong/shared/contracts/contactNotes';
import { bodyOf } from '../people/client';
import type { Member } from '../people/member';
import type { StaffMember } from '../people/staffMember';
import { demoPatient } from './logins';

interface DemoContact extends Pick<ContactNoteRequest, 'outcome' | 'words' | 'followUp'> {
  patientName: string;
  daysAgo: number;
}

/** Model-written, for invented people. */
const demoContacts: DemoContact[] = [
  {
    patientName: demoPatient.name,
    daysAgo: 6,
    outcome: 'spoke',
    words:
      'First call since going home. Managing the stairs with one crutch, and the dressing is dry.',
  },
  {
    patientName: 'Harold Kinsella',
    daysAgo: 4,
    outcome: 'spoke',
    words: 'Weighs himself before breakfast. His wife lays out the tablets.',
  },
  {
    patientName: 'Victor Petrov',
    daysAgo: 1,
    outcome: 'left_message',
    words: 'Nothing entered for a few days. Asked him to ring the ward.',
    followUp: 'in_two_hours',
  },
  {
    patientName: 'Frank Delgado',
    daysAgo: 2,
    outcome: 'no_answer',
    words: 'Rang about the missed exercises.',
    followUp: 'tomorrow_morning',
  },
  {
    patientName: 'Frank Delgado',
    daysAgo: 1,
    outcome: 'spoke',
    words: 'The knee is stiff in the mornings. He will try the exercises after lunch instead.',
  },
  {
    patientName: 'Irene Novak',
    daysAgo: 0,
    outcome: 'spoke',
    words: 'Felt sick after her tablets, and will take them with food. Check that it has settled.',
    followUp: 'tomorrow_morning',
  },
];

/** Each contact completes the follow-ups before it. */
export async function noteContacts(
  nurse: StaffMember,
  patients: Member[],
  day: number
): Promise<void> {
  for (const { patientName, daysAgo, ...note } of demoContacts) {
    const patient = patients.find(({ name }) => name === patientName);
    if (!patient || daysAgo !== day) continue;
    const earlier = await nurse.contactNotesOf(patient);
    await bodyOf(nurse.noteContact(patient, { ...note, followsUp: earlier.map(({ id }) => id) }));
  }
}
