import { expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { sampleTerms } from '#features/people/providers/sampleTerms';

const server = serverForTests();

const ownTerms = {
  en: { terms: 'Our terms.', dataUseNotice: 'Our notice.' },
  es: { terms: 'Nuestras condiciones.', dataUseNotice: 'Nuestro aviso.' },
};

async function clinicWithAdmin() {
  const clinic = await openClinic(server);
  return { clinic, admin: await clinic.addStaff({ role: 'admin' }) };
}

function publish(admin, wording, replacesVersion = 1) {
  return admin.post('/provider/terms', { replacesVersion, wording });
}

it('asks a patient to accept new terms', async () => {
  const { clinic, admin } = await clinicWithAdmin();
  const patient = await clinic.patient();

  await publish(admin, ownTerms);

  expect((await patient.get('/today')).body.code).toBe('consent_needed');
});

it('does not ask the author to accept their own terms', async () => {
  const { admin } = await clinicWithAdmin();

  await bodyOf(publish(admin, ownTerms));

  expect((await admin.get('/profile')).body.needsConsent).toBe(false);
});

it('keeps every version, newest first', async () => {
  const { admin } = await clinicWithAdmin();

  await publish(admin, ownTerms);

  expect(await admin.firstPage('/provider/terms')).toMatchObject([
    { version: 2, wording: ownTerms },
    { version: 1, wording: sampleTerms },
  ]);
});

it('refuses terms that leave a language empty', async () => {
  const { admin } = await clinicWithAdmin();

  const reply = await publish(admin, { ...ownTerms, es: { ...ownTerms.es, terms: ' ' } });

  expect(reply.body.fields).toMatchObject([{ path: 'wording.es.terms' }]);
});

it('refuses terms that were written over an older version', async () => {
  const { admin } = await clinicWithAdmin();
  await publish(admin, ownTerms);

  const reply = await publish(admin, sampleTerms, 1);

  expect(reply.body.code).toBe('terms_already_replaced');
});

it('does not make everyone accept the same words again', async () => {
  const { admin } = await clinicWithAdmin();
  await publish(admin, ownTerms);

  const reply = await publish(admin, ownTerms, 2);

  expect(reply.body.code).toBe('terms_unchanged');
});

it('lets a provider adopt the sample as it stands', async () => {
  const { admin } = await clinicWithAdmin();

  expect((await publish(admin, sampleTerms)).status).toBe(204);
});
