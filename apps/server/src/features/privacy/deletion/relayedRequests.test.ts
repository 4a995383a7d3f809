import { beforeEach, describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { RelayedRequestsService } from './relayedRequests.service';

const server = serverForTests();

const relay = (address, provider) =>
  server.running.app.get(RelayedRequestsService).request(address, provider);

const patientAt = async (name, options) => (await openClinic(server, { name })).patient(options);

const statusFor = async (person) => (await person.get('/consent')).status;

it('sends the link that cancels the request', async () => {
  const patient = await patientAt('Alder');

  await relay(patient.email.toUpperCase(), 'Alder');

  expect((await server.messagesTo(patient.email)).at(-1).body).toContain('/keep-account/');
});

it('closes only the account at the provider that is named', async () => {
  const atAlder = await patientAt('Alder', { phone: '+12025550142' });
  const atBirch = await patientAt('Birch', { phone: '+12025550142' });

  await relay('(202) 555-0142', 'Birch');

  expect([await statusFor(atAlder), await statusFor(atBirch)]).toEqual([200, 401]);
});

it('names the address’s providers when it is given another', async () => {
  const patient = await patientAt('Alder');

  await expect(relay(patient.email, 'Birch')).rejects.toThrow('providers: "Alder".');
});

it('does not choose between two providers of one name', async () => {
  await patientAt('Alder', { phone: '+12025550142' });
  await patientAt('Alder', { phone: '+12025550142' });

  await expect(relay('+12025550142', 'Alder')).rejects.toThrow('exactly one');
});

it('says so when the address has no account', async () => {
  await expect(relay('nobody@example.test', 'Alder')).rejects.toThrow('No account');
});

describe('The record', () => {
  const operatorsEntry = { isByOperator: true, actorName: null, actorRole: null };
  let clinic, admin;

  beforeEach(async () => {
    clinic = await openClinic(server, { name: 'Alder' });
    admin = await clinic.addStaff({ role: 'admin' });
  });

  const entriesAbout = async (patient, subject) => {
    const { body } = await admin.get(`/audit/patients/${patient.id}`);
    return body.items.filter((entry) => entry.subject === subject);
  };

  it('says that the operator entered a patient’s request', async () => {
    const patient = await clinic.patient();

    await relay(patient.email, 'Alder');

    expect(await entriesAbout(patient, 'deletion')).toMatchObject([operatorsEntry]);
  });

  it('does not say that the patient paused their own plan', async () => {
    await relay((await clinic.patient()).email, 'Alder');

    expect(
      await server.sql(`select actor_id from episode_events where event ->> 'kind' = 'paused'`)
    ).toEqual([{ actor_id: null }]);
  });

  it('says that the operator took a carer out of the circle', async () => {
    const patient = await clinic.patient();

    await relay((await clinic.carer(patient)).email, 'Alder');

    expect(await entriesAbout(patient, 'circle')).toContainEqual(
      expect.objectContaining(operatorsEntry)
    );
  });

  it('says that the operator handed a nurse’s patients over', async () => {
    const patient = await clinic.patient();

    await relay(clinic.nurse.email, 'Alder');

    expect(await entriesAbout(patient, 'assignment')).toMatchObject([operatorsEntry]);
  });

  it('still names a patient who asked in the app', async () => {
    const patient = await clinic.patient();

    await patient.post('/account/deletion');

    expect(await entriesAbout(patient, 'deletion')).toMatchObject([
      { isByOperator: false, actorRole: 'patient' },
    ]);
  });
});

describe.each(['invited', 'deactivated'])('Someone who is %s', (status) => {
  const email = 'ada@example.test';
  let admin;

  const stored = () => server.sql('select status from users where email = $1', [email]);

  beforeEach(async () => {
    const clinic = await openClinic(server, { name: 'Alder' });
    admin = await clinic.addStaff({ role: 'admin' });
    if (status === 'invited') {
      await clinic.invite({ email });
    } else {
      const { id } = await clinic.addStaff({ role: 'staff', email });
      await admin.post(`/staff/${id}/deactivation`, { successorId: admin.id });
    }
    await relay(email, 'Alder');
  });

  it('is purged after the wait', async () => {
    await server.advance({ days: 29 });

    expect(await stored()).toEqual([]);
  });

  it('gets no link that promises a sign-in', async () => {
    const bodies = (await server.messagesTo(email)).map(({ body }) => body);

    expect(bodies.join()).not.toContain('/keep-account/');
  });

  it('is that again once an administrator cancels', async () => {
    const [request] = (await admin.get('/deletion-requests')).body.items;

    await admin.delete(`/deletion-requests/${request.id}`);

    expect(await stored()).toEqual([{ status }]);
  });
});
