import { beforeEach, describe, expect, it } from 'vitest';
import {
  acceptAsCarer,
  circleSeenBy,
  inviteCarer,
  leaveCircle,
  removeCarer,
} from '#dev/people/circle';
import { signIn } from '#dev/people/client';
import { Member } from '#dev/people/member';
import { atOnce } from '#dev/testing/atOnce';
import { newAddress, openClinic, PASSWORD } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
let clinic, patient, grace;

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
  grace = await clinic.carer(patient, { name: 'Grace Bell', canCompleteTasks: true });
});

const circleOf = async (reader) =>
  (await reader.get(`/enrolments/${patient.enrolmentId}/circle`)).body;
const addCarers = (count) => atOnce(count, () => clinic.carer(patient));
const spacesOf = async ({ email }) => (await signIn(server.url, email, PASSWORD)).profile.spaces;

async function circleNewsTo({ email }) {
  const messages = await server.messagesTo(email);
  return messages.filter(({ title }) => title.includes('care circle')).map(({ body }) => body);
}

async function loggedChangesBy({ id }) {
  const rows = await server.sql(
    `select from audit_log where actor_id = $1 and action = 'change' and subject = 'circle'`,
    [id]
  );
  return rows.length;
}

describe('a carer who leaves', () => {
  it('is out of the circle, and of the space', async () => {
    await leaveCircle(grace);

    expect(await circleSeenBy(patient, patient)).toEqual([]);
    expect(await spacesOf(grace)).toEqual([]);
  });

  it('is named to the patient once, however often she asks', async () => {
    await atOnce(3, () => leaveCircle(grace));

    expect(await circleNewsTo(patient)).toEqual([
      'Grace has left your care circle in Mendalong, and no longer sees your plan.',
    ]);
  });

  it('is in the audit log', async () => {
    const before = await loggedChangesBy(grace);

    await leaveCircle(grace);

    expect(await loggedChangesBy(grace)).toBe(before + 1);
  });

  it('keeps her name on what she did', async () => {
    await grace.complete('Ankle pumps');

    await leaveCircle(grace);

    expect((await patient.task('Ankle pumps')).completedBy.name).toBe('Grace Bell');
  });

  it('stays in her other parent’s circle', async () => {
    const father = await clinic.patient({ name: 'Walter Okafor' });
    await acceptAsCarer(grace, await clinic.carerInvite(father));

    await leaveCircle(grace);

    expect(await spacesOf(grace)).toMatchObject([{ patientName: 'Walter Okafor' }]);
  });

  it('can do so after the discharge', async () => {
    await clinic.nurse.discharge(patient);

    expect((await leaveCircle(grace)).status).toBe(204);
  });

  it('can be invited back', async () => {
    await leaveCircle(grace);

    await acceptAsCarer(grace, await clinic.carerInvite(patient, { email: grace.email }));

    expect(await spacesOf(grace)).toHaveLength(1);
  });
});

describe('a carer who closes her account', () => {
  it('is listed apart from the members, for the patient and for staff', async () => {
    await grace.requestDeletion();

    const circle = { members: [], closedAccounts: [{ name: 'Grace Bell' }] };
    expect([await circleOf(patient), await circleOf(clinic.nurse)]).toMatchObject([circle, circle]);
  });

  it('is not shown to other carers', async () => {
    const [other] = await addCarers(1);

    await grace.requestDeletion();

    expect(await circleOf(other)).toMatchObject({
      members: [{ id: other.memberId }],
      closedAccounts: [],
    });
  });

  it('frees her place in a full circle', async () => {
    await addCarers(4);

    await grace.requestDeletion();

    expect((await inviteCarer(patient, { email: newAddress() })).status).toBe(200);
  });

  it('is named once to a patient who has her in two episodes', async () => {
    const secondKnee = await clinic.invite({ email: patient.email, stageDay: -5 });
    await patient.post('/invites/accept', secondKnee);
    const inSecondKnee = new Member(server.url, patient.signedIn, secondKnee.enrolmentId);
    await acceptAsCarer(grace, await clinic.carerInvite(inSecondKnee));

    await grace.requestDeletion();

    expect(await circleNewsTo(patient)).toEqual([expect.stringContaining('Grace has left')]);
  });

  it('is not announced to a patient whose plan has ended', async () => {
    await clinic.nurse.discharge(patient);

    await grace.requestDeletion();

    expect(await circleNewsTo(patient)).toEqual([]);
  });

  it('is in the patient’s audit log', async () => {
    const before = await loggedChangesBy(grace);

    await grace.requestDeletion();

    expect(await loggedChangesBy(grace)).toBe(before + 1);
  });
});

describe('a carer whose deletion is cancelled', () => {
  let admin, request;

  beforeEach(async () => {
    admin = await clinic.addStaff({ role: 'admin' });
    request = await grace.requestDeletion();
  });

  const cancel = ({ body }) => admin.delete(`/deletion-requests/${body.id}`);

  it('is back with her permission, even in the fifth place', async () => {
    await addCarers(4);

    await cancel(request);

    expect(await spacesOf(grace)).toMatchObject([{ canCompleteTasks: true }]);
  });

  it('is announced to the patient', async () => {
    await cancel(request);

    expect(await circleNewsTo(patient)).toContainEqual(expect.stringContaining('is back'));
  });

  it('does not become a sixth member, and is told why', async () => {
    await addCarers(5);

    await cancel(request);

    expect(await spacesOf(grace)).toEqual([]);
    expect(await circleNewsTo(grace)).toEqual([
      expect.stringContaining('Margaret’s care circle filled up'),
    ]);
  });

  it('does not share the last place with another who returns at once', async () => {
    const [other] = await addCarers(1);
    const othersRequest = await other.requestDeletion();
    await addCarers(4);

    await Promise.all([cancel(request), cancel(othersRequest)]);

    expect(await circleSeenBy(patient, patient)).toHaveLength(5);
  });

  it('stays out if the patient removed her meanwhile', async () => {
    await removeCarer(patient, grace);

    await cancel(request);

    expect(await spacesOf(grace)).toEqual([]);
  });
});
