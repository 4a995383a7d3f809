import { beforeEach, describe, expect, it } from 'vitest';
import { LiveClient } from '#dev/people/liveClient';
import { openClinic } from '#dev/testing/clinic';
import { secondServerFor, startSecondServer } from '#dev/testing/secondServer';
import { serverForTests } from '#dev/testing/serverForTests';
import { AddressRefused } from '#services/senders';
import { MessagingService } from '../messaging/messaging.service';

const server = serverForTests();
const message = { en: { title: 'Hello', body: 'Hello' } };
const PHONES = ['+12025550142', '+12025550143'];
let admin;

beforeEach(async () => {
  admin = await (await openClinic(server)).addStaff({ role: 'admin' });
});

function text(address, app = server.running.app) {
  const envelope = { channel: 'sms', address, language: 'en', providerName: 'Alder Clinic' };
  return app.get(MessagingService).sendTo(envelope, message);
}

async function failToText(addresses, app) {
  await server.setChannelsDown(['sms']);
  for (const address of addresses) await expect(text(address, app)).rejects.toThrow('is down');
  await server.setChannelsDown([]);
}

const failing = async () => (await admin.get('/failing-channels')).body;

describe('A channel', () => {
  it('is failing once two addresses have failed, and has been since the first', async () => {
    await failToText([PHONES[0]]);
    await server.advance({ minutes: 5 });

    await failToText([PHONES[1]]);

    expect(await failing()).toEqual([
      { channel: 'sms', since: expect.stringContaining('2027-03-01T15:00') },
    ]);
  });

  it('is not failing because of one address, however often it is tried', async () => {
    await failToText([PHONES[0], PHONES[0], PHONES[0]]);

    expect(await failing()).toEqual([]);
  });

  it('is not failing because of numbers that the gateway says are bad', async () => {
    const smsSender = { send: () => Promise.reject(new AddressRefused(400)) };
    const app = await startSecondServer(server.running, { smsSender });

    for (const phone of PHONES) await expect(text(phone, app)).rejects.toThrow(AddressRefused);

    expect(await failing()).toEqual([]);
  });

  it('is not failing if a message went between two bad addresses', async () => {
    await failToText([PHONES[0]]);
    await text('+12025550144');

    await failToText([PHONES[1]]);

    expect(await failing()).toEqual([]);
  });

  it('counts the failures of every server together', async () => {
    await failToText([PHONES[0]]);

    await failToText([PHONES[1]], await startSecondServer(server.running));

    expect(await failing()).toHaveLength(1);
  });

  it('stops failing when any server sends on it', async () => {
    await failToText(PHONES);

    await text(PHONES[0], await startSecondServer(server.running));

    expect(await failing()).toEqual([]);
  });

  it('goes on failing when the other channel sends', async () => {
    await failToText(PHONES);

    await server.running.app.get(MessagingService).send(admin.id, 'email', message);

    expect(await failing()).toHaveLength(1);
  });

  it('is not failing once its gateway is taken out of the settings', async () => {
    await failToText(PHONES);

    const withoutSms = await secondServerFor(server.running, { smsSender: null });

    const asAdmin = withoutSms.withHeaders({ authorization: `Bearer ${admin.signedIn.token}` });
    expect((await asAdmin.get('/failing-channels')).body).toEqual([]);
  });

  it('refreshes an open app when it begins to fail', async () => {
    const phone = await LiveClient.connect(admin);

    await failToText(PHONES);

    expect(await phone.frame('changed')).toEqual({ kind: 'changed' });
  });
});

it('A message that has gone counts as sent, even if its outcome cannot be stored', async () => {
  await server.sql('alter table send_failures rename to mislaid');

  const sending = text(PHONES[0]).finally(() =>
    server.sql('alter table mislaid rename to send_failures')
  );

  await expect(sending).resolves.toBeUndefined();
});
