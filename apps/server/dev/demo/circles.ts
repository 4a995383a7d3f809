import { finishDueJobs } from '../clock/travel';
import type { DevServer } from '../devServer';
import {
  acceptAsCarer,
  inviteCarer,
  type CarerInvitation,
  type CarerOptions,
} from '../people/circle';
import { bodyOf } from '../people/client';
import { inviteCodeIn, redeem } from '../people/invitee';
import type { Member } from '../people/member';
import { DEMO_PASSWORD, demoCarer, demoPatient } from './logins';

const FATHER_NAME = 'Walter Brandt';
const HUSBAND_NAME = 'Harold Kinsella';

/** A daughter who follows her mother, and completes tasks for her father, and a wife to call. */
export async function gatherCircles(server: DevServer, patients: Member[]): Promise<void> {
  const mother = patients.find(({ name }) => name === demoPatient.name);
  const father = patients.find(({ name }) => name === FATHER_NAME);
  if (!mother || !father) throw new Error('The demo carer’s parents have not joined');

  const daughter = await redeem(mother.apiUrl, await invite(server, mother, demoCarer));
  await daughter.consent();
  const fromFather = await invite(server, father, { ...demoCarer, canCompleteTasks: true });
  const atFathers = await acceptAsCarer(daughter, fromFather);
  const task = (await atFathers.today()).tasks.find(({ dueAt }) => dueAt === null);
  if (task) await atFathers.complete(task.title);

  await invite(server, mother, {
    name: 'Joyce Whitfield',
    email: 'joyce.whitfield@example.test',
    relation: 'friend',
  });

  const husband = patients.find(({ name }) => name === HUSBAND_NAME);
  if (!husband) throw new Error(`${HUSBAND_NAME} has not joined`);
  const toWife = await invite(server, husband, {
    name: 'Maureen Kinsella',
    relation: 'partner',
    channel: 'sms',
    email: '',
    phone: '+12025550119',
  });
  await (await redeem(husband.apiUrl, toWife)).consent();
}

async function invite(
  { database, inbox }: DevServer,
  patient: Member,
  carer: CarerOptions & { email: string }
): Promise<CarerInvitation> {
  const { memberId } = await bodyOf(inviteCarer(patient, carer));
  await finishDueJobs(database);
  const { dateOfBirth } = await database.one<{ dateOfBirth: string }>(
    'select date_of_birth as "dateOfBirth" from users where id = $1',
    [patient.id]
  );
  const code = inviteCodeIn(inbox.messages, carer.phone ?? carer.email);
  return { enrolmentId: patient.enrolmentId, memberId, code, dateOfBirth, password: DEMO_PASSWORD };
}
