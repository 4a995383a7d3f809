import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { uploadLogo } from '#dev/people/logos';
import { openClinic } from '#dev/testing/clinic';
import { filesIn } from '#dev/testing/filesIn';
import { photoWithPosition, pngOf } from '#dev/testing/pictures';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
const TAGS_MIGRATION = new URL('../../../../migrations/036_logo_tags.sql', import.meta.url);
const png = await pngOf(500);
const hugePng = await pngOf(5001, 5000);
const photo = await photoWithPosition(400, 300);

async function newAdmin() {
  return (await openClinic(server)).addStaff({ role: 'admin' });
}

async function served(logoUrl) {
  const file = await bodyOf(
    server.visitor.request('GET', logoUrl, { responseType: 'arraybuffer' })
  );
  return sharp(file).metadata();
}

async function servedAfterUpload(file) {
  const { logoUrl } = await bodyOf(uploadLogo(await newAdmin(), file));
  return served(logoUrl);
}

async function upgradeWithLogo(admin, storedFile) {
  const { logoUrl } = await bodyOf(uploadLogo(admin, photo));
  await writeFile(join(server.running.mediaDir, logoUrl), storedFile);
  await server.sql(await readFile(TAGS_MIGRATION, 'utf8'));
  await server.advance({ seconds: 1 });
  return logoUrl;
}

it('deletes a logo that has been replaced', async () => {
  const admin = await newAdmin();
  const first = await bodyOf(uploadLogo(admin, png));

  await bodyOf(uploadLogo(admin, png));

  expect((await server.visitor.get(first.logoUrl)).status).toBe(404);
});

it('shrinks a large logo, which every episode summary would have to unpack', async () => {
  expect(await servedAfterUpload(await pngOf(2400, 8))).toMatchObject({ width: 600, height: 2 });
});

it('leaves a small PNG its size and its clear background', async () => {
  expect(await servedAfterUpload(png)).toMatchObject({ format: 'png', width: 500, hasAlpha: true });
});

it('serves a photo without the tags that say where it was taken', async () => {
  expect(await servedAfterUpload(photo)).not.toHaveProperty('exif');
});

it('turns a photo upright', async () => {
  expect(await servedAfterUpload(photo)).toMatchObject({ format: 'jpeg', width: 300, height: 400 });
});

it('takes the tags off a logo that an earlier release stored', async () => {
  const logoUrl = await upgradeWithLogo(await newAdmin(), photo);

  expect(await served(logoUrl)).not.toHaveProperty('exif');
});

it.each([
  ['damaged', photo.subarray(0, -200)],
  ['too large', hugePng],
])('stops serving a stored logo that is %s', async (_fault, file) => {
  const admin = await newAdmin();

  const logoUrl = await upgradeWithLogo(admin, file);

  expect((await server.visitor.get(logoUrl)).status).toBe(404);
  expect((await admin.get('/profile')).body.provider.logoUrl).toBeNull();
});

it('removes the logo', async () => {
  const admin = await newAdmin();
  await bodyOf(uploadLogo(admin, png));

  expect((await admin.delete('/provider/logo')).body.logoUrl).toBeNull();
});

const DAMAGED =
  'That picture cannot be read, and may be damaged. Save it again, or choose another.';

it.each([
  ['That file is not a PNG or JPEG picture.', Buffer.from('<svg></svg>')],
  ['That file is not a PNG or JPEG picture.', Buffer.from('RIFF\0\0\0\0WEBPVP8 ')],
  [DAMAGED, png.subarray(0, -20)],
  [DAMAGED, Buffer.from(png).fill(7, png.length - 30, png.length - 25)],
  [DAMAGED, photo.subarray(0, -200)],
  [DAMAGED, Buffer.from('ffd8ffe000104a46494600', 'hex')],
  ['That picture is too large. The limit is 25 megapixels.', hugePng],
  ['That file is too large. The limit is 2 MB.', Buffer.concat([png], 2_000_001)],
])('keeps nothing of a logo that is refused with "%s"', async (reason, file) => {
  const admin = await newAdmin();
  const before = await filesIn(server.running.mediaDir);

  const reply = await uploadLogo(admin, file);

  expect(reply.body.reason).toBe(reason);
  expect(await filesIn(server.running.mediaDir)).toEqual(before);
});
