import { expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();

async function afterPain(level) {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const painCheck = await patient.assessment('Pain check');
  const report = async (value) =>
    patient.sync(await patient.responseRecord(painCheck, pain(value)));
  await report(level);
  const [alert] = await clinic.nurse.alertsOf(patient);
  return { nurse: clinic.nurse, patient, alert, report };
}

it('raises nothing at the threshold itself', async () => {
  const { alert } = await afterPain(7);

  expect(alert).toBeUndefined();
});

it('keeps the patient and their answer out of the push', async () => {
  const { nurse } = await afterPain(9);

  const [{ title, body }] = await server.messagesTo(nurse.id);

  expect(title + body).not.toMatch(/Margaret|pain|9/);
});

it('attaches a further breach to the unresolved alert', async () => {
  const { nurse, patient, report } = await afterPain(9);

  await report(10);

  expect(await nurse.alertsOf(patient)).toMatchObject([
    { breaches: [{ value: 10 }, { value: 9 }] },
  ]);
});

it('reopens an acknowledged high alert on a new breach, and pushes again', async () => {
  const { nurse, patient, alert, report } = await afterPain(9);
  await server.messages();
  await nurse.acknowledge(patient, alert);

  await report(10);

  expect(await nurse.alertsOf(patient)).toMatchObject([{ state: 'open' }]);
  expect(await server.messagesTo(nurse.id)).toHaveLength(2);
});

it('refuses to acknowledge an alert with a breach that the nurse has not seen', async () => {
  const { nurse, patient, alert, report } = await afterPain(8);
  await report(10);

  expect((await nurse.acknowledge(patient, alert)).body.code).toBe('unseen_breach');
});

it('refuses to acknowledge without the number of breaches that were seen', async () => {
  const { nurse, patient, alert } = await afterPain(9);
  const path = `/enrolments/${patient.enrolmentId}/alerts/${alert.id}/acknowledge`;

  const reply = await nurse.post(path, {});

  expect(reply).toMatchObject({ status: 400, body: { fields: [{ path: 'seenBreaches' }] } });
});

it('opens a new alert after the last was resolved', async () => {
  const { nurse, patient, alert, report } = await afterPain(9);
  await nurse.resolve(patient, alert);

  await report(8);

  expect(await nurse.alertsOf(patient)).toMatchObject([{ state: 'open' }, { state: 'resolved' }]);
});

it('needs a note to resolve', async () => {
  const { nurse, patient, alert } = await afterPain(9);

  expect((await nurse.resolve(patient, alert, '  ')).status).toBe(400);
});

it('takes a resolved alert off the dashboard', async () => {
  const { nurse, patient, alert } = await afterPain(9);

  await nurse.resolve(patient, alert);

  expect(await nurse.dashboard()).toMatchObject([{ openAlerts: { high: 0 } }]);
});
