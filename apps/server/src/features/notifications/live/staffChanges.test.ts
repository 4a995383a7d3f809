import { beforeEach, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { sendUpdate } from '#dev/people/correspondence';
import { LiveClient } from '#dev/people/liveClient';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor, ice } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, painRule, testPathway } from '#dev/testing/testPathway';
import { LiveService } from './live.service';

const server = serverForTests();
let clinic, patient;

// With no advice, the answer that opens an alert sends the patient no signal of its own.
const pathway = { ...testPathway, alertRules: [{ ...painRule, advice: '' }] };

beforeEach(async () => {
  clinic = await openClinic(server, { pathway });
  patient = await clinic.patient();
});

async function openAlert() {
  await patient.answer('Pain check', pain(9));
  const [alert] = await clinic.nurse.alertsOf(patient);
  return alert;
}

async function publish() {
  const author = await addAuthor(clinic);
  await author.editAndPublish({ taskTemplates: [ice] });
}

function setThreshold() {
  const path = `/enrolments/${patient.enrolmentId}/thresholds/${painRule.id}`;
  return bodyOf(clinic.nurse.put(path, { threshold: 5 }));
}

function broadcast() {
  const update = { clientId: crypto.randomUUID(), body: 'Closed on Friday.', audience: 'circle' };
  return bodyOf(clinic.nurse.post('/broadcasts', { ...update, filter: {}, patients: 1 }));
}

async function changeCareTeamPhone() {
  const admin = await clinic.addStaff({ role: 'admin' });
  const details = { ...admin.signedIn.profile.provider, careTeamPhone: '+12025550199' };
  await bodyOf(admin.put('/provider/details', details));
}

it.each([
  ['an acknowledgement', async () => clinic.nurse.acknowledge(patient, await openAlert())],
  ['a resolution', async () => clinic.nurse.resolve(patient, await openAlert())],
  ['a new threshold', setThreshold],
  ['an update', () => sendUpdate(clinic.nurse, patient)],
  ['an update to a whole list', broadcast],
  ['a discharge', () => clinic.nurse.discharge(patient)],
  ['a published plan', publish],
  ['a new number for the care team', changeCareTeamPhone],
])('signals %s to the patient', async (_change, makeChange) => {
  const phone = await LiveClient.connect(patient);

  await makeChange();

  expect(await phone.frame('changed')).toEqual({ kind: 'changed' });
});

it('signals a published plan to a carer', async () => {
  const phone = await LiveClient.connect(await clinic.carer(patient));

  await publish();

  expect(await phone.frame('changed')).toEqual({ kind: 'changed' });
});

it('signals a published plan to nobody on another pathway', async () => {
  const pathwayId = await clinic.addPathway('Hip replacement', testPathway);
  const other = await LiveClient.connect(await clinic.patient({ name: 'Tom Reyes', pathwayId }));
  const phone = await LiveClient.connect(patient);

  await publish();

  await phone.frame('changed');
  await server.running.app.get(LiveService).sendHeartbeats();
  await other.frame('heartbeat');
  expect(other.frames).not.toContainEqual({ kind: 'changed' });
});
