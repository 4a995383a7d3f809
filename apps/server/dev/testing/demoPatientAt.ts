import { starters } from '#features/pathways/starters/starters';
import { liveOneDay } from '../demo/liveOneDay';
import { demoPatient } from '../demo/logins';
import { demoPatients } from '../demo/patients';
import { exchangeUpdates } from '../demo/updates';
import type { Member } from '../people/member';
import { openClinic } from './clinic';
import { march } from './doses';
import type { TestServer } from './testServer';

/** The demo patient as the demo leaves her when it is seeded at that time of day, without her history. */
export async function demoPatientAt(server: TestServer, time: string): Promise<Member> {
  const script = demoPatients.find(({ name }) => name === demoPatient.name);
  if (!script) throw new Error('The demo clinic has lost its patient');
  const clinic = await openClinic(server, { pathway: starters[script.pathway] });
  const patient = await clinic.patient({ stageDay: script.stageDay - 1 });
  await exchangeUpdates(clinic.nurse, [patient], 0);
  await server.travelTo(march(1, '21:15'));
  await liveOneDay(patient, script);
  await server.travelTo(march(2, time));
  await liveOneDay(patient, script);
  return patient;
}
