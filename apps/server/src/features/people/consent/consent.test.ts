import { describe, expect, it } from 'vitest';
import { redeem } from '#dev/people/invitee';
import { LiveClient } from '#dev/people/liveClient';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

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

describe('once new terms are published', () => {
  async function checkInOvertakenByTerms() {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    const record = await patient.answerRecord('Pain check', pain(9));
    await clinic.publishTerms();
    return { nurse: clinic.nurse, patient, record };
  }

  it('says in the profile that the terms accepted were earlier ones', async () => {
    const { patient } = await checkInOvertakenByTerms();

    const { body } = await patient.get('/profile');

    expect(body).toMatchObject({ needsConsent: true, hasAcceptedEarlierTerms: true });
  });

  it('opens the alert of a patient who has not accepted them', async () => {
    const { nurse, patient, record } = await checkInOvertakenByTerms();
    await nurse.consent();

    await patient.sync(record);

    expect(await nurse.alertsOf(patient)).toMatchObject([{ state: 'open' }]);
  });

  it('pushes that alert to a nurse who has not accepted them', async () => {
    const { nurse, patient, record } = await checkInOvertakenByTerms();
    const phone = await LiveClient.connect(nurse);

    await patient.sync(record);

    expect(await phone.firstPush()).toMatchObject({ title: 'High alert' });
  });

  it('takes nothing from someone who never accepted any', async () => {
    const clinic = await openClinic(server);
    const patient = await redeem(server.url, await clinic.invite());
    await clinic.publishTerms();

    expect((await patient.post('/sync')).body.code).toBe('consent_needed');
  });
});
