import { expect, it } from 'vitest';
import { redeem } from '#dev/people/invitee';
import { atOnce } from '#dev/testing/atOnce';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { LIMITS } from '#rateLimits/limits';

const server = serverForTests();

it('shows the provider’s name on the invite page as text', async () => {
  const { code } = await (await openClinic(server, { name: 'Hip & <b>Knee' })).invite();

  const { body } = await server.visitor.get(`/join/${code.toLowerCase()}`);

  expect(body).toContain('<header>Hip &amp; &lt;b&gt;Knee</header>');
});

it('does not name the patient on the invite page', async () => {
  const clinic = await openClinic(server);
  const { code } = await clinic.carerInvite(await clinic.patient());

  const reply = await server.visitor.get(`/join/${code}`);

  expect(reply).toMatchObject({ status: 200, body: expect.not.stringContaining('Margaret') });
});

it('leaves an invite usable after its page was opened', async () => {
  const invitation = await (await openClinic(server)).invite();

  await server.visitor.get(`/join/${invitation.code}`);

  expect((await redeem(server.url, invitation)).name).toBe('Margaret Okafor');
});

it('tells the holder of an expired link to ask for a new invite', async () => {
  const { code } = await (await openClinic(server)).invite();
  await server.advance({ days: 8 });

  const { body } = await server.visitor.get(`/join/${code}`);

  expect(body).toContain('Ask your care team for a new invite.');
});

it('counts wrong codes on the invite page with the app’s own look-ups', async () => {
  await atOnce(LIMITS.guessedCodesByNetwork.uses, () => server.visitor.get('/join/ABCDEFGH'));

  const reply = await server.visitor.post('/invites/preview', { code: 'ABCDEFGH' });

  expect(reply.status).toBe(429);
});

it.each(['apple-app-site-association', 'assetlinks.json'])(
  'has no %s until the app’s identity is set',
  async (file) => {
    expect((await server.visitor.get(`/.well-known/${file}`)).status).toBe(404);
  }
);
