import type { UpdateForm } from '@mendalong/shared/contracts/updates';
import { answerReply, feedOf, markRead, sendReply, sendUpdate } from '../people/correspondence';
import type { Member } from '../people/member';
import { sendPhoto } from '../people/photos';
import type { StaffMember } from '../people/staffMember';
import { dressingPicture } from './dressingPicture';
import { demoPatient, demoSpanishPatient } from './logins';

interface DemoThread extends UpdateForm {
  patientName: string;
  daysAgo: number;
  reply?: string;
  answer?: string;
}

/** Model-written, for invented people. */
const demoThreads: DemoThread[] = [
  {
    patientName: demoPatient.name,
    daysAgo: 10,
    audience: 'circle',
    body: 'Your operation is confirmed. Please come to the east entrance at 7 am, and bring all your medicines in their boxes.',
  },
  {
    patientName: demoPatient.name,
    daysAgo: 8,
    audience: 'circle',
    body: 'The operation went to plan, and Margaret is awake and comfortable. Family can visit from 4 pm on Ward 3.',
  },
  {
    patientName: demoPatient.name,
    daysAgo: 3,
    audience: 'patient',
    body: 'Your pain scores are coming down nicely. How are you sleeping?',
    reply: 'Not very well. The knee aches at about three every morning.',
    answer:
      'That is common at this stage. Try the ice pack just before bed, and call us if the ache gets worse.',
  },
  {
    patientName: demoPatient.name,
    daysAgo: 0,
    audience: 'circle',
    body: 'Your wound check is in five days, at 10:30 in Clinic 2. Wear loose trousers, and ask someone to drive you.',
  },
  {
    patientName: 'Walter Brandt',
    daysAgo: 1,
    audience: 'circle',
    body: 'Walter can go home this afternoon. Someone should stay with him for the first two nights.',
  },
  {
    patientName: demoSpanishPatient.name,
    daysAgo: 1,
    audience: 'circle',
    body: 'Bienvenida a casa, Rosa. Mantenga la pierna en alto entre los ejercicios.',
    reply: 'Gracias. Se ha despegado una esquina del apósito. ¿Lo cambio yo?',
  },
  {
    patientName: 'Henry Whitlock',
    daysAgo: 2,
    audience: 'patient',
    body: 'We have not seen many exercises ticked this week, Henry. Is anything getting in the way?',
    reply: 'The leg raises hurt, so I have been putting them off. Is there an easier way?',
  },
];

const demoPhoto = {
  patientName: demoSpanishPatient.name,
  daysAgo: 1,
  body: 'Así está el apósito hoy.',
};

export async function exchangeUpdates(
  nurse: StaffMember,
  patients: Member[],
  daysAgo: number
): Promise<void> {
  for (const thread of demoThreads.filter((candidate) => candidate.daysAgo === daysAgo)) {
    const patient = patients.find(({ name }) => name === thread.patientName);
    if (patient) await exchange(nurse, patient, thread);
  }
  const sender = patients.find(({ name }) => name === demoPhoto.patientName);
  if (sender && daysAgo === demoPhoto.daysAgo) {
    await sendPhoto(sender, { body: demoPhoto.body, file: await dressingPicture() });
  }
}

/** Today's update is left unread. */
async function exchange(nurse: StaffMember, patient: Member, thread: DemoThread): Promise<void> {
  const update = await sendUpdate(nurse, patient, { audience: thread.audience, body: thread.body });
  if (thread.reply) {
    const reply = await sendReply(patient, update, thread.reply);
    if (thread.answer) await answerReply(nurse, reply, { body: thread.answer });
  }
  const [latest] = await feedOf(patient, patient);
  if (latest && thread.daysAgo > 0) await markRead(patient, latest);
}
