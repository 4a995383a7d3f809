import type { Enrolled, EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import type { OptionAnswers } from '@mendalong/shared/contracts/patientOptions';
import { addDays } from '@mendalong/shared/rules/calendar';
import { idOf } from '#features/pathways/starters/parts';
import { starters } from '#features/pathways/starters/starters';
import { finishDueJobs } from '../clock/travel';
import type { DevServer } from '../devServer';
import { bodyOf } from '../people/client';
import { inviteCodeIn, redeem } from '../people/invitee';
import type { Member } from '../people/member';
import type { StaffMember } from '../people/staffMember';
import { pairScaleAndCuff } from './devices';
import { DEMO_PASSWORD, demoAdmin } from './logins';
import { pastPatients } from './pastPatients';
import { demoPatients, emailOf, type DemoPatient } from './patients';

/** Resolves to null for a patient who never joins. */
export async function enrol(
  server: DevServer,
  nurse: StaffMember,
  patient: DemoPatient,
  episode: Pick<EnrolRequest, 'pathwayId' | 'startDate'>
): Promise<Member | null> {
  const position = [...demoPatients, ...pastPatients].indexOf(patient);
  const request = {
    ...episode,
    name: patient.name,
    dateOfBirth: addDays('1952-04-17', position * 131),
    recordNumber: `RH-${204817 + position * 1373}`,
    language: patient.language,
    channel: 'sms',
    email: emailOf(patient),
    phone: `+120255501${20 + position}`,
    assigneeId: patient.isAdministrators ? await administratorId(server) : undefined,
    startTime: patient.procedureTime,
    options: optionAnswersOf(patient),
    targets: targetsOf(patient),
  };
  const { enrolmentId } = await bodyOf(nurse.post<Enrolled>('/enrolments', request));
  if (patient.diligence === 0) return null;

  await finishDueJobs(server.database);
  const code = inviteCodeIn(server.inbox.messages, request.phone);
  const member = await redeem(nurse.apiUrl, {
    ...request,
    enrolmentId,
    code,
    password: DEMO_PASSWORD,
  });
  await member.consent();
  if (patient.hasDevices) await pairScaleAndCuff(member);
  return member;
}

async function administratorId({ database }: DevServer): Promise<string> {
  const { id } = await database.one<{ id: string }>('select id from users where email = $1', [
    demoAdmin.email,
  ]);
  return id;
}

function optionAnswersOf({ pathway, options = [], awaitsAnswers }: DemoPatient): OptionAnswers {
  const asked = awaitsAnswers ? [] : (starters[pathway].options ?? []);
  const yesIds = options.map((key) => idOf('option', key));
  return Object.fromEntries(asked.map(({ id }) => [id, yesIds.includes(id)]));
}

function targetsOf({ dryKg, options = [] }: DemoPatient): EnrolRequest['targets'] {
  return { weight: dryKg, fluid_in: options.includes('drinkLimit') ? 1800 : undefined };
}
