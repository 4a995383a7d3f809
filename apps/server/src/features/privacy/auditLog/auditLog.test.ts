import { expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

async function viewedPatient() {
  const clinic = await openClinic(server);
  const admin = await clinic.addStaff({ role: 'admin', name: 'Samuel Adeyemi' });
  const patient = await clinic.patient();
  await clinic.nurse.tasksOf(patient);
  return { clinic, admin, patient };
}

it('shows an administrator who viewed and changed a record, newest first', async () => {
  const { admin, patient } = await viewedPatient();
  await patient.complete('Ankle pumps');

  expect(await admin.firstPage(`/audit/patients/${patient.id}`)).toMatchObject([
    { actorName: 'Margaret Okafor', actorRole: 'patient', action: 'change', subject: 'entries' },
    { actorName: 'Nora Lindqvist', actorRole: 'staff', action: 'read', subject: 'tasks' },
    { actorName: 'Margaret Okafor', actorRole: 'patient', action: 'change', subject: 'enrolment' },
    { actorName: 'Nora Lindqvist', actorRole: 'staff', action: 'change', subject: 'enrolment' },
  ]);
});

it('logs the reading of a patient’s log, under the reader', async () => {
  const { admin, patient } = await viewedPatient();

  await admin.get(`/audit/patients/${patient.id}`);

  expect(await admin.firstPage(`/audit/staff/${admin.id}`)).toMatchObject([
    { patientName: 'Margaret Okafor', action: 'read', subject: 'audit' },
  ]);
});

it('finds a patient by part of their name, whatever its case or accents', async () => {
  const { clinic, admin } = await viewedPatient();
  await clinic.invite({ name: 'Rosa Jiménez' });

  const found = await admin.firstPage('/audit/people', {
    among: 'patients',
    name: ' ROSA jimenez',
  });

  expect(found).toMatchObject([{ name: 'Rosa Jiménez', dateOfBirth: '1952-04-17' }]);
});

it('is closed to a nurse', async () => {
  const { clinic, patient } = await viewedPatient();

  expect((await clinic.nurse.get(`/audit/patients/${patient.id}`)).status).toBe(403);
});

it('answers another provider’s administrator as if the people did not exist', async () => {
  const { clinic, patient } = await viewedPatient();
  const stranger = await (await openClinic(server)).addStaff({ role: 'admin' });

  expect((await stranger.get(`/audit/patients/${patient.id}`)).status).toBe(404);
  expect((await stranger.get(`/audit/staff/${clinic.nurse.id}`)).status).toBe(404);
  expect(await stranger.firstPage('/audit/people', { among: 'patients' })).toEqual([]);
});

it('shows a patient each other person once a day, with what they opened', async () => {
  const { clinic, patient } = await viewedPatient();
  await clinic.nurse.tasksOf(patient);
  await clinic.nurse.alertsOf(await clinic.patient({ name: 'Walter Brandt' }));
  await patient.complete('Ankle pumps');
  await clinic.daysLater(1);
  await clinic.nurse.responsesOf(patient);

  expect((await patient.get('/account/viewers')).body.items).toMatchObject([
    { date: '2027-03-02', actorName: 'Nora Lindqvist', subjects: ['answers'] },
    { date: '2027-03-01', actorName: 'Nora Lindqvist', subjects: ['tasks'] },
  ]);
});

it.each([
  'delete from audit_log',
  'truncate audit_log',
  `update audit_log set subject = 'plan'`,
  'update audit_log set actor_id = null',
  'delete from enrolments',
])('has the database refuse "%s"', async (statement) => {
  await (await openClinic(server)).invite();

  await expect(server.running.database.run(statement)).rejects.toThrow('append-only');
});

it.each([`action = 'read'`, 'is_automatic = true', 'deed = null'])(
  'does not let even the purge set %s',
  async (change) => {
    await (await openClinic(server)).invite();

    const rewrite = server.running.database.transaction(async (tx) => {
      await tx.run(`select set_config('mendalong.purging', 'on', true)`);
      await tx.run(`update audit_log set ${change}`);
    });

    await expect(rewrite).rejects.toThrow('append-only');
  }
);
