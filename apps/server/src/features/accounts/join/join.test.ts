import { expect, it } from 'vitest';
import { redeem } from '#dev/people/invitee';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { Roadblock } from '#dev/testing/roadblock';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const tryRedeem = (invitation, fields = {}) =>
  server.visitor.tryRedeem({ ...invitation, ...fields });

async function invited(options = {}) {
  const clinic = await openClinic(server);
  return { clinic, invitation: await clinic.invite(options) };
}

it('does not use a code up by checking the date of birth', async () => {
  const { invitation } = await invited();
  await server.visitor.post('/invites/verify', invitation);

  expect((await tryRedeem(invitation)).status).toBe(200);
});

it('refuses a code that has been used', async () => {
  const { invitation } = await invited();
  await tryRedeem(invitation);

  expect(await tryRedeem(invitation)).toMatchObject({ status: 401, body: { code: 'invite_used' } });
});

it('puts the patient’s joining in the audit log', async () => {
  const { invitation } = await invited();

  const { id } = await redeem(server.url, invitation);

  expect(
    await server.sql('select action, subject from audit_log where actor_id = $1', [id])
  ).toEqual([{ action: 'change', subject: 'enrolment' }]);
});

it('voids a code after three wrong dates of birth', async () => {
  const { invitation } = await invited();
  for (const dateOfBirth of ['1950-01-01', '1950-01-02', '1950-01-03']) {
    await tryRedeem(invitation, { dateOfBirth });
  }

  expect((await tryRedeem(invitation)).body.reason).toBe('Ask your care team for a new invite.');
});

it('signs in one of two people who redeem a code at once', async () => {
  const { invitation } = await invited();

  const replies = await Promise.all([tryRedeem(invitation), tryRedeem(invitation)]);

  expect(replies.map(({ body }) => body.outcome ?? body.code).sort()).toEqual([
    'invite_used',
    'signed_in',
  ]);
});

it('tries only three of ten wrong dates of birth sent at once', async () => {
  const { invitation } = await invited();
  const guesses = Array.from({ length: 10 }, (_unused, year) => `194${year}-01-01`);

  await Promise.all(guesses.map((dateOfBirth) => tryRedeem(invitation, { dateOfBirth })));

  expect(await server.sql('select state, wrong_birth_dates from invites')).toEqual([
    { state: 'revoked', wrong_birth_dates: 3 },
  ]);
});

it('locks the enrolment before the invite, so a resend cannot deadlock with it', async () => {
  const { invitation } = await invited();
  const roadblock = await Roadblock.raise(
    server.running.databaseUrl,
    'select from invites for update'
  );

  const redemption = tryRedeem(invitation);
  await roadblock.reached();
  const unlocked = await server.sql('select from enrolments for no key update skip locked');
  await roadblock.lift();
  await redemption;

  expect(unlocked).toEqual([]);
});

it('gives a returning patient a second space once they sign in and accept', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const secondKnee = await clinic.invite({ email: patient.email, stageDay: -5 });

  const { profile } = (await patient.post('/invites/accept', secondKnee)).body;

  expect(profile.spaces).toMatchObject([
    { enrolmentId: secondKnee.enrolmentId, status: 'active' },
    { enrolmentId: patient.enrolmentId },
  ]);
});

it('lets no other account accept a patient’s invite', async () => {
  const { clinic, invitation } = await invited();

  const reply = await (await clinic.patient()).post('/invites/accept', invitation);

  expect(reply.body.code).toBe('invite_for_someone_else');
});

it('revokes the earlier code when the invite is resent', async () => {
  const { clinic, invitation } = await invited();

  await clinic.nurse.post(`/enrolments/${invitation.enrolmentId}/invite`);

  expect((await tryRedeem(invitation)).body.code).toBe('invite_ended');
});

it.each([
  ['short', 'nine char', 'Use at least 10 characters.'],
  ['long', 'word '.repeat(26), 'Use at most 128 characters.'],
  ['common', 'Qwertyuiop', expect.stringContaining('too easy to guess')],
])('refuses a password that is too %s', async (_fault, password, reason) => {
  const { invitation } = await invited();

  expect((await tryRedeem(invitation, { password })).body.reason).toEqual(reason);
});

it('leaves the code usable after a refused password', async () => {
  const { invitation } = await invited();
  await tryRedeem(invitation, { password: 'qwertyuiop' });

  expect((await tryRedeem(invitation)).status).toBe(200);
});

it('never resets the password of an existing account', async () => {
  const clinic = await openClinic(server);
  const { email } = await clinic.patient();

  await tryRedeem(await clinic.invite({ email, stageDay: -5 }), {
    password: 'another long phrase',
  });

  expect((await server.visitor.trySignIn(email, PASSWORD)).status).toBe(200);
});

it('stores no code, token or password in the clear', async () => {
  const { invitation } = await invited();
  const { signedIn } = await redeem(server.url, invitation);

  const stored = await server.sql(
    `select encode(code_hash, 'escape') as code, encode(token_hash, 'escape') as token, password_hash
     from invites join sessions using (user_id) join users on users.id = user_id`
  );

  expect(stored).toEqual([
    {
      code: expect.not.stringContaining(invitation.code),
      token: expect.not.stringContaining(signedIn.token),
      password_hash: expect.stringMatching(/^\$argon2id\$/),
    },
  ]);
});
