import type { Enrolled } from '@mendalong/shared/contracts/enrolments';
import { addDays, DAY_MS } from '@mendalong/shared/rules/calendar';
import { finishDueJobs, finishDueWork, travelTo } from '../clock/travel';
import { createDevServer, type DevServer, type DevSettings } from '../devServer';
import { bodyOf, signIn } from '../people/client';
import { inviteCodeIn, redeem } from '../people/invitee';
import type { Member } from '../people/member';
import { StaffMember } from '../people/staffMember';
import { gatherCircles } from './circles';
import { DEMO_TIME_ZONE, foundDemoClinic, type DemoPathwayIds } from './clinic';
import { addComingsAndGoings } from './comingsAndGoings';
import { heartPatients, liveHeartDay, type HeartPatient } from './heartFailure';
import { readLibraries } from './library';
import { liveOneDay } from './liveOneDay';
import { DEMO_PASSWORD, demoNurse } from './logins';
import { demoPatients, emailOf, type DemoPatient } from './patients';
import { changePlans } from './planChanges';
import { logPastReadings } from './readings';
import { exchangeUpdates } from './updates';

const LONGEST_HISTORY_DAYS = 21;
const FIRST_STAGE_DAY = -13;

/** The clinic's past is lived day by day through the API, so it obeys every rule of the product. */
export async function seedDemoClinicOnce(settings: DevSettings): Promise<void> {
  const server = await createDevServer({ ...settings, logLevel: 'warn' });
  await server.app.listen(0, '127.0.0.1');
  try {
    if (await server.database.first('select id from providers limit 1')) return;
    console.log('Seeding the demo clinic…');
    await liveHistory(server, await foundDemoClinic(server, settings.mediaDir));
    await finishDueWork(server.app);
    // No phone was connected, and the past should not ring on the first one that signs in.
    await server.database.run('update pushes set shown_at = sent_at');
    // So that a code from the inbox signs in with no date of birth to look up.
    await server.database.run(
      `update users set proven_addresses = array[email, phone] where status = 'active'`
    );
  } finally {
    await server.app.close();
  }
}

async function liveHistory(server: DevServer, pathwayIds: DemoPathwayIds): Promise<void> {
  const apiUrl = await server.app.getUrl();
  const members = new Map<DemoPatient, Member>();
  const heartMembers = new Map<HeartPatient, Member>();

  for (let daysAgo = LONGEST_HISTORY_DAYS; daysAgo >= 0; daysAgo--) {
    await travelTo(server.app, server.clock, new Date(Date.now() - daysAgo * DAY_MS));
    const nurse = new StaffMember(apiUrl, await signIn(apiUrl, demoNurse.email, DEMO_PASSWORD));
    await nurse.consent();

    for (const patient of demoPatients.filter(
      (candidate) => enrolledDaysAgo(candidate) === daysAgo
    )) {
      const member = await enrol(server, nurse, pathwayIds.knee, patient);
      if (member) members.set(patient, member);
    }
    for (const patient of heartPatients.filter(({ stageDay }) => stageDay - 1 === daysAgo)) {
      const member = await enrol(server, nurse, pathwayIds.heart, patient);
      if (member) heartMembers.set(patient, member);
    }
    await liveHeartDay(heartMembers, daysAgo);
    await Promise.all(
      [...members].map(async ([patient, member]) => {
        if (daysAgo < (patient.silentDays ?? 0)) return;
        if (daysAgo > 0) {
          await liveOneDay(member, patient);
        } else if (patient.painToday !== undefined) {
          await liveOneDay(member, patient, patient.painToday);
        }
      })
    );
    await exchangeUpdates(nurse, [...members.values()], daysAgo);
    if (daysAgo > 1) await markNotesSeen(nurse);
    if (daysAgo === 0) await readLibraries(nurse, members);
  }
  await logPastReadings(members);
  await gatherCircles(server, [...members.values()]);
  await addComingsAndGoings(server, [...members.values()]);
  await changePlans(apiUrl, [...members.values()]);
}

function enrolledDaysAgo({ stageDay }: DemoPatient): number {
  return Math.min(stageDay - FIRST_STAGE_DAY, LONGEST_HISTORY_DAYS);
}

async function enrol(
  server: DevServer,
  nurse: StaffMember,
  pathwayId: string,
  patient: DemoPatient
): Promise<Member | null> {
  const position = [...demoPatients, ...heartPatients].indexOf(patient);
  const today = new Date().toLocaleDateString('sv', { timeZone: DEMO_TIME_ZONE });
  const request = {
    name: patient.name,
    dateOfBirth: addDays('1952-04-17', position * 131),
    recordNumber: `RH-${204817 + position * 1373}`,
    channel: 'sms',
    email: emailOf(patient),
    phone: `+120255501${20 + position}`,
    pathwayId,
    startDate: addDays(today, 1 - patient.stageDay),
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
  return member.consent();
}

async function markNotesSeen(nurse: StaffMember): Promise<void> {
  for (const row of await nurse.dashboard({ tile: 'unanswered' })) {
    const notes = await nurse.notesOf(row);
    for (const note of notes.filter(({ needsAnswer }) => needsAnswer)) {
      await nurse.markSeen(row, note);
    }
  }
}
