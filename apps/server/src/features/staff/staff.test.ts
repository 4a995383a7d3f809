import { describe, expect, it } from 'vitest';
import { inviteCodeIn } from '#dev/people/invitee';
import { LiveClient } from '#dev/people/liveClient';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();

const priya = {
  name: 'Priya Nair',
  role: 'staff',
  dateOfBirth: '1990-02-11',
  channel: 'email',
  email: 'priya@example.test',
};

async function clinicWithAdmin() {
  const clinic = await openClinic(server);
  return { clinic, admin: await clinic.addStaff({ role: 'admin', name: 'Samuel Adeyemi' }) };
}

async function invitePriya(admin) {
  const { body } = await admin.post('/staff', priya);
  return { id: body.staffId, code: inviteCodeIn(await server.messages(), priya.email) };
}

const join = (code) =>
  server.visitor.tryRedeem({ code, dateOfBirth: priya.dateOfBirth, password: PASSWORD });
const setRole = (admin, { id }, role) => admin.put(`/staff/${id}/role`, { role });
const deactivate = (admin, { id }, successor) =>
  admin.post(`/staff/${id}/deactivation`, { successorId: successor?.id });

describe('an invite', () => {
  it('lets a new colleague join with their own date of birth', async () => {
    const { code } = await invitePriya((await clinicWithAdmin()).admin);

    expect((await join(code)).body.profile.user).toMatchObject({
      name: 'Priya Nair',
      role: 'staff',
    });
  });

  it('to an address that has an account is refused', async () => {
    const { clinic, admin } = await clinicWithAdmin();

    const reply = await admin.post('/staff', { ...priya, email: clinic.nurse.email.toUpperCase() });

    expect(reply.body.code).toBe('email_taken');
  });

  it('that is resent replaces the earlier code', async () => {
    const { admin } = await clinicWithAdmin();
    const first = await invitePriya(admin);

    await admin.post(`/staff/${first.id}/invite`);

    expect((await join(first.code)).status).toBe(401);
    expect((await join(inviteCodeIn(await server.messages(), priya.email))).status).toBe(200);
  });

  it('that is cancelled stops working', async () => {
    const { admin } = await clinicWithAdmin();
    const { id, code } = await invitePriya(admin);

    await admin.delete(`/staff/${id}/invite`);

    expect((await join(code)).status).toBe(401);
  });

  it('that is cancelled frees the address', async () => {
    const { admin } = await clinicWithAdmin();
    const { id } = await invitePriya(admin);

    await admin.delete(`/staff/${id}/invite`);

    expect((await admin.post('/staff', priya)).status).toBe(200);
  });

  it('cannot be cancelled once it is accepted', async () => {
    const { admin } = await clinicWithAdmin();
    const { id, code } = await invitePriya(admin);
    await join(code);

    expect((await admin.delete(`/staff/${id}/invite`)).status).toBe(409);
  });
});

describe('deactivating', () => {
  it('signs the person out at once', async () => {
    const { clinic, admin } = await clinicWithAdmin();

    await deactivate(admin, clinic.nurse);

    expect((await clinic.nurse.get('/dashboard')).status).toBe(401);
  });

  it('refreshes the successor’s open list', async () => {
    const { clinic, admin } = await clinicWithAdmin();
    const successor = await clinic.addStaff({ name: 'Priya Nair' });
    await clinic.invite();
    const phone = await LiveClient.connect(successor);

    await deactivate(admin, clinic.nurse, successor);

    expect(await phone.frame('changed')).toMatchObject({ kind: 'changed' });
  });

  it('sends their patients’ next high alert to the successor', async () => {
    const { clinic, admin } = await clinicWithAdmin();
    const successor = await clinic.addStaff({ name: 'Priya Nair' });
    const patient = await clinic.patient();
    await deactivate(admin, clinic.nurse, successor);

    await patient.answer('Pain check', pain(9));

    expect(await server.messagesTo(successor.id)).toMatchObject([{ title: 'High alert' }]);
  });

  it('calls the successor about a high alert that nobody has acknowledged', async () => {
    const { clinic, admin } = await clinicWithAdmin();
    await (await clinic.patient()).answer('Pain check', pain(9));

    await deactivate(admin, clinic.nurse, admin);

    expect(await server.messagesTo(admin.id)).toMatchObject([{ title: 'High alert' }]);
  });

  it('tells the successor', async () => {
    const { clinic, admin } = await clinicWithAdmin();
    await clinic.invite();

    await deactivate(admin, clinic.nurse, admin);

    expect(await server.messagesTo(admin.email)).toMatchObject([
      { title: 'You have new patients' },
    ]);
  });

  it.each([
    ['the leaver', (clinic) => clinic.nurse],
    ['a patient', (clinic) => clinic.patient()],
    ['another provider’s nurse', async () => (await openClinic(server)).nurse],
  ])('changes nothing if the successor is %s', async (_who, successorAt) => {
    const { clinic, admin } = await clinicWithAdmin();

    const reply = await deactivate(admin, clinic.nurse, await successorAt(clinic));

    expect(reply.body.code).toBe('successor_unavailable');
    expect((await clinic.nurse.get('/dashboard')).status).toBe(200);
  });

  it('can be undone', async () => {
    const { clinic, admin } = await clinicWithAdmin();
    await deactivate(admin, clinic.nurse);

    await admin.delete(`/staff/${clinic.nurse.id}/deactivation`);

    await clinic.signNurseIn();
    expect((await clinic.nurse.get('/dashboard')).status).toBe(200);
  });
});

describe('the last administrator', () => {
  it('cannot be made staff, even with another administrator invited', async () => {
    const { admin } = await clinicWithAdmin();
    await admin.post('/staff', { ...priya, role: 'admin' });

    expect((await setRole(admin, admin, 'staff')).body.code).toBe('last_admin');
  });

  it('cannot be deactivated', async () => {
    const { clinic, admin } = await clinicWithAdmin();

    expect((await deactivate(admin, admin, clinic.nurse)).body.code).toBe('last_admin');
  });

  it('remains when two remove each other at the same time', async () => {
    const { clinic, admin } = await clinicWithAdmin();
    const other = await clinic.addStaff({ role: 'admin' });

    await Promise.all([setRole(admin, other, 'staff'), deactivate(other, admin, clinic.nurse)]);

    expect(
      await server.sql(`select from users where role = 'admin' and status = 'active'`)
    ).toHaveLength(1);
  });
});

it('gives a nurse the staff list as soon as they are made an administrator', async () => {
  const { clinic, admin } = await clinicWithAdmin();
  expect((await clinic.nurse.get('/staff')).status).toBe(403);

  await setRole(admin, clinic.nurse, 'admin');

  expect((await clinic.nurse.get('/staff')).status).toBe(200);
});

it('lists the staff with their roles and how many patients each has', async () => {
  const { clinic, admin } = await clinicWithAdmin();
  await clinic.invite();

  expect(await admin.firstPage('/staff')).toMatchObject([
    { name: 'Nora Lindqvist', role: 'staff', patientCount: 1 },
    { name: 'Samuel Adeyemi', role: 'admin', patientCount: 0 },
  ]);
});

it.each([
  ['a patient', (clinic) => clinic.patient()],
  ['another provider’s nurse', async () => (await openClinic(server)).nurse],
])('does not find %s among the staff', async (_who, personAt) => {
  const { clinic, admin } = await clinicWithAdmin();

  expect((await setRole(admin, await personAt(clinic), 'admin')).status).toBe(404);
});
