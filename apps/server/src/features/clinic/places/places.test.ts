import { expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

it('names countries in the language of the request', async () => {
  const admin = await (await openClinic(server)).addStaff({ role: 'admin' });

  const { items } = await bodyOf(admin.withHeaders({ 'accept-language': 'es' }).get('/countries'));

  expect(items).toContainEqual({ value: 'GB', label: 'Reino Unido', caption: '+44' });
});
