import { AUTOMATIC_HEADER } from '@mendalong/shared/contracts/audit';
import { describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

describe('a sign-in', () => {
  it('ends after 12 hours for staff, however busy they are', async () => {
    const { nurse } = await openClinic(server);
    await server.advance({ minutes: 11 * 60 });
    await nurse.dashboard();

    await server.advance({ minutes: 60 });

    expect((await nurse.get('/dashboard')).status).toBe(401);
  });

  it('ends for a patient after 30 days without use', async () => {
    const patient = await (await openClinic(server)).patient();

    await server.advance({ days: 30 });

    expect((await patient.get('/today')).status).toBe(401);
  });

  it('ends although the phone has gone on fetching by itself', async () => {
    const patient = await (await openClinic(server)).patient();
    await server.advance({ days: 29 });
    await patient.withHeaders({ [AUTOMATIC_HEADER]: 'true' }).get('/profile');

    await server.advance({ days: 1 });

    expect((await patient.get('/today')).status).toBe(401);
  });

  it('lasts for a patient who keeps using it', async () => {
    const patient = await (await openClinic(server)).patient();
    await server.advance({ days: 29 });
    await patient.today();

    await server.advance({ days: 29 });

    expect((await patient.get('/today')).status).toBe(200);
  });
});
