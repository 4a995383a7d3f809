import { TestServer } from '@mendalong/server/dev/testing/testServer';
import { setImmediate } from 'node:timers/promises';
import { putPhonesAway } from './phone';

/** Gives a Jest file its worker's real server, emptied before each test. */
export function serverForTests(): TestServer {
  const server = new TestServer();
  server.url = process.env[`TEST_SERVER_${process.env.JEST_WORKER_ID}`];
  beforeAll(noticeClosedConnections);
  beforeEach(() => server.reset());
  afterEach(putPhonesAway);
  return server;
}

/**
 * With a cold cache, a file can take so long to load that the server closes the connections which the
 * last file left open. Node reads that between two turns of its loop, and would otherwise use them.
 */
async function noticeClosedConnections(): Promise<void> {
  await setImmediate();
  await setImmediate();
}
