import { expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { answerReply, feedOf, markRead, sendReply, sendUpdate } from '#dev/people/correspondence';
import { devicesOf, pair } from '#dev/people/devices';
import { log } from '#dev/people/readings';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { tablesHolding } from '#dev/testing/searchDatabase';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();

const CUFF_BLE_ID = 'C4:7F:51:0A:93:E2';

const identifiersOf = ({ id, name, email, phone }) => [id, name, email, phone].filter(Boolean);

async function purge(person) {
  await bodyOf(person.requestDeletion());
  await server.advance({ days: 28 });
}

/** An episode in which the patient, a carer and a nurse have each left every kind of entry. */
async function busyEpisode() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient({ phone: '+12025550142', recordNumber: 'MRN-ZX81' });
  const carer = await clinic.carer(patient, { canCompleteTasks: true });
  await clinic.carerInvite(patient, { name: 'Tunde Bello' });

  await patient.skip('Ankle pumps', 'Swollen since Sunday');
  await carer.complete('Take your medicine', 'Given by Grace Okafor');
  await clinic.nurse.markSeen(patient, (await clinic.nurse.notesOf(patient))[0]);
  await patient.answer('Pain check', pain(9));
  await log(patient, { type: 'weight', value: 71.4 });
  await log(carer, { type: 'heart_rate', value: 72 });
  await pair(carer, { name: 'Cuff from Grace Okafor', kind: 'blood_pressure', bleId: CUFF_BLE_ID });
  const report = await patient.newChange();
  await patient.sync(
    {
      ...report,
      kind: 'out_of_range',
      id: report.clientId,
      type: 'glucose',
      meterSays: 'high',
      measuredAt: report.changedAt,
    },
    {
      ...(await patient.newChange()),
      kind: 'content_mark',
      contentItemId: testPathway.contentItems[0].id,
      mark: 'question',
      words: 'Is the bruising normal?',
    }
  );

  const update = await sendUpdate(clinic.nurse, patient, {
    body: 'Stitches out on Friday. Nora Lindqvist',
  });
  await markRead(patient, update);
  await markRead(carer, update);
  await answerReply(clinic.nurse, await sendReply(patient, update, 'The scar itches'));
  await sendReply(carer, update, `I will drive. Write to Grace Okafor at ${carer.email}`);
  const alert = (await clinic.nurse.alertsOf(patient)).find(({ rule }) => rule.severity === 'high');
  await bodyOf(clinic.nurse.resolve(patient, alert, 'Advised ice; spoke to Grace Okafor.'));
  await bodyOf(clinic.nurse.noteContact(patient, { words: 'Tried Grace Okafor too.' }));
  return { clinic, patient, carer };
}

it('leaves nothing of a patient in any table', async () => {
  const { patient } = await busyEpisode();
  const alerts = await server.sql('select id from alerts');
  const traces = [
    ...identifiersOf(patient),
    ...alerts.map(({ id }) => id),
    ...[patient.enrolmentId, '1952-04-17', 'MRN-ZX81', 'Tunde Bello', CUFF_BLE_ID],
    ...['Swollen', 'bruising', 'Stitches', 'scar itches', 'Advised ice'],
  ];
  expect(await tablesHolding(server, traces)).toEqual(
    expect.arrayContaining([
      'alert_breaches',
      'dispatches',
      'assessment_responses',
      'audit_log',
      'care_circle_members',
      'contact_notes',
      'content_questions',
      'devices',
      'measurements',
      'pushes',
      'task_instances',
      'task_notes',
      'update_reads',
      'update_replies',
    ])
  );

  await purge(patient);

  expect(await tablesHolding(server, traces)).toEqual([]);
});

it('leaves an anonymous record that the request was done', async () => {
  await purge(await (await openClinic(server)).patient());

  expect(await server.sql('select state, user_id, token_hash from deletion_requests')).toEqual([
    { state: 'done', user_id: null, token_hash: null },
  ]);
});

it('removes jobs that are still trying to reach the person', async () => {
  const patient = await (await openClinic(server)).patient();
  await server.setChannelsDown(['email']);
  await patient.requestDeletion();
  await server.messages();
  // Otherwise a retry could be running in the very moment of the purge, since the clock jumps to both.
  await server.sql(
    `select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs), 'Gave up')`
  );
  const traces = [patient.id, patient.enrolmentId];
  expect(await tablesHolding(server, traces)).toContain('_private_jobs');

  await server.advance({ days: 28 });

  expect(await tablesHolding(server, traces)).toEqual([]);
});

it('erases nothing before day 28', async () => {
  const patient = await (await openClinic(server)).patient();
  await patient.requestDeletion();

  await server.advance({ days: 27, minutes: 23 * 60 });

  expect(await tablesHolding(server, [patient.name])).toEqual(['users']);
});

it('leaves nothing of a carer in any table, an invite that they never accepted included', async () => {
  const { clinic, carer } = await busyEpisode();
  await clinic.carerInvite(await clinic.patient({ name: 'Walter Brandt' }), { email: carer.email });

  await purge(carer);

  expect(await tablesHolding(server, identifiersOf(carer))).toEqual([]);
});

it('keeps what a carer did for the patient, without the name', async () => {
  const { clinic, patient, carer } = await busyEpisode();

  await purge(carer);

  await clinic.signNurseIn();
  expect(await clinic.nurse.tasksOf(patient)).toContainEqual(
    expect.objectContaining({ title: 'Take your medicine', state: 'done', completedBy: null })
  );
  expect(await tablesHolding(server, ['I will drive. Write to […] at […]'])).toEqual([
    'update_replies',
  ]);
});

it('keeps a carer’s note on a task, without the name', async () => {
  const { clinic, patient, carer } = await busyEpisode();

  await purge(carer);

  await clinic.signNurseIn();
  expect(await clinic.nurse.notesOf(patient)).toContainEqual(
    expect.objectContaining({ words: 'Given by […]', author: null })
  );
});

it('takes a renamed carer’s real name out of a note, and not the words that they chose', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const carer = await clinic.carer(patient);
  await sendUpdate(clinic.nurse, patient, { body: 'Grace Okafor booked the Chest Pain clinic.' });
  for (const name of ['Pain', 'Chest Pain']) await bodyOf(carer.put('/account/name', { name }));

  await purge(carer);

  expect(await feedOf(patient, patient)).toMatchObject([
    { body: '[…] booked the Chest Pain clinic.' },
  ]);
});

it('keeps a device that a carer paired, without the name', async () => {
  const { patient, carer } = await busyEpisode();

  await purge(carer);

  expect(await devicesOf(patient, patient)).toMatchObject([{ device: { name: 'Cuff from […]' } }]);
});

it('leaves nothing of a nurse in any table, and keeps what they wrote', async () => {
  const { clinic, patient } = await busyEpisode();
  await clinic.addStaff({ role: 'admin', name: 'Samuel Adeyemi' });

  await purge(clinic.nurse);

  expect(await tablesHolding(server, identifiersOf(clinic.nurse))).toEqual([]);
  expect(await feedOf(patient, patient)).toMatchObject([{ body: 'Stitches out on Friday. […]' }]);
});

it('leaves the accounts of a purged patient’s carers alone', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const { email } = await clinic.carer(patient);

  await purge(patient);

  const reply = await server.visitor.trySignIn(email, PASSWORD);
  expect(reply.body).toMatchObject({ outcome: 'signed_in', profile: { spaces: [] } });
});

it('is held back by no foreign key but the two that it clears itself', async () => {
  const blocking = await server.sql(
    `select conrelid::regclass::text as "table" from pg_constraint
     where contype = 'f' and confrelid in ('users'::regclass, 'enrolments'::regclass)
       and confdeltype not in ('c', 'n')
     order by 1`
  );

  expect(blocking).toEqual([{ table: 'deletion_requests' }, { table: 'enrolments' }]);
});
