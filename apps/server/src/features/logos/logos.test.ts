import { expect, it } from 'vitest';
import { bodyOf } from '../../../dev/people/client';
import { pngOf, uploadLogo } from '../../../dev/people/logos';
import { openClinic } from '../../../dev/testing/clinic';
import { filesIn } from '../../../dev/testing/filesIn';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();

async function newAdmin() {
  return (await openClinic(server)).addStaff({ role: 'admin' });
}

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
  const before = await filesIn(server.running.mediaDir);

  const reply = await uploadLogo(admin, file);

  expect(reply.body.reason).toBe(reason);
  expect(await filesIn(server.running.mediaDir)).toEqual(before);
});
