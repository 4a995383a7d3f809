import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { Inbox } from '#dev/inbox/inbox';
import { listenForMail } from '#dev/inbox/mailListener';
import { bodyOf, Client } from '#dev/people/client';
import { redeem } from '#dev/people/invitee';
import { uploadLogo } from '#dev/people/logos';
import { PathwayAuthor } from '#dev/people/pathwayAuthor';
import { newAddress, PASSWORD } from '#dev/testing/clinic';
import {
  codeSentTo,
  createProvider,
  inviteNurse,
  joinAsStaff,
  runCreateProvider,
} from '#dev/testing/firstAdmin';
import { Installation } from '#dev/testing/installation';
import { pngOf } from '#dev/testing/pictures';

const FINGERPRINT = Array(32).fill('A7').join(':');

let installation;
let visitor;

beforeAll(async () => {
  installation = await Installation.create();
  const server = await installation.startServer({
    IOS_APP_ID: 'ABCDE12345.com.mendalong.app',
    APP_STORE_URL: 'https://store.example.test/mendalong',
    ANDROID_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  });
  visitor = new Client(server.url);
});
afterAll(() => installation.remove());

async function firstAdmin() {
  return joinAsStaff(visitor.apiUrl, await createProvider(installation));
}

async function newNurse(admin) {
  const email = newAddress();
  await bodyOf(inviteNurse(admin, email));
  return joinAsStaff(visitor.apiUrl, await codeSentTo(installation, email));
}

async function enrol(nurse, pathwayId) {
  const patient = { name: 'Margaret Okafor', dateOfBirth: '1952-04-17', email: newAddress() };
  const startDate = (await nurse.serverTime()).slice(0, 10);
  const { enrolmentId } = await bodyOf(
    nurse.post('/enrolments', { ...patient, channel: 'email', pathwayId, startDate })
  );
  const code = await codeSentTo(installation, patient.email);
  return { enrolmentId, code, dateOfBirth: patient.dateOfBirth, password: PASSWORD };
}

it('New clinic: one command creates the provider and e-mails its first admin an invite', async () => {
  const code = await createProvider(installation, {
    name: 'Clínica Aliso',
    'time-zone': 'europe/madrid',
    country: 'es',
    'care-team-phone': '912 34 56 78',
  });

  const admin = await joinAsStaff(visitor.apiUrl, code);

  expect(admin.signedIn.profile).toMatchObject({
    user: { role: 'admin', name: 'Samuel Adeyemi' },
    provider: { name: 'Clínica Aliso', timeZone: 'Europe/Madrid', careTeamPhone: '+34912345678' },
  });
});

it('New clinic: an invited nurse enrols a patient, who gets a starter pathway’s tasks', async () => {
  const admin = await firstAdmin();
  const author = await PathwayAuthor.create(admin, { starter: 'kneeReplacement' });
  await bodyOf(author.publish({ isReviewed: true }));
  const invitation = await enrol(await newNurse(admin), author.pathwayId);

  const patient = await (await redeem(visitor.apiUrl, invitation)).consent();

  expect((await patient.today()).tasks).not.toHaveLength(0);
});

it('New clinic: a password is hashed with Argon2id at its full cost', async () => {
  await firstAdmin();

  const costs = await installation.sql(
    `select distinct left(password_hash, 30) as cost from users where status = 'active'`
  );

  expect(costs).toEqual([{ cost: '$argon2id$v=19$m=19456,t=2,p=1' }]);
});

it('New clinic: the uploaded logo is served from the media folder', async () => {
  const logo = await pngOf(500);
  const { logoUrl } = await bodyOf(uploadLogo(await firstAdmin(), logo));

  const { headers } = await visitor.get(logoUrl);

  expect(headers).toMatchObject({
    'content-type': 'image/png',
    'content-length': String(logo.length),
  });
});

it('New clinic: running the command again replaces the first admin’s invite', async () => {
  const first = await createProvider(installation, { name: 'Birch Clinic' });

  const second = await createProvider(installation, { name: 'Birch Clinic' });

  expect((await visitor.post('/invites/preview', { code: first })).status).toBe(401);
  expect((await visitor.post('/invites/preview', { code: second })).status).toBe(200);
});

it('New clinic: the command leaves a provider alone once its admin has joined', async () => {
  const { name } = (await firstAdmin()).signedIn.profile.provider;

  const command = runCreateProvider(installation, { name: name.toUpperCase() });

  expect(await command.exitCode).toBe(1);
  expect(command.output).toContain('already exists, and its administrator has joined');
});

it('New clinic: no invite goes to a mail server that has no TLS', async () => {
  const plainInbox = new Inbox();
  const plainMail = await listenForMail(plainInbox);
  onTestFinished(plainMail.close);

  const command = runCreateProvider(installation, {}, { SMTP_URL: plainMail.url });

  expect(await command.exitCode).toBe(1);
  expect(command.output).toContain('Mail cannot be sent over TLS');
  expect(plainInbox.messages).toEqual([]);
});

it('New clinic: an invite link opened without the app shows the code and where to get it', async () => {
  const code = await createProvider(installation);

  const { body } = await visitor.get(`/join/${code}`);

  expect(body).toContain(`${code.slice(0, 4)} ${code.slice(4)}`);
  expect(body).toContain('href="https://store.example.test/mendalong"');
});

it('New clinic: iPhones are told that invite links belong to the app', async () => {
  const { body } = await visitor.get('/.well-known/apple-app-site-association');

  expect(body.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.com.mendalong.app'],
      components: [{ '/': '/join/*' }, { '/': '/open/*' }],
    },
  ]);
});

it('New clinic: Android phones are told which app may open its links', async () => {
  const { body } = await visitor.get('/.well-known/assetlinks.json');

  expect(body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'com.mendalong.app',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

it.each(['/dev/inbox', '/dev/clock', '/test/messages'])(
  'New clinic: the built server has no %s',
  async (path) => {
    expect((await visitor.get(path)).status).toBe(404);
  }
);
