import { readdir } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { bodyOf } from '../../../dev/people/client';
import { pngOf, uploadLogo } from '../../../dev/people/logos';
import { openClinic } from '../../../dev/testing/clinic';
import { serverForTests } from '../../../dev/testing/serverForTests';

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

async function mediaFiles() {
  const entries = await readdir(server.running.mediaDir, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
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

it('does not let a nurse change the provider', async () => {
  const { nurse } = await openClinic(server);

  expect((await nurse.put('/provider/details', details)).status).toBe(403);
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

it('names countries in the language of the request', async () => {
  const admin = (await newAdmin()).withHeaders({ 'accept-language': 'es' });

  const { items } = await bodyOf(admin.get('/countries'));

  expect(items).toContainEqual({ value: 'GB', label: 'Reino Unido', caption: '+44' });
});

it('deletes a logo that has been replaced', async () => {
  const admin = await newAdmin();
  const first = await bodyOf(uploadLogo(admin, pngOf(500)));

  await bodyOf(uploadLogo(admin, pngOf(600)));

  expect((await server.visitor.get(first.logoUrl)).status).toBe(404);
});

it('shrinks a large logo, which every episode summary would have to unpack', async () => {
  const { logoUrl } = await bodyOf(uploadLogo(await newAdmin(), pngOf(2400)));

  const stored = server.visitor.request('GET', logoUrl, { responseType: 'arraybuffer' });

  expect(await bodyOf(stored)).toEqual(pngOf(600));
});

it('removes the logo', async () => {
  const admin = await newAdmin();
  await bodyOf(uploadLogo(admin, pngOf(500)));

  expect((await admin.delete('/provider/logo')).body.logoUrl).toBeNull();
});

const DAMAGED =
  'That picture cannot be read, and may be damaged. Save it again, or choose another.';

it.each([
  ['That file is not a PNG or JPEG picture.', Buffer.from('<svg></svg>')],
  ['That file is not a PNG or JPEG picture.', Buffer.from('RIFF\0\0\0\0WEBPVP8 ')],
  [DAMAGED, pngOf(500).subarray(0, -20)],
  [DAMAGED, pngOf(500).fill(7, 45, 50)],
  [DAMAGED, Buffer.from('ffd8ffe000104a46494600', 'hex')],
  ['That picture is too large. The limit is 2048 by 2048 pixels.', pngOf(500).fill(1, 21, 22)],
  ['That file is too large. The limit is 2 MB.', Buffer.concat([pngOf(500)], 2_000_001)],
])('keeps nothing of a logo that is refused with "%s"', async (reason, file) => {
  const admin = await newAdmin();
  const before = await mediaFiles();

  const reply = await uploadLogo(admin, file);

  expect(reply.body.reason).toBe(reason);
  expect(await mediaFiles()).toEqual(before);
});
