import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { starters } from '#features/pathways/starters/starters';
import { zoneNamed } from '#services/zones';
import { finishDueWork, travelTo } from '../clock/travel';
import { createDevServer, type DevServer, type DevSettings } from '../devServer';
import { bodyOf } from '../people/client';
import type { Member } from '../people/member';
import type { StaffMember } from '../people/staffMember';
import { gatherCircles } from './circles';
import { DEMO_TIME_ZONE, foundDemoClinic, type DemoPathwayIds } from './clinic';
import { addComingsAndGoings } from './comingsAndGoings';
import { noteContacts } from './contacts';
import { enrol } from './enrol';
import { readLibraries } from './library';
import { liveOneDay } from './liveOneDay';
import { demoNurse } from './logins';
import { livePastProgramme } from './pastProgramme';
import { demoPatients, type DemoPatient } from './patients';
import { changePlans } from './planChanges';
import { logPastReadings } from './readings';
import { signInStaff } from './signInStaff';
import { tailorPlans } from './tailoring';
import { exchangeUpdates } from './updates';

/** Before the first patient, because nobody counts as asked until the pathway is published. */
const FOUNDED_DAYS_AGO = 120;
const LONGEST_HISTORY_DAYS = 21;
/** Each day has two stops: the nurse works in the morning, and the phones sync after the last task. */
const MORNING = '09:30';
const EVENING = '21:15';
const MINUTES_TO_ACKNOWLEDGE = 9;

/** The clinic's past is lived day by day through the API, so it obeys every rule of the product. */
export async function seedDemoClinicOnce(settings: DevSettings): Promise<void> {
  const server = await createDevServer({ ...settings, logLevel: 'warn' });
  await server.app.listen(0, '127.0.0.1');
  try {
    if (await server.database.first('select id from providers limit 1')) return;
    console.log('Seeding the demo clinic…');
    await server.clock.set(new Date(Date.now() - FOUNDED_DAYS_AGO * DAY_MS));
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
  const zone = zoneNamed(DEMO_TIME_ZONE);
  const seededAt = Date.now();
  const today = zone.dateAt(seededAt);
  // Soon after midnight, the last day is squeezed into the time that there has been.
  const lastMorning = Math.max(
    Math.min(zone.instantAt(today, MORNING), seededAt - HOUR_MS),
    zone.instantAt(today, '00:00')
  );
  const members = new Map<DemoPatient, Member>();
  const stopAt = (instant: number): Promise<void> =>
    travelTo(server.app, server.clock, new Date(instant));

  await livePastProgramme(server, pathwayIds.kneeReplacement, today);
  for (let daysAgo = LONGEST_HISTORY_DAYS; daysAgo >= 0; daysAgo--) {
    const date = addDays(today, -daysAgo);
    await stopAt(daysAgo > 0 ? zone.instantAt(date, MORNING) : lastMorning);
    const nurse = await signInStaff(apiUrl, demoNurse);
    for (const patient of demoPatients.filter((each) => enrolledDaysAgo(each) === daysAgo)) {
      const member = await enrol(server, nurse, patient, {
        pathwayId: pathwayIds[patient.pathway],
        startDate: addDays(today, 1 - patient.stageDay),
      });
      if (member) members.set(patient, member);
    }
    await tailorPlans(nurse, [...members.values()], date, daysAgo);
    await exchangeUpdates(nurse, [...members.values()], daysAgo);
    await noteContacts(nurse, [...members.values()], daysAgo);
    if (daysAgo === 0) break;
    await markNotesSeen(nurse);

    const evening = zone.instantAt(date, EVENING);
    await stopAt(evening);
    const heardFrom = [...members].filter(([{ silentDays = 0 }]) => daysAgo >= silentDays);
    await Promise.all(heardFrom.map(([patient, member]) => liveOneDay(member, patient)));
    await acknowledgeHighAlerts(server, evening + MINUTES_TO_ACKNOWLEDGE * MINUTE_MS);
  }
  await liveLastDay(server, members, seededAt);
  const nurse = await signInStaff(apiUrl, demoNurse);
  await readLibraries(nurse, members);
  await logPastReadings(members);
  await gatherCircles(server, [...members.values()]);
  await addComingsAndGoings(server, [...members.values()]);
  await changePlans(nurse, [...members.values()]);
}

/** Those who raise an alert sync first, each at their own time, and the rest at the end. */
async function liveLastDay(
  server: DevServer,
  members: Map<DemoPatient, Member>,
  seededAt: number
): Promise<void> {
  const heardFrom = [...members].filter(([{ silentDays }]) => !silentDays);
  const minutes = new Set(heardFrom.map(([{ syncedMinutesAgo = 0 }]) => syncedMinutesAgo));
  for (const minutesAgo of [...minutes].sort((first, second) => second - first)) {
    const instant = minutesAgo > 0 ? seededAt - minutesAgo * MINUTE_MS : Date.now();
    await travelTo(
      server.app,
      server.clock,
      new Date(Math.max(instant, server.clock.now().getTime()))
    );
    const syncing = heardFrom.filter(
      ([{ syncedMinutesAgo = 0 }]) => syncedMinutesAgo === minutesAgo
    );
    await Promise.all(syncing.map(([patient, member]) => liveOneDay(member, patient)));
  }
}

/** No real clinic leaves a high alert unacknowledged overnight. */
async function acknowledgeHighAlerts(server: DevServer, instant: number): Promise<void> {
  const waiting = 'select id from enrolments where high_waiting_since is not null limit 1';
  if (!(await server.database.first(waiting))) return;
  await travelTo(server.app, server.clock, new Date(instant));
  const nurse = await signInStaff(await server.app.getUrl(), demoNurse);
  for (const row of await nurse.dashboard({ alert: 'high' })) {
    const alerts = await nurse.alertsOf(row);
    for (const alert of alerts.filter(({ state }) => state === 'open')) {
      await bodyOf(nurse.acknowledge(row, alert));
    }
  }
}

/** On the pathway's first day, where the history reaches that far. */
function enrolledDaysAgo({ pathway, stageDay }: DemoPatient): number {
  const firstDay = starters[pathway].stages[0]?.startDayOffset ?? 1;
  return Math.min(stageDay - firstDay, LONGEST_HISTORY_DAYS);
}

async function markNotesSeen(nurse: StaffMember): Promise<void> {
  for (const row of await nurse.dashboard({ tile: 'unanswered' })) {
    const notes = await nurse.notesOf(row);
    for (const note of notes.filter(({ needsAnswer }) => needsAnswer)) {
      await nurse.markSeen(row, note);
    }
  }
}
