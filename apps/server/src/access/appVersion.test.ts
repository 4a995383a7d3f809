import {
  APP_VERSION_HEADER,
  OLDEST_APP_VERSION,
  UPDATE_NEEDED_HEADER,
} from '@mendalong/shared/contracts/appVersion';
import { APP_TOO_OLD } from '@mendalong/shared/contracts/live';
import { beforeEach, describe, expect, it } from 'vitest';
import { Config } from '#config/config';
import { LiveClient } from '#dev/people/liveClient';
import { openClinic } from '#dev/testing/clinic';
import { secondServerFor } from '#dev/testing/secondServer';
import { serverForTests } from '#dev/testing/serverForTests';

const OLD = '0.1.9';
const server = serverForTests();
const using = (version, person) => person.withHeaders({ [APP_VERSION_HEADER]: version });
let nurse;

beforeEach(async () => {
  ({ nurse } = await openClinic(server));
});

it('serves the oldest app that it names', async () => {
  const reply = await using(OLDEST_APP_VERSION, nurse).get('/profile');

  expect(reply.status).toBe(200);
  expect(reply.headers).not.toHaveProperty(UPDATE_NEEDED_HEADER);
});

describe('an app that is too old', () => {
  it('is told to update', async () => {
    expect(await using(OLD, nurse).get('/profile')).toMatchObject({
      status: 426,
      body: { code: 'update_needed' },
      headers: { [UPDATE_NEEDED_HEADER]: 'true' },
    });
  });

  it('is told where the update is', async () => {
    const storeUrl = 'https://store.example.test/mendalong';
    const config = { ...server.running.app.get(Config), iosApp: { storeUrl } };
    const visitor = await secondServerFor(server.running, { config });

    const { body } = await using(OLD, visitor).get('/auth/options');

    expect(body.appStoreUrl).toBe(storeUrl);
  });

  it('gets no live connection', async () => {
    const live = await LiveClient.open(server.url);

    live.send({ kind: 'hello', token: nurse.signedIn.token, appVersion: OLD });

    expect(await live.closed).toBe(APP_TOO_OLD);
  });
});
