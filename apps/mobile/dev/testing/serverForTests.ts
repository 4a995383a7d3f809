import {
  startServerProcess,
  type ServerProcess,
} from '@mendalong/server/dev/testing/serverProcess';
import { TestServer } from '@mendalong/server/dev/testing/testServer';
import { resolve } from 'node:path';
import { putPhonesAway } from './phone';

/** Gives a Jest file the real server on a database of its own, emptied before each test. */
export function serverForTests(): TestServer {
  const server = new TestServer();
  let running: ServerProcess;

  beforeAll(async () => {
    running = await startServerProcess(resolve(__dirname, '../../../server'));
    server.url = running.url;
  });
  beforeEach(() => server.reset());
  afterEach(putPhonesAway);
  afterAll(() => running.stop());
  return server;
}
