import { describe, expect, it } from 'vitest';
import { circleSeenBy, inviteCarer } from '#dev/people/circle';
import { redeem } from '#dev/people/invitee';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const EMAIL = 'ada@example.test';
const PHONE = '+12025550143';

const tryRedeem = (invitation, fields = {}) =>
  server.visitor.post('/invites/redeem', { ...invitation, ...fields });

async function clinicWithPatient() {
  const clinic = await openClinic(server);
  return { clinic, patient: await clinic.patient() };
}

it('says who sent it, so that the carer knows whose date of birth to give', async () => {
  const { clinic, patient } = await clinicWithPatient();

  const reply = await server.visitor.post('/invites/preview', await clinic.carerInvite(patient));

  expect(reply.body).toMatchObject({ purpose: 'carer', invitedBy: 'Margaret' });
});

it('looks the same to the patient whether or not the address has an account', async () => {
  const { clinic, patient } = await clinicWithPatient();
  const neighbour = await clinic.patient({ name: 'Ada Byrne', phone: PHONE });
  for (const email of [EMAIL, neighbour.email, clinic.nurse.email]) {
    await clinic.carerInvite(patient, { name: 'Sam', email });
  }

  const members = await circleSeenBy(patient, patient);

  expect(members.map(({ name, invite }) => [name, invite.state, invite.delivery])).toEqual(
    Array(3).fill(['Sam', 'sent', 'delivered'])
  );
});

it('is refused for the patient’s own address', async () => {
  const { patient } = await clinicWithPatient();

  expect((await inviteCarer(patient, { email: patient.email })).body.code).toBe('own_address');
});

describe('someone else’s account', () => {
  it('is not reached by pairing its e-mail address with another phone', async () => {
    const { clinic, patient } = await clinicWithPatient();
    const neighbour = await clinic.patient({ email: EMAIL });
    const pairing = { channel: 'sms', phone: PHONE, email: EMAIL };

    const carer = await clinic.carer(patient, pairing);

    expect(carer).toMatchObject({ email: null, phone: PHONE });
    expect((await neighbour.get('/profile')).body.user).toEqual(neighbour.signedIn.profile.user);
  });

  it('keeps its password', async () => {
    const { clinic, patient } = await clinicWithPatient();
    await clinic.patient({ email: EMAIL });

    const reply = await tryRedeem(await clinic.carerInvite(patient, { email: EMAIL }));

    expect(reply.body.code).toBe('account_exists');
  });

  it('is not opened while its own invite is waiting', async () => {
    const { clinic, patient } = await clinicWithPatient();
    const ownInvitation = await clinic.invite({ email: EMAIL, dateOfBirth: '1960-01-01' });

    const reply = await tryRedeem(await clinic.carerInvite(patient, { email: EMAIL }));

    expect(reply.body.code).toBe('own_invite_waiting');
    expect((await tryRedeem(ownInvitation)).status).toBe(200);
  });

  it('is not said to have an invite waiting once its episode was called off', async () => {
    const { clinic, patient } = await clinicWithPatient();
    await clinic.nurse.discharge(await clinic.invite({ email: EMAIL }));

    const reply = await tryRedeem(await clinic.carerInvite(patient, { email: EMAIL }));

    expect(reply.body.code).toBe('address_cannot_join');
  });

  it('is not touched if it is a nurse’s', async () => {
    const { clinic, patient } = await clinicWithPatient();

    const reply = await tryRedeem(await clinic.carerInvite(patient, { email: clinic.nurse.email }));

    expect(reply.body.code).toBe('address_cannot_join');
  });
});

describe('the owner of an invited address', () => {
  it('can still be enrolled', async () => {
    const { clinic, patient } = await clinicWithPatient();
    await clinic.carerInvite(patient, { name: 'Someone else', email: EMAIL });

    expect((await clinic.patient({ name: 'Ada Byrne', email: EMAIL })).name).toBe('Ada Byrne');
  });

  it('joins under their own name, by which staff can later enrol them', async () => {
    const { clinic, patient } = await clinicWithPatient();
    const invitation = await clinic.carerInvite(patient, { name: 'Addie', email: EMAIL });
    const carer = await redeem(server.url, { ...invitation, name: 'Ada Byrne' });

    const own = await clinic.invite({ name: 'Ada Byrne', email: EMAIL });
    const { profile } = (await carer.post('/invites/accept', own)).body;

    expect(profile.spaces.map(({ role }) => role)).toEqual(['patient', 'carer']);
  });
});

describe('accepting while signed in', () => {
  it('still needs the patient’s date of birth', async () => {
    const { clinic, patient } = await clinicWithPatient();
    const guess = { ...(await clinic.carerInvite(patient)), dateOfBirth: '1999-09-09' };

    const reply = await (await clinic.patient()).post('/invites/accept', guess);

    expect(reply.body.code).toBe('wrong_birth_date');
  });

  it('is refused to staff', async () => {
    const { clinic, patient } = await clinicWithPatient();

    const reply = await clinic.nurse.post('/invites/accept', await clinic.carerInvite(patient));

    expect(reply.body.code).toBe('invite_for_someone_else');
  });

  it('is refused to an account at another provider', async () => {
    const { clinic, patient } = await clinicWithPatient();
    const { patient: stranger } = await clinicWithPatient();

    const reply = await stranger.post('/invites/accept', await clinic.carerInvite(patient));

    expect(reply.body.code).toBe('invite_for_someone_else');
  });

  it('is refused to the patient who sent the invite', async () => {
    const { clinic, patient } = await clinicWithPatient();

    const reply = await patient.post('/invites/accept', await clinic.carerInvite(patient));

    expect(reply.body.code).toBe('already_in_space');
  });
});
