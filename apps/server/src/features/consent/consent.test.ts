import { expect, it } from 'vitest';
import { redeem } from '../../../dev/people/invitee';
import { openClinic } from '../../../dev/testing/clinic';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();

async function patientYetToConsent() {
  const clinic = await openClinic(server);
  return redeem(server.url, await clinic.invite());
}

it('keeps a patient out until they have consented', async () => {
  const patient = await patientYetToConsent();

  expect(await patient.get('/today')).toMatchObject({
    status: 403,
    body: { code: 'consent_needed' },
  });
});

it('refuses consent to any version but the current one', async () => {
  const patient = await patientYetToConsent();

  expect((await patient.post('/consent', { version: 2 })).body.code).toBe('terms_changed');
});
