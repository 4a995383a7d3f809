import { AUTOMATIC_HEADER } from '@mendalong/shared/contracts/audit';
import { beforeEach, describe, expect, it } from 'vitest';
import { markRead, sendUpdate, updateRequest } from '#dev/people/correspondence';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();

let clinic, nurse, patient, tasks;

const phoneOf = (person) => person.withHeaders({ [AUTOMATIC_HEADER]: 'true' });
const reads = () =>
  server.sql(
    `select subject, is_automatic as "isAutomatic" from audit_log where action = 'read' order by id`
  );

async function visitOf({ name }) {
  const { body } = await patient.get('/account/viewers');
  return body.items.find(({ actorName }) => actorName === name);
}

async function deedsOf(person) {
  const { activities } = await visitOf(person);
  return activities.flatMap(({ deed }) => deed ?? []);
}

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
  nurse = await clinic.addStaff({ name: 'Priya Raman' });
  tasks = `/enrolments/${patient.enrolmentId}/tasks`;
});

describe('a read that a phone makes by itself', () => {
  it('is shown to the patient, but not as opened', async () => {
    await phoneOf(nurse).get(tasks);

    expect(await visitOf(nurse)).toMatchObject({
      subjects: [],
      activities: [{ action: 'read', subject: 'tasks', isAutomatic: true }],
    });
  });

  it('is logged once in a shift', async () => {
    await phoneOf(nurse).get(tasks);
    await server.advance({ minutes: 11 * 60 });

    await phoneOf(nurse).get(tasks);

    expect(await reads()).toHaveLength(1);
  });

  it('is logged again in the next shift', async () => {
    const phone = phoneOf(await clinic.carer(patient));
    await phone.get('/today');
    await server.advance({ minutes: 13 * 60 });

    await phone.get('/today');

    expect(await reads()).toHaveLength(2);
  });

  it('is logged once when several come at once', async () => {
    await Promise.all(Array.from({ length: 8 }, () => phoneOf(nurse).get(tasks)));

    expect(await reads()).toHaveLength(1);
  });

  it('is logged for each part of the record', async () => {
    await nurse.get(tasks);

    await phoneOf(nurse).get(`/enrolments/${patient.enrolmentId}/alerts`);

    expect(await reads()).toContainEqual({ subject: 'alerts', isAutomatic: true });
  });

  it('adds nothing to a view of the same part', async () => {
    await nurse.get(tasks);

    await phoneOf(nurse).get(tasks);

    expect(await reads()).toEqual([{ subject: 'tasks', isAutomatic: false }]);
  });

  it('does not stand in for opening the list of patients', async () => {
    await phoneOf(nurse).get('/dashboard', { scope: 'all' });

    await nurse.dashboard({ scope: 'all' });

    expect(await reads()).toMatchObject([{ isAutomatic: true }, { isAutomatic: false }]);
  });

  it('is logged once for a log that is left open', async () => {
    const phone = phoneOf(await clinic.addStaff({ role: 'admin' }));
    await phone.get(`/audit/patients/${patient.id}`);

    await phone.get(`/audit/patients/${patient.id}`);

    expect(await reads()).toEqual([{ subject: 'audit', isAutomatic: true }]);
  });

  it('is never what an export counts as', async () => {
    await phoneOf(nurse).get(`/enrolments/${patient.enrolmentId}/fhir`);

    expect(await reads()).toEqual([{ subject: 'export', isAutomatic: false }]);
  });
});

it('gives each time at which a part was viewed', async () => {
  await nurse.get(tasks);
  await server.advance({ minutes: 2 * 60 });

  await nurse.get(tasks);

  const [{ times }] = (await visitOf(nurse)).activities;
  expect(times.map((time) => new Date(time).getUTCHours())).toEqual([15, 17]);
});

describe('a change', () => {
  it('is a sent update for a broadcast, which opens nothing', async () => {
    await nurse.post('/broadcasts', { ...updateRequest(), filter: { scope: 'all' }, patients: 1 });

    expect(await visitOf(nurse)).toMatchObject({
      subjects: [],
      activities: [{ action: 'change', subject: 'updates', deed: 'sentUpdate' }],
    });
  });

  it('tells acknowledging an alert from resolving it', async () => {
    await patient.answer('Pain check', pain(9));
    const [alert] = await nurse.alertsOf(patient);
    await nurse.acknowledge(patient, alert);

    await nurse.resolve(patient, alert);

    expect(await deedsOf(nurse)).toEqual(['acknowledgedAlert', 'resolvedAlert']);
  });

  it('is an entry when a carer ticks a task', async () => {
    const carer = await clinic.carer(patient, { canCompleteTasks: true });

    await carer.complete('Ankle pumps');

    expect(await deedsOf(carer)).toEqual(['joinedCircle', 'sentEntries']);
  });

  it('is not an entry when a carer only reads an update', async () => {
    const carer = await clinic.carer(patient);

    await markRead(carer, await sendUpdate(nurse, patient));

    expect(await deedsOf(carer)).toEqual(['joinedCircle', 'markedRead']);
  });
});

it('logs an administrator who sees the patient among the deletion requests', async () => {
  const admin = await clinic.addStaff({ role: 'admin' });
  await patient.requestDeletion();

  await admin.get('/deletion-requests');

  expect(await reads()).toEqual([{ subject: 'worklist', isAutomatic: false }]);
});
