import { beforeEach, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, painRule, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();
let clinic, patient;

// A medium alert stays acknowledged when a further breach arrives.
const pathway = { ...testPathway, alertRules: [{ ...painRule, severity: 'medium' }] };

beforeEach(async () => {
  clinic = await openClinic(server, { pathway });
  patient = await clinic.patient();
});

const seenReports = async (reader = patient) =>
  (await reader.get(`/enrolments/${patient.enrolmentId}/seen-reports`)).body;

async function reportPain(author = patient) {
  await author.answer('Pain check', pain(9));
  const [alert] = await clinic.nurse.alertsOf(patient);
  return alert;
}

it('claims nothing while the alert is open', async () => {
  await reportPain();

  expect(await seenReports()).toEqual([]);
});

it('says who has seen the answers once the alert is acknowledged', async () => {
  await clinic.nurse.acknowledge(patient, await reportPain());

  expect(await seenReports()).toMatchObject([{ kind: 'answers', seenByName: 'Nora Lindqvist' }]);
});

it('still names whoever saw them first once a colleague has resolved the alert', async () => {
  const colleague = await clinic.addStaff({ name: 'Sam Reyes' });
  const alert = await reportPain();
  await clinic.nurse.acknowledge(patient, alert);
  const before = await seenReports();
  await server.advance({ minutes: 90 });

  await colleague.resolve(patient, alert);

  expect(await seenReports()).toEqual(before);
});

it('keeps the note of a resolved alert from the patient', async () => {
  await clinic.nurse.resolve(patient, await reportPain(), 'Sounded anxious.');

  const [report] = await seenReports();

  expect(Object.keys(report)).toEqual(['kind', 'reportedAt', 'seenAt', 'seenByName']);
});

it('does not claim a report that arrived after the acknowledgement', async () => {
  await clinic.nurse.acknowledge(patient, await reportPain());
  const before = await seenReports();
  await clinic.daysLater(1);

  await reportPain();

  expect(await seenReports()).toEqual(before);
});

it('tells a carer nothing of the patient’s own report', async () => {
  const carer = await clinic.carer(patient);

  await clinic.nurse.acknowledge(patient, await reportPain());

  expect(await seenReports(carer)).toEqual([]);
});

it('tells a carer that their own report was seen', async () => {
  const carer = await clinic.carer(patient, { canCompleteTasks: true });

  await clinic.nurse.acknowledge(patient, await reportPain(carer));

  expect(await seenReports(carer)).toMatchObject([{ kind: 'answers' }]);
});

it('leaves out an adherence alert', async () => {
  await patient.skip('Ankle pumps');
  const [alert] = await clinic.nurse.alertsOf(patient);

  await clinic.nurse.acknowledge(patient, alert);

  expect(await seenReports()).toEqual([]);
});

it('stops saying so after two days', async () => {
  await clinic.nurse.acknowledge(patient, await reportPain());

  await clinic.daysLater(2);

  expect(await seenReports()).toEqual([]);
});
