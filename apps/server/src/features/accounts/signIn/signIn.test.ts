import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { atOnce } from '#dev/testing/atOnce';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

async function fail(identifier, times) {
  const replies = [];
  while (replies.length < times) {
    const { body } = await server.visitor.trySignIn(identifier, 'a wrong password');
    replies.push(body);
  }
  return replies;
}

it('takes an e-mail address in any case, with spaces around it', async () => {
  const { nurse } = await openClinic(server);

  expect((await server.visitor.trySignIn(` ${nurse.email.toUpperCase()} `, PASSWORD)).status).toBe(
    200
  );
});

it('takes a phone number in its national spelling', async () => {
  const clinic = await openClinic(server);
  await clinic.patient({ phone: '+12025550143' });

  expect((await server.visitor.trySignIn('(202) 555-0143', PASSWORD)).status).toBe(200);
});

it.each([
  ['\u202d(202) 555-0143\u202c', { phone: '+12025550143' }],
  ['(+44) 7700 900123', { phone: '+447700900123' }],
  ['\u200bada@example.test\u200e', { email: 'ada@example.test' }],
])('takes %j as it was pasted', async (pasted, address) => {
  await (await openClinic(server)).patient(address);

  expect((await server.visitor.trySignIn(pasted, PASSWORD)).status).toBe(200);
});

it('takes a phone number that was stored without its area code', async () => {
  const { nurse } = await openClinic(server, { country: 'CA' });
  await server.sql(`update users set phone = '+15550143' where id = $1`, [nurse.id]);

  expect((await server.visitor.trySignIn('555-0143', PASSWORD)).status).toBe(200);
});

it('refuses someone who is only invited', async () => {
  const clinic = await openClinic(server);
  await clinic.invite({ email: 'ada@example.test' });

  expect((await server.visitor.trySignIn('ada@example.test', PASSWORD)).status).toBe(401);
});

it('answers for an unknown address exactly as for a wrong password, lock included', async () => {
  const { nurse } = await openClinic(server);

  expect(await fail('nobody@example.test', 6)).toEqual(await fail(nurse.email, 6));
});

describe('the lock', () => {
  it('is announced by the fifth failure', async () => {
    const { nurse } = await openClinic(server);

    const codes = (await fail(nurse.email, 5)).map(({ code }) => code);

    expect(codes).toEqual([...Array(4).fill('wrong_credentials'), 'last_try_failed']);
  });

  it('refuses even the right password after five failures', async () => {
    const { nurse } = await openClinic(server);
    await fail(nurse.email, 5);

    expect((await server.visitor.trySignIn(nurse.email, PASSWORD)).status).toBe(423);
  });

  it('tries only five of ten wrong passwords sent at once', async () => {
    const { nurse } = await openClinic(server);

    const replies = await atOnce(10, () =>
      server.visitor.trySignIn(nurse.email, 'a wrong password')
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(5).fill(401),
      ...Array(5).fill(423),
    ]);
  });

  it('holds whichever provider is named, or naming one would show where the account is', async () => {
    const { nurse } = await openClinic(server);
    await fail(nurse.email, 5);

    const request = { identifier: nurse.email, password: PASSWORD, providerId: randomUUID() };

    expect((await server.visitor.post('/auth/login', request)).status).toBe(423);
  });

  it('lifts after 15 minutes', async () => {
    const { nurse } = await openClinic(server);
    await fail(nurse.email, 5);

    await server.advance({ minutes: 15 });

    expect((await server.visitor.trySignIn(nurse.email, PASSWORD)).status).toBe(200);
  });

  it('counts afresh after a successful sign-in', async () => {
    const { nurse } = await openClinic(server);
    await fail(nurse.email, 4);
    await server.visitor.trySignIn(nurse.email, PASSWORD);
    await fail(nurse.email, 4);

    expect((await server.visitor.trySignIn(nurse.email, PASSWORD)).status).toBe(200);
  });

  it('leaves phones that are signed in working', async () => {
    const { nurse } = await openClinic(server);
    await fail(nurse.email, 5);

    expect((await nurse.get('/dashboard')).status).toBe(200);
  });
});
