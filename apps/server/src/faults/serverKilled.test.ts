import { expect, it } from 'vitest';
import { Member } from '#dev/people/member';
import { openClinic } from '#dev/testing/clinic';
import { KillableServer } from '#dev/testing/killableServer';
import { Roadblock } from '#dev/testing/roadblock';
import { pain } from '#dev/testing/testPathway';

async function openWard() {
  const server = await KillableServer.start();
  await server.setClock('2027-03-01T15:00:00Z');
  const clinic = await openClinic(server);
  return { server, clinic, patient: await clinic.patient() };
}

/** A tick has been acknowledged. The answer after it is stored, and its alert half written. */
async function killDuringSync() {
  const { server, clinic, patient } = await openWard();
  await patient.complete('Ankle pumps');
  const answer = await patient.responseRecord(await patient.assessment('Pain check'), pain(9));
  const roadblock = await Roadblock.raise(server.databaseUrl, 'lock alert_breaches in share mode');

  await Promise.all([expect(patient.sync(answer)).rejects.toThrow(), server.killAt(roadblock)]);

  await clinic.signNurseIn();
  return { clinic, answer, patient: new Member(server.url, patient.signedIn, patient.enrolmentId) };
}

it('Server killed during sync: an entry that it had acknowledged is kept', async () => {
  const { patient } = await killDuringSync();

  expect(await patient.task('Ankle pumps')).toMatchObject({ state: 'done' });
});

it('Server killed during sync: the entry that it was saving counts once when sent again', async () => {
  const { clinic, patient, answer } = await killDuringSync();

  await patient.sync(answer);

  expect(await clinic.nurse.responsesOf(patient)).toHaveLength(1);
  expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 9 }] }]);
});

it('Server killed between acknowledging a high answer and its push: the nurse is still told', async () => {
  const { server, clinic, patient } = await openWard();
  const roadblock = await Roadblock.raise(server.databaseUrl, 'lock pushes in share mode');
  await patient.answer('Pain check', pain(9));

  await server.killAt(roadblock);
  await server.advance({ seconds: 10 });

  expect(await server.messagesTo(clinic.nurse.id)).toMatchObject([{ title: 'High alert' }]);
});

it('Server killed while it sends an alert’s e-mail: the next turn sends it', async () => {
  const { server, clinic, patient } = await openWard();
  await patient.answer('Pain check', pain(9));
  await server.messages();
  // The turn has been claimed by the time that the sender's name is read.
  const roadblock = await Roadblock.raise(server.databaseUrl, 'lock providers');
  await server.setClock('2027-03-01T15:05:00Z');
  const turns = () => server.sql('select from alert_message_turns');
  await expect.poll(turns, { timeout: 15_000 }).not.toEqual([]);

  await server.killAt(roadblock);
  await server.advance({ minutes: 2 });

  expect(await server.messagesTo(clinic.nurse.email)).toMatchObject([{ title: 'High alert' }]);
});

it('Server killed during the midnight job: the next one closes the old day and begins the new', async () => {
  const { server, patient } = await openWard();
  await patient.complete('Ankle pumps');
  // The job makes the new day's tasks first, and halts here on marking the old day's as missed.
  const roadblock = await Roadblock.raise(
    server.databaseUrl,
    'select from task_instances for update'
  );
  await server.setClock('2027-03-02T05:00:00Z');
  await server.sql(`select from graphile_worker.add_job('begin_new_days', max_attempts => 1)`);

  await server.killAt(roadblock);
  await server.advance({ minutes: 1 });

  // Not read through the API, where a request would do the job's work for it.
  expect(
    await server.sql('select due_date as date, state from task_instances order by 1, 2')
  ).toEqual([
    { date: '2027-03-01', state: 'done' },
    { date: '2027-03-01', state: 'missed' },
    { date: '2027-03-02', state: 'due' },
    { date: '2027-03-02', state: 'due' },
  ]);
});
