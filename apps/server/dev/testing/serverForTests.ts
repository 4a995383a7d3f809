import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer, type RunningServer } from './startTestServer';
import { TestServer } from './testServer';

class InProcessServer extends TestServer {
  running!: RunningServer;
}

/** Gives a Vitest file its own server, emptied before each test. */
export function serverForTests(): InProcessServer {
  const server = new InProcessServer();
  beforeAll(async () => {
    server.running = await startTestServer();
    server.url = server.running.url;
  });
  beforeEach(() => server.reset());
  afterAll(() => server.running.stop());
  return server;
}
