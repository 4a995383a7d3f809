import { expect, it } from 'vitest';
import { removeCarer } from '#dev/people/circle';
import { inviteCodeIn } from '#dev/people/invitee';
import { newAddress, openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const open = async ({ code }) => (await server.visitor.post('/invites/preview', { code })).body;

async function invited() {
  const clinic = await openClinic(server);
  return { clinic, invitation: await clinic.invite() };
}

async function invitedCarer() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  return { clinic, patient, invitation: await clinic.carerInvite(patient) };
}

async function giveThreeWrongDates(invitation) {
  const guess = () => server.visitor.tryRedeem({ ...invitation, dateOfBirth: '1950-01-01' });
  await guess();
  await guess();
  return (await guess()).body;
}

it('says that an invite ran out, and who can send another', async () => {
  const { invitation } = await invited();

  await server.advance({ days: 7 });

  expect(await open(invitation)).toEqual({
    code: 'invite_ended',
    reason: 'Ask your care team for a new invite.',
    detail: 'This one ran out after 7 days. Anyone on the team can send another.',
  });
});

it('blames the wrong dates of birth, at the third and afterwards', async () => {
  const { invitation } = await invited();

  const atTheThird = await giveThreeWrongDates(invitation);

  expect(atTheThird.detail).toContain('after three wrong dates of birth');
  expect(await open(invitation)).toEqual(atTheThird);
});

it('points a patient to the newer invite once one is sent', async () => {
  const { clinic, invitation } = await invited();
  await giveThreeWrongDates(invitation);

  await clinic.nurse.post(`/enrolments/${invitation.enrolmentId}/invite`);

  expect((await open(invitation)).detail).toContain('look for a newer message');
});

it('points a carer to the newer invite once one is sent', async () => {
  const { patient, invitation } = await invitedCarer();

  await patient.post(`/enrolments/${patient.enrolmentId}/circle/${invitation.memberId}/invite`);

  expect((await open(invitation)).detail).toContain('look for a newer message');
});

it('does not take another carer’s invite for a newer one', async () => {
  const { clinic, patient, invitation } = await invitedCarer();
  await removeCarer(patient, invitation);

  await clinic.carerInvite(patient);

  expect((await open(invitation)).detail).toContain('was cancelled');
});

it.each([
  ['cancels it', ({ patient, invitation }) => removeCarer(patient, invitation)],
  ['is discharged', ({ clinic, patient }) => clinic.nurse.discharge(patient)],
  ['asks for deletion', ({ patient }) => patient.requestDeletion()],
])('tells a carer the same, and names nobody, when the patient %s', async (_cause, end) => {
  const cast = await invitedCarer();

  await end(cast);

  expect(await open(cast.invitation)).toEqual({
    code: 'invite_ended',
    reason: 'Ask your care team for a new invite.',
    detail:
      'This one was cancelled. It was for a care circle, so only the patient who invited you can send another.',
  });
});

it('sends a member of staff to an administrator', async () => {
  const admin = await (await openClinic(server)).addStaff({ role: 'admin' });
  const email = newAddress();
  const colleague = { name: 'Ines Roth', dateOfBirth: '1988-02-03', role: 'staff', email };
  await admin.post('/staff', { ...colleague, channel: 'email' });
  const code = inviteCodeIn(await server.messages(), email);

  await server.advance({ days: 7 });

  expect((await open({ code })).detail).toContain('An administrator');
});

it('does not let an ended invite confirm a date of birth', async () => {
  const { invitation } = await invited();
  await server.advance({ days: 7 });

  const right = await server.visitor.tryRedeem(invitation);

  expect(await giveThreeWrongDates(invitation)).toEqual(right.body);
});

it('gives the cause on the link’s web page too', async () => {
  const { invitation } = await invited();

  await server.advance({ days: 7 });

  expect((await server.visitor.get(`/join/${invitation.code}`)).body).toContain('ran out');
});
