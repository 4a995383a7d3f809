import { describe, expect, it } from 'vitest';
import { serverForTests } from '#dev/testing/serverForTests';
import { openWard, wardWithAlert } from '#dev/testing/ward';

const server = serverForTests();

describe('High alert delivery while the nurse is away', () => {
  async function wardWithCover() {
    const ward = await openWard(server);
    const cover = await ward.clinic.addStaff({ name: 'Priya Raman' });
    await ward.clinic.addStaff({ role: 'admin', name: 'Samuel Adeyemi' });
    await ward.nurse.put('/availability', { isAway: true, coverId: cover.id });
    return { ...ward, cover };
  }

  it('goes to the cover alone', async () => {
    const { cover, reportPain } = await wardWithCover();

    await reportPain();

    const pushes = (await server.messages()).filter(({ channel }) => channel === 'push');
    expect(pushes).toMatchObject([{ to: cover.id }]);
  });

  it('goes to the admins when no cover is named', async () => {
    const { nurse, alert, reportPain } = await wardWithCover();
    await nurse.put('/availability', { isAway: true, coverId: null });

    await reportPain();

    expect((await alert()).calls).toMatchObject([{ name: 'Samuel Adeyemi', reason: 'stand_in' }]);
  });

  it('goes to the admins when the cover has gone away too', async () => {
    const { cover, alert, reportPain } = await wardWithCover();
    await cover.put('/availability', { isAway: true, coverId: null });

    await reportPain();

    expect((await alert()).calls).toMatchObject([{ name: 'Samuel Adeyemi', reason: 'stand_in' }]);
  });
});

describe('High alert delivery when duty changes before it is acknowledged', () => {
  async function alertLeftToCover() {
    const ward = await wardWithAlert(server);
    const cover = await ward.clinic.addStaff({ name: 'Priya Raman' });
    await ward.nurse.put('/availability', { isAway: true, coverId: cover.id });
    return { ...ward, cover };
  }

  it('tells the cover of a nurse who goes away', async () => {
    const { cover } = await alertLeftToCover();

    expect(await server.messagesTo(cover.id)).toMatchObject([{ title: 'High alert' }]);
  });

  it('tells the admins when that cover goes away', async () => {
    const { admin, cover } = await alertLeftToCover();

    await cover.put('/availability', { isAway: true, coverId: null });

    expect(await server.messagesTo(admin.id)).toMatchObject([{ title: 'High alert' }]);
  });

  it('tells the admins when that cover is deactivated', async () => {
    const { admin, cover } = await alertLeftToCover();

    await admin.post(`/staff/${cover.id}/deactivation`, { successorId: admin.id });

    expect(await server.messagesTo(admin.id)).toMatchObject([{ title: 'High alert' }]);
  });

  it('tells nobody again when the change leaves the same person on duty', async () => {
    const { admin, alert } = await alertLeftToCover();

    await admin.put('/availability', { isAway: true, coverId: null });

    expect((await alert()).calls).toMatchObject([{ reason: 'assigned' }, { reason: 'cover' }]);
  });
});
