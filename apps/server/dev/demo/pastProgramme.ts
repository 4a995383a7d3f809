import { addDays } from '@mendalong/shared/rules/calendar';
import { zoneNamed } from '#services/zones';
import { travelTo } from '../clock/travel';
import type { DevServer } from '../devServer';
import { bodyOf, signIn } from '../people/client';
import { Member } from '../people/member';
import { resultsOf, setMeaningfulChange } from '../people/results';
import type { StaffMember } from '../people/staffMember';
import { DEMO_TIME_ZONE } from './clinic';
import { enrol } from './enrol';
import { readLibraries } from './library';
import { liveOneDay } from './liveOneDay';
import { DEMO_PASSWORD, demoAdmin, demoNurse } from './logins';
import { pastPatients, type PastPatient } from './pastPatients';
import { emailOf } from './patients';
import { signInStaff } from './signInStaff';

/** One for each of a past patient's `pains`. */
const VISITS_DAYS_AGO = [118, 109, 68, 28];
const MEANINGFUL_CHANGE = 15;

type Cohort = Map<PastPatient, Member>;

/**
 * Gives Results some finished patients. Living each of their days would take minutes, so they live
 * four, and are paused in between.
 */
export async function livePastProgramme(
  server: DevServer,
  pathwayId: string,
  today: string
): Promise<void> {
  const apiUrl = await server.app.getUrl();
  const zone = zoneNamed(DEMO_TIME_ZONE);
  let cohort: Cohort = new Map();

  for (const [visit, daysAgo] of VISITS_DAYS_AGO.entries()) {
    const date = addDays(today, -daysAgo);
    const stopAt = (time: string): Promise<void> =>
      travelTo(server.app, server.clock, new Date(zone.instantAt(date, time)));

    await stopAt('10:00');
    const nurse = await signInStaff(apiUrl, demoNurse);
    cohort =
      visit === 0
        ? await enrolAll(server, nurse, pathwayId, today)
        : await resumeAll(nurse, cohort);
    await stopAt('21:15');
    await Promise.all(
      [...cohort].map(([patient, member]) =>
        liveOneDay(member, { ...patient, usualPain: patient.pains[visit] })
      )
    );
    await stopAt('21:24');
    await Promise.all([...cohort.values()].map((member) => resolveAlerts(nurse, member)));

    if (daysAgo === VISITS_DAYS_AGO.at(-1)) await dischargeAll(nurse, cohort);
    else await Promise.all([...cohort.values()].map((member) => bodyOf(nurse.pause(member))));
  }
  await setMeaningfulChanges(await signInStaff(apiUrl, demoAdmin), pathwayId);
}

async function enrolAll(
  server: DevServer,
  nurse: StaffMember,
  pathwayId: string,
  today: string
): Promise<Cohort> {
  const cohort: Cohort = new Map();
  for (const patient of pastPatients) {
    const startDate = addDays(today, 1 - patient.stageDay);
    const member = await enrol(server, nurse, patient, { pathwayId, startDate });
    if (member) cohort.set(patient, member);
  }
  return cohort;
}

/** Each patient signs in again, because weeks have passed. */
async function resumeAll(nurse: StaffMember, cohort: Cohort): Promise<Cohort> {
  const resumed = [...cohort].map(async ([patient, member]) => {
    await bodyOf(nurse.resume(member));
    const signedIn = await signIn(nurse.apiUrl, emailOf(patient), DEMO_PASSWORD);
    return [patient, new Member(nurse.apiUrl, signedIn, member.enrolmentId)] as const;
  });
  return new Map(await Promise.all(resumed));
}

async function resolveAlerts(nurse: StaffMember, member: Member): Promise<void> {
  for (const alert of await nurse.alertsOf(member)) {
    if (alert.state !== 'resolved') await bodyOf(nurse.resolve(member, alert));
  }
}

async function dischargeAll(nurse: StaffMember, cohort: Cohort): Promise<void> {
  await readLibraries(nurse, cohort);
  for (const [{ ending = 'completed' }, { enrolmentId }] of cohort) {
    await bodyOf(nurse.post(`/enrolments/${enrolmentId}/discharge`, { reason: ending }));
  }
}

async function setMeaningfulChanges(admin: StaffMember, pathwayId: string): Promise<void> {
  for (const { assessmentId, scores } of (await resultsOf(admin, pathwayId)).questionnaires) {
    for (const { scaleId } of scores) {
      await bodyOf(
        setMeaningfulChange(admin, pathwayId, { assessmentId, scaleId, change: MEANINGFUL_CHANGE })
      );
    }
  }
}
