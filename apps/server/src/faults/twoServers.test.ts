import { expect, it, onTestFinished } from 'vitest';
import { Client } from '#dev/people/client';
import { feedOf, updateRequest } from '#dev/people/correspondence';
import { LiveClient } from '#dev/people/liveClient';
import { SERVER_DIR } from '#dev/testing/builtProgram';
import { openClinic } from '#dev/testing/clinic';
import { startSecondServer } from '#dev/testing/secondServer';
import { serverForTests } from '#dev/testing/serverForTests';
import { startServerProcess } from '#dev/testing/serverProcess';
import { startServerWith } from '#dev/testing/startTestServer';
import { pain } from '#dev/testing/testPathway';
import { TestServer } from '#dev/testing/testServer';
import { DeliveryRounds } from '#features/monitoring/delivery/deliveryRounds';
import { PlanningJobsService } from '#features/planning/planningJobs.service';

const server = serverForTests();

/** The two share a database, a clock and an inbox. Each has its own connections and workers. */
async function openWard() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const apps = [server.running.app, await startSecondServer(server.running)];
  const onBoth = (work) => Promise.all(apps.map(work));
  const postTo = async (app, person, path, body) =>
    new Client(await app.getUrl(), person.headers).post(path, body);
  const syncTo = (app, record) =>
    postTo(app, patient, '/sync', { sentAt: record.changedAt, records: [record] });
  return { clinic, nurse: clinic.nurse, patient, onBoth, postTo, syncTo };
}

async function highAnswerOf(patient) {
  return patient.responseRecord(await patient.assessment('Pain check'), pain(9));
}

/** Runs no job, so that the test can start the work on both servers at once. */
function skipMinutes(minutes) {
  return server.setClock(server.running.clock.after(minutes * 60_000).toISOString());
}

async function runMidnightOnBoth() {
  const ward = await openWard();
  await skipMinutes(24 * 60);
  await ward.onBoth((app) => app.get(PlanningJobsService).beginNewDays());
  await server.messages();
}

it('Two servers: the midnight job, run by both at once, makes each task once', async () => {
  await runMidnightOnBoth();

  expect(await server.sql(`select from task_instances where due_date = '2027-03-02'`)).toHaveLength(
    2
  );
});

it('Two servers: the midnight job, run by both at once, raises low adherence once', async () => {
  await runMidnightOnBoth();

  expect(await server.sql('select value from alert_breaches')).toEqual([{ value: 0 }]);
});

it('Two servers: one answer sent to both at once counts once', async () => {
  const { nurse, patient, onBoth, syncTo } = await openWard();
  const answer = await highAnswerOf(patient);

  await onBoth((app) => syncTo(app, answer));

  expect(await nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 9 }] }]);
});

it('Two servers: a high answer to each, at once, makes one alert and one push', async () => {
  const { nurse, patient, onBoth, syncTo } = await openWard();
  const answers = [await highAnswerOf(patient), await highAnswerOf(patient)];

  await onBoth((app, index) => syncTo(app, answers[index]));
  await onBoth((app) => app.get(DeliveryRounds).deliverAllDue());

  expect(await nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 9 }, { value: 9 }] }]);
  expect(await server.messagesTo(nurse.id)).toHaveLength(1);
});

it('Two servers: an alert’s fallback that both find due is sent once', async () => {
  const { nurse, patient, onBoth } = await openWard();
  await patient.answer('Pain check', pain(9));
  await server.messages();
  await skipMinutes(1);

  await onBoth((app) => app.get(DeliveryRounds).deliverAllDue());

  expect(await server.messagesTo(nurse.email)).toHaveLength(1);
});

it('Two servers: an escalation that both find due reaches an admin once', async () => {
  const { clinic, patient, onBoth } = await openWard();
  const admin = await clinic.addStaff({ role: 'admin' });
  await patient.answer('Pain check', pain(9));
  await server.messages();
  await skipMinutes(15);

  await onBoth((app) => app.get(DeliveryRounds).deliverAllDue());

  expect(await server.messagesTo(admin.id)).toHaveLength(1);
});

it('Two servers: an update to a list, sent to both at once, reaches a patient once', async () => {
  const { nurse, patient, onBoth, postTo } = await openWard();
  const request = { ...updateRequest(), filter: {}, patients: 1 };

  await onBoth((app) => postTo(app, nurse, '/broadcasts', request));

  expect(await feedOf(patient, patient)).toHaveLength(1);
  expect(await server.messagesTo(patient.id)).toHaveLength(1);
});

it('Two servers: a push finds a nurse connected to the other process', async () => {
  const firstProcess = await startServerProcess(SERVER_DIR);
  onTestFinished(firstProcess.stop);
  const first = Object.assign(new TestServer(), { url: firstProcess.url });
  // Each process has its own inbox, so the patient joins while only one can send the invite.
  const clinic = await openClinic(first);
  const patient = await clinic.patient();
  const second = await startServerWith(firstProcess);
  onTestFinished(() => second.app.close());
  // Either server may send the push, so the nurse has a phone on each.
  const phones = [
    await LiveClient.connect(clinic.nurse, first.url),
    await LiveClient.connect(clinic.nurse, second.url),
  ];

  await patient.answer('Pain check', pain(9));

  const pushes = await Promise.all(phones.map((phone) => phone.firstPush()));
  expect(pushes).toMatchObject([{ title: 'High alert' }, { id: pushes[0].id }]);
});
