import { serverIn } from '@mendalong/server/dev/testing/serverProcess';
import { TestServer } from '@mendalong/server/dev/testing/testServer';
import { screen } from '@testing-library/react-native';
import { fork } from 'node:child_process';
import { resolve } from 'node:path';
import { choose, press } from '#dev/testing/actions.ts';
import released from '#dev/testing/phone-0.1.0.json';
import { newPhone, putPhonesAway } from '#dev/testing/phone.tsx';
import { attemptSending } from '#dev/testing/stores.ts';
import { libraryQuery } from '#services/api/library.ts';
import { progressQuery } from '#services/api/progress.ts';
import { keptData } from './cache';

const server = new TestServer();
let running;
let phone;

// The frozen phone is Margaret's, whose record is in the server's frozen database.
beforeAll(async () => {
  const cwd = resolve(__dirname, '../../../server');
  const execArgv = ['--import', '@swc-node/register/esm-register'];
  running = await serverIn(fork('dev/testing/serveUpgraded.ts', { cwd, execArgv }));
  server.url = running.url;
}, 120_000);
afterAll(() => running.stop());

beforeEach(async () => {
  phone = await newPhone(server);
  Object.assign(phone.device.secureStore.items, released.secureStore);
  Object.assign(phone.device.storage.items, released.storage);
});
afterEach(putPhonesAway);

describe('the sealed bytes that release 0.1.0 left on a phone', () => {
  it('open as an outbox with every kind of record', async () => {
    const { outbox } = await phone.openStores();

    expect(outbox.getState().entries).toMatchObject([
      { record: { kind: 'reply', body: 'Thank you.' }, answer: { status: 'refused' } },
      { record: { kind: 'update_read' }, answer: { status: 'saved' } },
      { record: { kind: 'task', note: 'Mañana sí 🙂' }, answer: null },
      { record: { kind: 'response' }, answer: null },
      { record: { kind: 'measurement', value: 128, value2: 82 }, answer: null },
      { record: { kind: 'out_of_range', meterSays: 'high' }, answer: null },
      { record: { kind: 'content_mark', words: 'Should it click?' }, answer: null },
      { record: { kind: 'reply', body: 'And a bath?' }, answer: null },
      { record: { kind: 'device', device: { name: 'Arm cuff' } }, answer: null },
    ]);
  });

  it('have each waiting entry saved by the upgraded server', async () => {
    const stores = await phone.openStores();

    await attemptSending(stores);

    const statuses = stores.outbox.getState().entries.map(({ answer }) => answer?.status);
    expect(statuses).toEqual(['refused', ...Array(8).fill('saved')]);
  });

  it.each([
    ['the library', libraryQuery],
    ['Progress', progressQuery],
  ])('still hold %s', async (_name, query) => {
    const { cache, session } = await phone.openStores();

    expect(keptData(cache, query(session.getState().chosenSpaceId))).toBeDefined();
  });

  it('give the next day’s check-in, and its advice, with no signal', async () => {
    await phone.setReception('none');
    phone.setClock('2027-03-03T15:00:00Z');
    phone.launch();
    await press('Pain check');
    await choose('8');

    await press('Submit');

    await screen.findByRole('button', { name: 'Back to Today' });
    expect(screen.getByText('Contact your care team today.')).toBeOnTheScreen();
  });
});
