import { describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { StaffMember } from '#dev/people/staffMember';
import { openClinic } from '#dev/testing/clinic';
import { secondServerFor } from '#dev/testing/secondServer';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const correct = (clinic, { enrolmentId }, details) =>
  clinic.nurse.put(`/enrolments/${enrolmentId}/details`, {
    name: 'Margaret Okafor',
    dateOfBirth: '1952-04-17',
    language: 'en',
    recordNumber: '',
    email: 'margaret@example.test',
    phone: '',
    ...details,
  });

const resend = (clinic, { enrolmentId }, channel) =>
  clinic.nurse.post(`/enrolments/${enrolmentId}/invite`, { channel });

describe('correcting details', () => {
  it('ends an invite that went to the wrong address', async () => {
    const clinic = await openClinic(server);
    const invitation = await clinic.invite({ email: 'margret@example.test' });

    await correct(clinic, invitation, { email: 'margaret@example.test' });

    expect((await clinic.nurse.detailOf(invitation)).invite.state).toBe('revoked');
  });

  it('lets the patient join with a corrected date of birth', async () => {
    const clinic = await openClinic(server);
    const invitation = await clinic.invite({ email: 'margaret@example.test' });

    await correct(clinic, invitation, { dateOfBirth: '1952-07-14' });

    const reply = await server.visitor.tryRedeem({
      ...invitation,
      dateOfBirth: '1952-07-14',
    });
    expect(reply.body.outcome).toBe('signed_in');
  });

  it('refuses someone else’s address', async () => {
    const clinic = await openClinic(server);

    const reply = await correct(clinic, await clinic.invite(), { email: clinic.nurse.email });

    expect(reply.body.code).toBe('email_taken');
  });

  it('refuses to leave the patient with no address', async () => {
    const clinic = await openClinic(server);

    const reply = await correct(clinic, await clinic.invite(), { email: '' });

    expect(reply.body.fields).toEqual([
      { path: 'email', reason: 'Enter an e-mail address or a phone number.' },
    ]);
  });

  it('refuses to leave only a phone number where no text can be sent', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    const { apiUrl } = await secondServerFor(server.running, { smsSender: null });
    clinic.nurse = new StaffMember(apiUrl, clinic.nurse.signedIn);

    const reply = await correct(clinic, patient, { email: '', phone: '202 555 0143' });

    expect(reply.body.fields).toEqual([{ path: 'email', reason: 'Please fill this in.' }]);
  });
});

describe('correcting details that have changed since the form was opened', () => {
  const seen = {
    name: 'Margaret Okafor',
    dateOfBirth: '1952-04-17',
    language: 'en',
    recordNumber: '',
    email: 'margaret@example.test',
    phone: '(202) 555-0143',
  };

  async function openForm() {
    const clinic = await openClinic(server);
    const patient = await clinic.patient(seen);
    const save = (typed) => correct(clinic, patient, { ...seen, ...typed, seen });
    return { patient, save, stored: () => clinic.nurse.detailOf(patient) };
  }

  it('does not take the odd spaces in a stored name for a colleague’s change', async () => {
    const { patient, save, stored } = await openForm();
    await server.sql(`update users set name = 'Margaret  Okafor' where id = $1`, [patient.id]);

    await save({ name: 'Maggie Okafor' });

    expect((await stored()).name).toBe('Maggie Okafor');
  });

  it('keeps a colleague’s change to another detail', async () => {
    const { save, stored } = await openForm();
    await save({ phone: '202 555 0199' });

    await save({ recordNumber: 'A-1' });

    expect(await stored()).toMatchObject({ phone: '+12025550199', recordNumber: 'A-1' });
  });

  it('keeps the language that the patient has just chosen', async () => {
    const { patient, save, stored } = await openForm();
    await bodyOf(patient.put('/account/preferences', { language: 'es' }));

    await save({ recordNumber: 'A-1' });

    expect((await stored()).language).toBe('es');
  });

  it('refuses to replace a colleague’s change to the same detail', async () => {
    const { save } = await openForm();
    await save({ phone: '202 555 0199' });

    expect((await save({ phone: '202 555 0177' })).body.code).toBe('details_changed');
  });

  it('takes a phone number that is only spelt anew for no change', async () => {
    const { save, stored } = await openForm();
    await save({ phone: '202 555 0199' });

    await save({ phone: '202-555-0143', recordNumber: 'A-1' });

    expect(await stored()).toMatchObject({ phone: '+12025550199', recordNumber: 'A-1' });
  });

  it('accepts the same correction again, as after a lost reply', async () => {
    const { save } = await openForm();
    await save({ phone: '202 555 0199' });

    expect((await save({ phone: '202 555 0199' })).status).toBe(204);
  });

  it('refuses to remove one address after a colleague has removed the other', async () => {
    const { save } = await openForm();
    await save({ phone: '' });

    expect((await save({ email: '' })).body.fields).toMatchObject([{ path: 'email' }]);
  });
});

describe('resending an invite', () => {
  it('can go by the other channel, to a number added since', async () => {
    const clinic = await openClinic(server);
    const invitation = await clinic.invite();
    await correct(clinic, invitation, { phone: '202 555 0143' });

    await resend(clinic, invitation, 'sms');

    expect(await server.messagesTo('+12025550143')).toMatchObject([{ channel: 'sms' }]);
  });

  it('is refused by a channel that the patient has no address for', async () => {
    const clinic = await openClinic(server);

    expect((await resend(clinic, await clinic.invite(), 'sms')).body.code).toBe('no_address');
  });
});

describe('a record number', () => {
  it('finds its patient by any part', async () => {
    const clinic = await openClinic(server);
    await clinic.invite({ recordNumber: 'MRN-0048213' });
    await clinic.invite({ recordNumber: 'MRN-0051907' });

    expect(await clinic.nurse.dashboard({ search: '48213' })).toMatchObject([
      { recordNumber: 'MRN-0048213' },
    ]);
  });

  it('belongs to one patient, whatever its case', async () => {
    const clinic = await openClinic(server);
    await clinic.invite({ recordNumber: 'A100' });

    const request = await clinic.enrolRequest({ name: 'Ben Ito', recordNumber: 'a100' });

    expect((await clinic.nurse.post('/enrolments', request)).body.fields).toMatchObject([
      { path: 'recordNumber' },
    ]);
  });

  it('stays with a returning patient who is enrolled without it', async () => {
    const clinic = await openClinic(server);
    await clinic.invite({ email: 'margaret@example.test', recordNumber: 'A100' });

    const second = await clinic.invite({ email: 'margaret@example.test', stageDay: -5 });

    expect((await clinic.nurse.detailOf(second)).recordNumber).toBe('A100');
  });
});
