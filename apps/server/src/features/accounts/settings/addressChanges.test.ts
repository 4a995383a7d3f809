import { describe, expect, it } from 'vitest';
import { latestCodeIn } from '#dev/people/codes';
import { atOnce } from '#dev/testing/atOnce';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { secondServerFor } from '#dev/testing/secondServer';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const NEW_EMAIL = 'margaret@example.test';

const newPatient = async () => (await openClinic(server)).patient();

describe('a new address', () => {
  const ask = (person, fields = {}) =>
    person.post('/account/address', {
      channel: 'email',
      address: NEW_EMAIL,
      currentPassword: PASSWORD,
      ...fields,
    });
  const codeSentTo = async (address) => latestCodeIn(await server.messagesTo(address));
  const confirm = (person, code) => person.post('/account/address/confirm', { code });

  it('needs the current password', async () => {
    const reply = await ask(await newPatient(), { currentPassword: 'a wrong guess' });

    expect(reply.body.fields).toMatchObject([{ path: 'currentPassword' }]);
  });

  it('is not saved by asking for it', async () => {
    const patient = await newPatient();

    await ask(patient);

    expect((await patient.account()).email).toBe(patient.email);
  });

  it('is saved once the code that was sent to it comes back', async () => {
    const patient = await newPatient();
    await ask(patient, { address: ' Margaret@Example.test' });

    await confirm(patient, await codeSentTo(NEW_EMAIL));

    expect((await patient.account()).email).toBe(NEW_EMAIL);
  });

  it('may be a phone number in its national spelling', async () => {
    const patient = await newPatient();
    await ask(patient, { channel: 'sms', address: '(202) 555-0142' });

    await confirm(patient, await codeSentTo('+12025550142'));

    expect(await patient.account()).toMatchObject({ email: patient.email, phone: '+12025550142' });
  });

  it('is never a phone number where no code can be sent to prove it', async () => {
    const patient = await newPatient();
    const withoutSms = await secondServerFor(server.running, { smsSender: null });

    const reply = await ask(withoutSms.withHeaders(patient.headers), {
      channel: 'sms',
      address: '(202) 555-0142',
    });

    expect(reply.body.code).toBe('sms_not_offered');
    expect((await patient.account()).phone).toBeNull();
  });

  it('is announced at the old one', async () => {
    const patient = await newPatient();

    await ask(patient);

    expect((await server.messagesTo(patient.email)).at(-1).title).toBe(
      'Your contact details are being changed'
    );
  });

  it('is not saved after five wrong codes', async () => {
    const patient = await newPatient();
    await ask(patient);
    const code = await codeSentTo(NEW_EMAIL);
    const wrongCode = code === '000000' ? '111111' : '000000';
    await atOnce(5, () => confirm(patient, wrongCode));

    expect((await confirm(patient, code)).status).toBe(400);
  });

  it('is not saved after 10 minutes', async () => {
    const patient = await newPatient();
    await ask(patient);
    const code = await codeSentTo(NEW_EMAIL);
    await server.setClock('2027-03-01T15:11:00Z');

    expect((await confirm(patient, code)).status).toBe(400);
  });

  it('is said to be taken only to someone who can read its mail', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    expect((await ask(patient, { address: clinic.nurse.email })).status).toBe(204);

    const reply = await confirm(patient, await codeSentTo(clinic.nurse.email));

    expect(reply.body.code).toBe('email_taken');
  });
});
