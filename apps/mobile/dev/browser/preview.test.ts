import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { beforeEach, expect, it } from 'vitest';
import { previewForTests } from './previewForTests';
import { tap } from './tap';

const preview = previewForTests();
const { server } = preview;

beforeEach(() => preview.reset());

it('leads from an invite link to Today', async () => {
  const clinic = await openClinic(server);
  const { code, dateOfBirth } = await clinic.invite({ stageDay: 3 });
  const page = await preview.open(`/join/${code}`);

  await tap(page.getByRole('button', { name: 'Your date of birth' }));
  await page.getByLabel('YYYY-MM-DD').fill(dateOfBirth);
  await tap(page.getByRole('button', { name: 'Continue' }));
  await page.getByLabel('New password').fill(PASSWORD);
  await tap(page.getByRole('button', { name: 'Create my account' }));
  await tap(page.getByRole('button', { name: 'I accept' }));

  expect(await page.getByText(/^Day \d+$/).textContent()).toBe('Day 3');
});

it('keeps a tick through a reload while the server is out of reach', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const page = await preview.signIn(patient);
  await page.getByText('Ankle pumps').waitFor();
  await preview.cutOffServer(page);
  await tap(page.getByRole('checkbox', { name: 'Ankle pumps' }));
  await page.getByText('1 of 2 done').waitFor();

  await page.reload();

  await tap(page.getByRole('button', { name: 'Done today' }));
  expect(await page.getByRole('checkbox', { name: 'Ankle pumps' }).isChecked()).toBe(true);
});

it('lets a nurse acknowledge an alert', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await patient.answer('Pain check', pain(9));
  const page = await preview.signIn(clinic.nurse);

  await tap(page.getByRole('button', { name: 'Margaret Okafor' }));
  await tap(page.getByRole('button', { name: 'Acknowledge' }));

  await expect
    .poll(() => clinic.nurse.alertsOf(patient))
    .toMatchObject([{ state: 'acknowledged' }]);
});
