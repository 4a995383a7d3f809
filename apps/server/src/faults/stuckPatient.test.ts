import { HOUR_MS } from '@mendalong/shared/rules/calendar';
import { describe, expect, it } from 'vitest';
import { acceptAsCarer } from '#dev/people/circle';
import { bodyOf } from '#dev/people/client';
import { feedOf, updateRequest } from '#dev/people/correspondence';
import { Member } from '#dev/people/member';
import { StaffMember } from '#dev/people/staffMember';
import { atOnce } from '#dev/testing/atOnce';
import { addAuthor, ice } from '#dev/testing/publishing';
import { startRelayedServer } from '#dev/testing/relayedServer';
import { Roadblock } from '#dev/testing/roadblock';
import { serverForTests } from '#dev/testing/serverForTests';
import {
  openWardOfTwo,
  silenceDuringSync,
  syncTo,
  wardWithStuckPatient,
} from '#dev/testing/stuckPatient';

const server = serverForTests();

/** Twice the size of a server's pool. */
const MANY = 20;
const MIDNIGHT = '2027-03-02T05:00:00Z';

/** Read from the database, because any request for a patient would bring them up to date. */
async function patientsWithTask(title, date) {
  const rows = await server.sql<{ id: string }>(
    `select enrolment_id as id from task_instances task
     join task_templates template on (template.version_id, template.id) = (task.version_id, template_id)
     where document ->> 'title' = $1 and due_date = $2 and not is_withdrawn`,
    [title, date]
  );
  return rows.map(({ id }) => id);
}

describe('A patient whom a silenced server has locked', () => {
  it('has their entry saved once by another server, when PostgreSQL ends the transaction', async () => {
    const { nurse, stuck, answer } = await openWardOfTwo(server);
    await silenceDuringSync(server, { stuck, answer }, 1000);

    await stuck.sync(answer);

    expect(await nurse.alertsOf(stuck)).toMatchObject([{ breaches: [{ value: 9 }] }]);
  });

  it('is told to try again until then, and has nothing refused', async () => {
    const { stuck, answer } = await wardWithStuckPatient(server);
    const healthy = await startRelayedServer(server.running, { lockMs: 100 });

    const reply = await syncTo(healthy, stuck, answer);

    expect(reply).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  });

  it('holds up no other patient, however many retries and staff actions are waiting', async () => {
    const { nurse, stuck, other, answer, freeLocks } = await wardWithStuckPatient(server);
    const healthy = await startRelayedServer(server.running, {
      lockMs: HOUR_MS,
      statementMs: HOUR_MS,
    });
    const waiting = Promise.all([
      atOnce(MANY, () => syncTo(healthy, stuck, answer)),
      atOnce(MANY, () => new StaffMember(healthy.url, nurse.signedIn).pause(stuck)),
    ]);

    const results = await new Member(healthy.url, other.signedIn, other.enrolmentId)
      .complete('Ankle pumps')
      .finally(freeLocks);

    await waiting;
    expect(results).toMatchObject([{ status: 'saved' }]);
  });

  it('holds up no entry for their carer’s other parent in the same batch', async () => {
    const { clinic, stuck, other, answer } = await openWardOfTwo(server);
    const carer = await clinic.carer(stuck, { canCompleteTasks: true });
    const invitation = await clinic.carerInvite(other, {
      email: String(carer.email),
      canCompleteTasks: true,
    });
    const places = [carer, await acceptAsCarer(carer, invitation)];
    const ticks = await Promise.all(
      places.map(async (place) => place.taskRecord(await place.task('Ankle pumps')))
    );
    await silenceDuringSync(server, { stuck, answer });
    const healthy = await startRelayedServer(server.running, { lockMs: 100 });

    await syncTo(healthy, carer, ...ticks);

    expect(await other.task('Ankle pumps')).toMatchObject({ state: 'done' });
  });

  it('still has their page opened by staff', async () => {
    const { nurse, stuck } = await wardWithStuckPatient(server);

    expect(await nurse.detailOf(stuck)).toMatchObject({ status: 'active' });
  });

  it('is still on the dashboard', async () => {
    const { nurse } = await wardWithStuckPatient(server);

    expect(await nurse.dashboard()).toHaveLength(2);
  });

  it('still gets an update that is sent to a list', async () => {
    const { nurse, stuck } = await wardWithStuckPatient(server);

    await nurse.post('/broadcasts', { ...updateRequest(), filter: {}, patients: 2 });

    expect(await feedOf(stuck, stuck)).toHaveLength(1);
  });

  it('is passed over at midnight', async () => {
    const { other } = await wardWithStuckPatient(server);

    await server.travelTo(MIDNIGHT);

    expect(await patientsWithTask('Ankle pumps', '2027-03-02')).toEqual([other.enrolmentId]);
  });

  it('is given the new day by a later run', async () => {
    const { stuck, freeLocks } = await wardWithStuckPatient(server);
    await server.travelTo(MIDNIGHT);
    await freeLocks();

    await server.advance({ minutes: 1 });

    expect(await patientsWithTask('Ankle pumps', '2027-03-02')).toContain(stuck.enrolmentId);
  });
});

describe('A publication while a silenced server has a patient locked', () => {
  async function publishNewTask() {
    const ward = await wardWithStuckPatient(server);
    const author = await addAuthor(ward.clinic);
    await author.editAndPublish({ taskTemplates: [ice] });
    await server.messages();
    return ward;
  }

  it('goes ahead, though that patient’s row holds a share of the pathway’s', async () => {
    const author = await addAuthor((await openWardOfTwo(server)).clinic);
    await author.edit({ taskTemplates: [ice] });
    // A row that is written twice, as in a sync that alerts, locks the keys that it refers to.
    await Roadblock.raise(
      server.running.databaseUrl,
      'update enrolments set quiet_since = null; update enrolments set low_alerts = 1'
    );

    expect((await author.publish()).status).toBe(204);
  });

  it('replans the others', async () => {
    const { other } = await publishNewTask();

    expect(await patientsWithTask(ice.title, '2027-03-01')).toEqual([other.enrolmentId]);
  });

  it('replans that patient later', async () => {
    const { stuck, freeLocks } = await publishNewTask();
    await freeLocks();

    await server.advance({ minutes: 1 });

    expect(await patientsWithTask(ice.title, '2027-03-01')).toContain(stuck.enrolmentId);
  });
});

describe('A hand-over while a silenced server has a patient locked', () => {
  async function deactivateNurse() {
    const ward = await wardWithStuckPatient(server);
    const admin = await ward.clinic.addStaff({ role: 'admin' });
    const successor = await ward.clinic.addStaff({});
    await bodyOf(admin.post(`/staff/${ward.nurse.id}/deactivation`, { successorId: successor.id }));
    await server.messages();
    return { ...ward, admin, successor };
  }

  it('moves the others at once', async () => {
    const { successor, other } = await deactivateNurse();

    expect(await successor.dashboard({ scope: 'mine' })).toMatchObject([
      { enrolmentId: other.enrolmentId },
    ]);
  });

  it('moves that patient later', async () => {
    const { successor, freeLocks } = await deactivateNurse();
    await freeLocks();

    await server.advance({ minutes: 1 });

    expect(await successor.dashboard({ scope: 'mine' })).toHaveLength(2);
  });

  it('never moves that patient to a successor who has left in the meantime', async () => {
    const { admin, successor, freeLocks } = await deactivateNurse();
    await bodyOf(admin.post(`/staff/${successor.id}/deactivation`));
    await freeLocks();

    await server.advance({ minutes: 1 });

    expect(await admin.dashboard({ scope: 'mine' })).toHaveLength(2);
  });
});
