import { describe, expect, it } from 'vitest';
import { inviteCarer } from '#dev/people/circle';
import { atOnce } from '#dev/testing/atOnce';
import { newAddress, openClinic, PASSWORD } from '#dev/testing/clinic';
import { secondServerFor } from '#dev/testing/secondServer';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const PHONE = '+12025550143';

const askForCode = (visitor = server.visitor) => visitor.post('/auth/sms-code', { phone: PHONE });

/** By code, which costs the server far less than a password does. */
const failSignIns = (count) =>
  atOnce(count, (turn) =>
    server.visitor.post('/auth/verify-code', { phone: `+1303555${1000 + turn}`, code: '123456' })
  );

describe('a network with 100 failed sign-ins', () => {
  it('is refused, and told how long to wait', async () => {
    await failSignIns(100);

    expect(await server.visitor.trySignIn(newAddress(), PASSWORD)).toMatchObject({
      status: 429,
      body: { reason: 'That has been tried too many times. Try again in 15 minutes.' },
    });
  });

  it('still lets in a nurse who has signed in there before', async () => {
    const { nurse } = await openClinic(server);
    await failSignIns(100);

    expect((await server.visitor.trySignIn(nurse.email, PASSWORD)).status).toBe(200);
  });

  it('does not show which addresses have signed in there', async () => {
    const { nurse } = await openClinic(server);
    await failSignIns(100);

    const [known, unknown] = await Promise.all(
      [nurse.email, newAddress()].map((address) =>
        server.visitor.trySignIn(address, 'a wrong password')
      )
    );

    expect(known.body).toEqual(unknown.body);
  });

  it('holds no other network back', async () => {
    await failSignIns(100);

    const reply = await server.running.app.inject({
      method: 'POST',
      url: '/auth/login',
      remoteAddress: '203.0.113.7',
      payload: { identifier: newAddress(), password: PASSWORD },
    });

    expect(reply.statusCode).toBe(401);
  });

  it('may try again after 15 minutes', async () => {
    await failSignIns(100);

    await server.advance({ minutes: 15 });

    expect((await server.visitor.trySignIn(newAddress(), PASSWORD)).status).toBe(401);
  });
});

describe('150 at once from one network', () => {
  const statusesOf = async (replies) => (await replies).map(({ status }) => status);

  it('all get in with a right password', async () => {
    const { nurse } = await openClinic(server);
    await server.sql('delete from familiar_networks');

    const replies = atOnce(150, () => server.visitor.trySignIn(nurse.email, PASSWORD));

    expect(await statusesOf(replies)).toEqual(Array(150).fill(200));
  });

  it('all find a right invite', async () => {
    const { code } = await (await openClinic(server)).invite();

    const replies = atOnce(150, () => server.visitor.post('/invites/preview', { code }));

    expect(await statusesOf(replies)).toEqual(Array(150).fill(200));
  });

  it('get only 100 guesses', async () => {
    const statuses = await statusesOf(failSignIns(150));

    expect(statuses.filter((status) => status === 429)).toHaveLength(50);
  });
});

it('does not count a sign-in that succeeds against its network', async () => {
  const { nurse } = await openClinic(server);
  await failSignIns(99);
  await server.visitor.trySignIn(nurse.email, PASSWORD);

  expect((await server.visitor.trySignIn(newAddress(), PASSWORD)).status).toBe(401);
});

it('sends a number five codes an hour, however many servers are asked', async () => {
  await openClinic(server);
  const second = await secondServerFor(server.running);
  await atOnce(5, () => askForCode());

  expect((await askForCode(second)).status).toBe(429);
});

describe('invites', () => {
  it('cannot be looked for more than 100 times by guessing', async () => {
    const guess = () => server.visitor.post('/invites/preview', { code: 'AAAA2222' });
    await atOnce(100, guess);

    expect(await guess()).toMatchObject({
      status: 429,
      body: { reason: expect.stringContaining('Switch between Wi-Fi and mobile data') },
    });
  });

  it('go to one person at most five times an hour', async () => {
    const clinic = await openClinic(server);
    const { enrolmentId } = await clinic.invite();
    const resend = () => clinic.nurse.post(`/enrolments/${enrolmentId}/invite`);
    await atOnce(4, resend);

    expect((await resend()).status).toBe(429);
  });

  it('are limited to 20 a day for a patient', async () => {
    const patient = await (await openClinic(server)).patient();
    const invite = (turn) =>
      inviteCarer(patient, { channel: 'sms', phone: `+1303555${1000 + turn}` });
    await atOnce(20, invite);

    expect((await invite(20)).body.reason).toContain('Try again in 24 hours.');
  });
});
