import { describe, expect, it } from 'vitest';
import { signIn } from '../../../dev/people/client';
import { updateRequest } from '../../../dev/people/correspondence';
import { Member } from '../../../dev/people/member';
import { openClinic, PASSWORD } from '../../../dev/testing/clinic';
import { serverForTests } from '../../../dev/testing/serverForTests';
import { pain } from '../../../dev/testing/testPathway';

const server = serverForTests();

const requestDeletion = (person) => person.post('/account/deletion');
const trySignIn = ({ email }) =>
  server.visitor.post('/auth/login', { identifier: email, password: PASSWORD });
const titlesTo = async (address) => (await server.messagesTo(address)).map(({ title }) => title);

async function linkSentTo({ email }) {
  const bodies = (await server.messagesTo(email)).map(({ body }) => body).join(' ');
  return bodies.match(/\/keep-account\/[\w-]+/)[0];
}

/** As a browser sends the page's form. */
function pressKeep(link) {
  const browser = server.visitor.withHeaders({
    'content-type': 'application/x-www-form-urlencoded',
  });
  return browser.post(link, '');
}

async function leavingPatient(options = {}) {
  const clinic = await openClinic(server);
  const patient = await clinic.patient(options);
  const { body: request } = await requestDeletion(patient);
  return { clinic, patient, request };
}

describe('a request', () => {
  it('is to be purged 28 days later', async () => {
    const { request } = await leavingPatient();

    expect(request).toMatchObject({
      state: 'pending',
      purgeAt: expect.stringMatching(/^2027-03-29T15/),
    });
  });

  it('signs every phone out', async () => {
    const patient = await (await openClinic(server)).patient();
    const secondPhone = new Member(
      server.url,
      await signIn(server.url, patient.email, PASSWORD),
      patient.enrolmentId
    );

    await requestDeletion(patient);

    expect((await secondPhone.get('/profile')).status).toBe(401);
  });

  it('is not cancelled by signing in', async () => {
    const { patient } = await leavingPatient();

    expect((await trySignIn(patient)).status).toBe(401);
    expect(await server.sql('select state from deletion_requests')).toEqual([{ state: 'pending' }]);
  });

  it('counts once when it is sent twice at the same time', async () => {
    const patient = await (await openClinic(server)).patient();

    const replies = await Promise.all([requestDeletion(patient), requestDeletion(patient)]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('is taken from someone who has not accepted the current terms', async () => {
    const patient = await (await openClinic(server)).patient();
    await server.sql('delete from consents where user_id = $1', [patient.id]);

    expect((await requestDeletion(patient)).status).toBe(200);
  });

  it('ends the care circle’s access', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    const carer = await clinic.carer(patient);

    await requestDeletion(patient);

    expect((await carer.get('/today', { enrolmentId: patient.enrolmentId })).status).toBe(404);
  });

  it('is told to the patient’s nurse, without the name', async () => {
    const { clinic } = await leavingPatient();

    expect(await server.messagesTo(clinic.nurse.email)).toMatchObject([
      { title: 'A patient asked for deletion', body: expect.not.stringContaining('Margaret') },
    ]);
  });

  it('is told to the administrators', async () => {
    const clinic = await openClinic(server);
    const admin = await clinic.addStaff({ role: 'admin' });

    await requestDeletion(await clinic.carer(await clinic.patient()));

    expect(await titlesTo(admin.email)).toEqual(['New deletion request']);
  });

  it('from a nurse hands their patients to an administrator', async () => {
    const clinic = await openClinic(server);
    const admin = await clinic.addStaff({ role: 'admin' });
    const patient = await clinic.patient();

    await requestDeletion(clinic.nurse);

    expect((await admin.detailOf(patient)).assignedStaffId).toBe(admin.id);
  });

  it('from the last administrator is refused', async () => {
    const admin = await (await openClinic(server)).addStaff({ role: 'admin' });

    expect((await requestDeletion(admin)).body.code).toBe('last_admin');
  });

  it('from both administrators at once leaves one of them', async () => {
    const clinic = await openClinic(server);
    const admins = [
      await clinic.addStaff({ role: 'admin' }),
      await clinic.addStaff({ role: 'admin' }),
    ];

    const replies = await Promise.all(admins.map(requestDeletion));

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
    await requestDeletion(patient);

    await clinic.daysLater(13);

    expect(await clinic.nurse.alertsOf(patient)).toEqual([]);
  });

  it('a message about the plan that was still being retried is dropped', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await server.setChannelsDown(['email']);
    await clinic.nurse.pause(patient);
    await requestDeletion(patient);

    await server.setChannelsDown([]);
    await server.advance({ minutes: 5 });

    expect(await titlesTo(patient.email)).toEqual([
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

  it('staff cannot start the plan again', async () => {
    const { clinic, patient } = await leavingPatient();

    expect((await clinic.nurse.resume(patient)).body.code).toBe('awaiting_deletion');
  });

  it('an earlier alert can still be resolved', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await patient.answer('Pain check', pain(9));
    await requestDeletion(patient);
    const [alert] = await clinic.nurse.alertsOf(patient);

    expect((await clinic.nurse.resolve(patient, alert)).status).toBe(204);
  });
});

describe('the cancellation link', () => {
  it('is not used up by being opened', async () => {
    const { patient } = await leavingPatient();
    const link = await linkSentTo(patient);
    await server.visitor.get(link);

    expect((await server.visitor.get(link)).body).toContain('Keep my account');
    expect((await trySignIn(patient)).status).toBe(401);
  });

  it('gives the date in the person’s own language', async () => {
    const { patient } = await leavingPatient({ language: 'es' });

    expect((await server.visitor.get(await linkSentTo(patient))).body).toContain(
      '29 de marzo de 2027'
    );
  });

  it('shows the provider’s name as text', async () => {
    const patient = await (await openClinic(server, { name: 'Hip <b>& Knee' })).patient();
    await requestDeletion(patient);

    const page = await server.visitor.get(await linkSentTo(patient));

    expect(page.body).toContain('Hip &lt;b&gt;&amp; Knee');
  });

  it('works once, even when it is pressed twice at the same time', async () => {
    const link = await linkSentTo((await leavingPatient()).patient);

    const replies = await Promise.all([pressKeep(link), pressKeep(link)]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  it('brings back the plan and the care circle, with nothing missed', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    const carer = await clinic.carer(patient);
    await patient.complete('Ankle pumps');
    await requestDeletion(patient);
    await clinic.daysLater(3);

    await pressKeep(await linkSentTo(patient));

    expect(await carer.today()).toMatchObject({
      stageDay: 4,
      adherencePct: 100,
      tasks: [{ state: 'due' }, { state: 'due' }],
    });
  });

  it('leaves a plan paused if staff had paused it', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await clinic.nurse.pause(patient);
    await requestDeletion(patient);

    await pressKeep(await linkSentTo(patient));

    expect(await clinic.nurse.detailOf(patient)).toMatchObject({ purgeAt: null, isPaused: true });
  });

  it('gives a nurse their patients back', async () => {
    const clinic = await openClinic(server);
    const admin = await clinic.addStaff({ role: 'admin' });
    const patient = await clinic.patient();
    await requestDeletion(clinic.nurse);

    await pressKeep(await linkSentTo(clinic.nurse));

    expect((await admin.detailOf(patient)).assignedStaffId).toBe(clinic.nurse.id);
  });

  it('used on day 27 stops the purge', async () => {
    const { patient } = await leavingPatient();
    await server.advance({ days: 27 });

    await pressKeep(await linkSentTo(patient));
    await server.advance({ days: 2 });

    expect((await trySignIn(patient)).status).toBe(200);
  });

  it('no longer works after the purge', async () => {
    const { patient } = await leavingPatient();
    await server.advance({ days: 28 });

    expect((await pressKeep(await linkSentTo(patient))).body).toContain(
      'This link no longer works'
    );
  });
});

describe('an administrator', () => {
  it('can cancel a request, and the person is told', async () => {
    const { clinic, patient, request } = await leavingPatient();
    const admin = await clinic.addStaff({ role: 'admin' });

    await admin.delete(`/deletion-requests/${request.id}`);

    expect((await trySignIn(patient)).status).toBe(200);
    expect(await titlesTo(patient.email)).toContain('Your account is back');
  });

  it('of another provider can neither see nor cancel it', async () => {
    const { request } = await leavingPatient();
    const stranger = await (await openClinic(server)).addStaff({ role: 'admin' });

    expect(await stranger.firstPage('/deletion-requests')).toEqual([]);
    expect((await stranger.delete(`/deletion-requests/${request.id}`)).status).toBe(404);
  });

  it('is the only member of staff who may cancel', async () => {
    const { clinic, request } = await leavingPatient();

    expect((await clinic.nurse.delete(`/deletion-requests/${request.id}`)).status).toBe(403);
  });
});
