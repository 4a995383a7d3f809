import { nodeCrypto } from '#dev/standIns/nodeCrypto.ts';
import { StandInSecureStore, StandInStorage } from '#dev/standIns/storage.ts';
import { StandInSystem } from '#dev/standIns/system.ts';
import { Vault } from '#services/storage/vault.ts';
import releasedEntries from '#dev/testing/outbox-0.1.0.json';
import { createConnectionStore } from './connection';
import { createOutboxStore } from './outbox';

async function reopen(entries) {
  const device = {
    crypto: nodeCrypto,
    secureStore: new StandInSecureStore(),
    storage: new StandInStorage(),
    system: new StandInSystem(),
  };
  const vault = new Vault(device);
  await vault.unlock();
  await vault.write(entries.map((entry) => [`outbox/margaret/${entry.record.clientId}`, entry]));
  const outbox = createOutboxStore(device, createConnectionStore(device, vault), vault);
  await outbox.getState().load('margaret');
  return outbox.getState().entries;
}

it('opens an outbox that release 0.1.0 left on the phone', async () => {
  expect(await reopen(releasedEntries)).toMatchObject(releasedEntries);
});

it('opens an entry whose advice it cannot read', async () => {
  const [entry] = releasedEntries;

  expect(await reopen([{ ...entry, warning: { advice: 'Rest' } }])).toMatchObject([entry]);
});
