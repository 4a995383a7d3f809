import { expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const details = {
  name: 'Alder Orthopaedics',
  careTeamPhone: '(202) 555-0188',
  emergencyPhone: '9-1-1',
  monitoringHours: 'Every day, 7 am to 7 pm',
};

async function newAdmin() {
  return (await openClinic(server)).addStaff({ role: 'admin' });
}

it('shows patients the new details, with phone numbers that can be dialled', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();

  await (await clinic.addStaff({ role: 'admin' })).put('/provider/details', details);

  expect((await patient.get('/profile')).body.provider).toMatchObject({
    ...details,
    careTeamPhone: '+12025550188',
    emergencyPhone: '911',
  });
});

it.each([
  ['careTeamPhone', '555'],
  ['careTeamPhone', '202 555 0188 ext. 12'],
  ['emergencyPhone', '911 or 112'],
])('refuses the %s "%s"', async (path, typed) => {
  const reply = await (await newAdmin()).put('/provider/details', { ...details, [path]: typed });

  expect(reply.body.fields).toMatchObject([{ path }]);
});

it.each([
  [' 7c3aed ', '#7C3AED'],
  ['#07a', '#0077AA'],
])('reads the colour "%s" as %s', async (primaryColor, stored) => {
  const reply = await (await newAdmin()).put('/provider/color', { primaryColor });

  expect(reply.body.primaryColor).toBe(stored);
});

it('refuses a colour that is not a code', async () => {
  const reply = await (await newAdmin()).put('/provider/color', { primaryColor: 'red' });

  expect(reply.body.reason).toBe('Enter a colour code, such as #0F766E.');
});

it('reads phone numbers by the new country', async () => {
  const admin = await newAdmin();
  await admin.put('/provider/country', { country: 'GB' });

  const reply = await admin.put('/provider/details', {
    ...details,
    careTeamPhone: '020 7946 0018',
  });

  expect(reply.body.careTeamPhone).toBe('+442079460018');
});
