import { acceptAsCarer } from '@mendalong/server/dev/people/circle';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { spanish, withSpanish } from '@mendalong/server/dev/testing/languages';
import { painRule, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, press, type } from '#dev/testing/actions.ts';
import { openApp, openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { libraryQuery } from '#services/api/library.ts';
import { keptData } from '#store/cache.ts';

const server = serverForTests();
const bilingual = withSpanish(testPathway);

it('gives advice in Spanish with no signal', async () => {
  const clinic = await openClinic(server, { pathway: bilingual });
  const phone = await openApp(server, await clinic.patient({ language: 'es' }));
  await press(/^PAIN CHECK/);
  await phone.setReception('none');

  await choose('9');
  await press('Enviar');

  expect((await screen.findAllByText(spanish(painRule.advice)))[0]).toBeOnTheScreen();
});

it('stores every space again in a newly chosen language', async () => {
  const clinic = await openClinic(server, { pathway: bilingual });
  const patient = await clinic.patient();
  const other = await clinic.patient({ name: 'Walter Okafor' });
  const carer = await clinic.carer(patient);
  await acceptAsCarer(carer, await clinic.carerInvite(other, { email: carer.email }));
  const phone = await openApp(server, carer);
  await phone.untilStored(`/library?enrolmentId=${other.enrolmentId}`);
  await press('Account');
  await press('Language');

  await choose('Español');
  await press('Save');

  await waitFor(async () => {
    const { cache } = await phone.openStores();
    const titles = [patient, other].map(
      ({ enrolmentId }) => keptData(cache, libraryQuery(enrolmentId))?.[0].title
    );
    expect(titles).toEqual([spanish('Your first days'), spanish('Your first days')]);
  });
});

it('shows a Spanish reader the hours in Spanish', async () => {
  const clinic = await openClinic(server, { spanishHours: 'Por la mañana' });

  await openAppAt(server, await clinic.patient({ language: 'es' }), ['Account']);

  expect(await screen.findByText('Por la mañana')).toBeOnTheScreen();
});

it('lets an administrator give the hours in Spanish', async () => {
  const admin = await (await openClinic(server)).addStaff({ role: 'admin' });
  await openAppAt(server, admin, ['Dashboard', 'ProviderDetails']);
  await type('Monitoring hours in Spanish', 'Por la mañana');

  await press('Save');

  await waitFor(async () => {
    expect((await admin.get('/profile')).body.provider.spanishHours).toBe('Por la mañana');
  });
});

it.each([
  [[], /^This pathway is not in Spanish/],
  [bilingual.translations.slice(2), /^2 texts of this pathway are not in Spanish/],
])('warns on enrolling of what the pathway lacks (%#)', async (translations, warning) => {
  const { nurse } = await openClinic(server, { pathway: { ...testPathway, translations } });
  await openAppAt(server, nurse, ['Dashboard', 'EnrolPatient']);

  await choose('Español');

  expect(await screen.findByText(warning)).toBeOnTheScreen();
});

it('tells a nurse who writes an update what the patient reads', async () => {
  const clinic = await openClinic(server);
  await clinic.patient({ language: 'es' });
  await openApp(server, clinic.nurse);
  await press(/^Margaret Okafor/);

  await press(/^Send (an )?update/);

  expect(await screen.findByText(/^Margaret Okafor reads Spanish/)).toBeOnTheScreen();
});
