import { describe, expect, it } from 'vitest';
import { Person, signIn } from '#dev/people/client';
import { updateRequest } from '#dev/people/correspondence';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';
import { titlesOf } from '#dev/testing/titles';

const server = serverForTests();

async function leavingPatient() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const { body: request } = await patient.requestDeletion();
  return { clinic, patient, request };
}

describe('a request', () => {
  it('sends no cancellation link to a number that staff may have mistyped', async () => {
    const patient = await (await openClinic(server)).patient({ phone: '+12025550142' });

    await patient.requestDeletion();

    expect(await server.messagesTo(patient.phone)).toEqual([]);
    expect(titlesOf(await server.messagesTo(patient.email))).toContain('Your data will be deleted');
  });

  it('sends no cancellation link to an e-mail address that staff may have mistyped', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient({ channel: 'sms', phone: '+12025550142' });

    await patient.requestDeletion();

    expect(await server.messagesTo(patient.email)).toEqual([]);
  });

  it('sends the cancellation link by e-mail when the text to a proven number fails', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient({ channel: 'sms', phone: '+12025550142' });
    await server.setChannelsDown(['sms']);

    await patient.requestDeletion();

    expect(titlesOf(await server.messagesTo(patient.email))).toContain('Your data will be deleted');
  });

  it('is to be purged 28 days later', async () => {
    const { request } = await leavingPatient();

    expect(request).toMatchObject({
      state: 'pending',
      purgeAt: expect.stringMatching(/^2027-03-29T15/),
    });
  });

  it('signs every phone out', async () => {
    const patient = await (await openClinic(server)).patient();
    const secondPhone = new Person(server.url, await signIn(server.url, patient.email, PASSWORD));

    await patient.requestDeletion();

    expect((await secondPhone.get('/profile')).status).toBe(401);
  });

  it('is not cancelled by signing in', async () => {
    const { patient } = await leavingPatient();

    expect((await server.visitor.trySignIn(patient.email, PASSWORD)).status).toBe(401);
    expect(await server.sql('select state from deletion_requests')).toEqual([{ state: 'pending' }]);
  });

  it('counts once when it is sent twice at the same time', async () => {
    const patient = await (await openClinic(server)).patient();

    const replies = await Promise.all([patient.requestDeletion(), patient.requestDeletion()]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('is taken from someone who has not accepted the current terms', async () => {
    const patient = await (await openClinic(server)).patient();
    await server.sql('delete from consents where user_id = $1', [patient.id]);

    expect((await patient.requestDeletion()).status).toBe(200);
  });

  it('ends the care circle’s access', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    const carer = await clinic.carer(patient);

    await patient.requestDeletion();

    expect((await carer.get('/today', { enrolmentId: patient.enrolmentId })).status).toBe(404);
  });

  it('is told to the patient’s nurse, without the name', async () => {
    const { clinic } = await leavingPatient();

    expect(await server.messagesTo(clinic.nurse.email)).toMatchObject([
      { title: 'A patient asked for deletion', body: expect.not.stringContaining('Margaret') },
    ]);
  });

  it('is pushed to an administrator who stands in for the patient’s nurse', async () => {
    const clinic = await openClinic(server);
    const admin = await clinic.addStaff({ role: 'admin' });
    const patient = await clinic.patient();
    await clinic.nurse.put('/availability', { isAway: true, coverId: null });

    await patient.requestDeletion();

    expect(titlesOf(await server.messagesTo(admin.id))).toContain('A patient asked for deletion');
  });

  it('is told to the administrators', async () => {
    const clinic = await openClinic(server);
    const admin = await clinic.addStaff({ role: 'admin' });
    const carer = await clinic.carer(await clinic.patient());

    await carer.requestDeletion();

    expect(titlesOf(await server.messagesTo(admin.email))).toEqual(['New deletion request']);
  });

  it('from a nurse hands their patients to an administrator', async () => {
    const clinic = await openClinic(server);
    const admin = await clinic.addStaff({ role: 'admin' });
    const patient = await clinic.patient();

    await clinic.nurse.requestDeletion();

    expect((await admin.detailOf(patient)).assignedStaffId).toBe(admin.id);
  });

  it('from the last administrator is refused', async () => {
    const admin = await (await openClinic(server)).addStaff({ role: 'admin' });

    expect((await admin.requestDeletion()).body.code).toBe('last_admin');
  });

  it('from both administrators at once leaves one of them', async () => {
    const clinic = await openClinic(server);
    const admins = [
      await clinic.addStaff({ role: 'admin' }),
      await clinic.addStaff({ role: 'admin' }),
    ];

    const replies = await Promise.all(admins.map((admin) => admin.requestDeletion()));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('until the purge', () => {
  it('no task is issued or missed', async () => {
    const { clinic, patient } = await leavingPatient();

    await clinic.daysLater(3);

    expect(await clinic.nurse.tasksOf(patient)).toEqual([]);
  });

  it('no adherence alert opens as the good days leave the window', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await patient.complete('Ankle pumps');
    await patient.complete('Take your medicine');
    await clinic.daysLater(1);
    await patient.skip('Ankle pumps');
    await patient.requestDeletion();

    await clinic.daysLater(13);

    expect(await clinic.nurse.alertsOf(patient)).toEqual([]);
  });

  it('a message about the plan that was still being retried is dropped', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await server.setChannelsDown(['email']);
    await clinic.nurse.pause(patient);
    await patient.requestDeletion();

    await server.setChannelsDown([]);
    await server.advance({ minutes: 5 });

    expect(titlesOf(await server.messagesTo(patient.email))).toEqual([
      'Your invite to Mendalong',
      'Your data will be deleted',
    ]);
  });

  it('staff cannot send an update', async () => {
    const { clinic, patient } = await leavingPatient();

    const reply = await clinic.nurse.post(
      `/enrolments/${patient.enrolmentId}/updates`,
      updateRequest()
    );

    expect(reply.body.code).toBe('awaiting_deletion');
  });

  it('staff who enrol the patient again are told why they cannot', async () => {
    const { clinic, patient } = await leavingPatient();
    const request = await clinic.enrolRequest({ email: patient.email, stageDay: -5 });

    expect((await clinic.nurse.post('/enrolments', request)).body.code).toBe('awaiting_deletion');
  });

  it('staff cannot start the plan again', async () => {
    const { clinic, patient } = await leavingPatient();

    expect((await clinic.nurse.resume(patient)).body.code).toBe('awaiting_deletion');
  });

  it('an earlier alert can still be resolved', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await patient.answer('Pain check', pain(9));
    await patient.requestDeletion();
    const [alert] = await clinic.nurse.alertsOf(patient);

    expect((await clinic.nurse.resolve(patient, alert)).status).toBe(204);
  });
});
