import { describe, expect, it } from 'vitest';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { titlesOf } from '#dev/testing/titles';

const server = serverForTests();

async function linkSentTo(person, address = 'email') {
  const bodies = (await server.messagesTo(person[address])).map(({ body }) => body).join(' ');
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
  const { body: request } = await patient.requestDeletion();
  return { clinic, patient, request };
}

describe('the cancellation link', () => {
  it('comes with word that the clinic can cancel too', async () => {
    const { patient } = await leavingPatient();

    const { body } = (await server.messagesTo(patient.email)).at(-1);

    expect(body).toContain('we can cancel it until then. Call us, or open this link');
  });

  it.each(['phone', 'email'])('that goes to both addresses works from the %s', async (address) => {
    const patient = await (await openClinic(server)).patient({ phone: '+12025550142' });
    await server.sql('update users set proven_addresses = array[email, phone]');
    await patient.requestDeletion();

    const reply = await pressKeep(await linkSentTo(patient, address));

    expect(reply.status).toBe(200);
  });

  it('is not used up by being opened', async () => {
    const { patient } = await leavingPatient();
    const link = await linkSentTo(patient);
    await server.visitor.get(link);

    expect((await server.visitor.get(link)).body).toContain('Keep my account');
    expect((await server.visitor.trySignIn(patient.email, PASSWORD)).status).toBe(401);
  });

  it('gives the date in the person’s own language', async () => {
    const { patient } = await leavingPatient({ language: 'es' });

    expect((await server.visitor.get(await linkSentTo(patient))).body).toContain(
      '29 de marzo de 2027'
    );
  });

  it('shows the provider’s name as text', async () => {
    const patient = await (await openClinic(server, { name: 'Hip <b>& Knee' })).patient();
    await patient.requestDeletion();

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
    await patient.requestDeletion();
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
    await patient.requestDeletion();

    await pressKeep(await linkSentTo(patient));

    expect(await clinic.nurse.detailOf(patient)).toMatchObject({ purgeAt: null, isPaused: true });
  });

  it('gives a nurse their patients back', async () => {
    const clinic = await openClinic(server);
    const admin = await clinic.addStaff({ role: 'admin' });
    const patient = await clinic.patient();
    await clinic.nurse.requestDeletion();

    await pressKeep(await linkSentTo(clinic.nurse));

    expect((await admin.detailOf(patient)).assignedStaffId).toBe(clinic.nurse.id);
  });

  it('used on day 27 stops the purge', async () => {
    const { patient } = await leavingPatient();
    await server.advance({ days: 27 });

    await pressKeep(await linkSentTo(patient));
    await server.advance({ days: 2 });

    expect((await server.visitor.trySignIn(patient.email, PASSWORD)).status).toBe(200);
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
  async function cancelledByAdmin() {
    const { clinic, patient, request } = await leavingPatient();
    const admin = await clinic.addStaff({ role: 'admin' });
    await admin.delete(`/deletion-requests/${request.id}`);
    return patient;
  }

  it('can cancel a request', async () => {
    const { email } = await cancelledByAdmin();

    expect((await server.visitor.trySignIn(email, PASSWORD)).status).toBe(200);
  });

  it('cannot cancel one without the person being told', async () => {
    const { email } = await cancelledByAdmin();

    expect(titlesOf(await server.messagesTo(email))).toContain('Your account is back');
  });

  it('of another provider does not see it', async () => {
    await leavingPatient();
    const stranger = await (await openClinic(server)).addStaff({ role: 'admin' });

    expect(await stranger.firstPage('/deletion-requests')).toEqual([]);
  });
});
