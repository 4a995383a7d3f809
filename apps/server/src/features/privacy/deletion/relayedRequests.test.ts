import { expect, it } from 'vitest';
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
  await expect(relay('nobody@example.test', 'Alder')).rejects.toThrow('No open account');
});
