import { TestServer } from '@mendalong/server/dev/testing/testServer';
import { putPhonesAway } from './phone';

/** Gives a Jest file its worker's real server, emptied before each test. */
export function serverForTests(): TestServer {
  const server = new TestServer();
  server.url = process.env[`TEST_SERVER_${process.env.JEST_WORKER_ID}`];
  beforeEach(() => server.reset());
  afterEach(putPhonesAway);
  return server;
}
