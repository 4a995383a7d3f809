import { describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { addVideoPathway } from '#dev/testing/videoPathway';

const server = serverForTests();

describe('a video', () => {
  async function withVideo(stageDay = 3) {
    const clinic = await openClinic(server);
    const patient = await clinic.patient({ pathwayId: await addVideoPathway(clinic), stageDay });
    const [{ file_name, bytes }] = await server.sql('select file_name, bytes from media');
    return { clinic, patient, bytes, path: `/videos/${file_name}` };
  }

  it('is served in the range that a player asks for', async () => {
    const { patient, path, bytes } = await withVideo();

    const reply = await patient.withHeaders({ range: 'bytes=4-7' }).get(path);

    expect(reply).toMatchObject({
      status: 206,
      body: 'ftyp',
      headers: { 'content-type': 'video/mp4', 'content-range': `bytes 4-7/${bytes}` },
    });
  });

  it('refuses a range beyond its end', async () => {
    const { patient, path, bytes } = await withVideo();

    const reply = await patient.withHeaders({ range: `bytes=${bytes}-` }).get(path);

    expect(reply.status).toBe(416);
  });

  it('may not be kept by a proxy', async () => {
    const { patient, path } = await withVideo();

    expect(await patient.get(path)).toMatchObject({
      status: 200,
      headers: { 'cache-control': 'no-store' },
    });
  });

  it('is refused to a patient before its release', async () => {
    const { patient, path } = await withVideo(2);

    expect((await patient.get(path)).status).toBe(404);
  });

  it("is open to the provider's staff before its release", async () => {
    const { clinic, path } = await withVideo(2);

    expect((await clinic.nurse.get(path)).status).toBe(200);
  });
});
