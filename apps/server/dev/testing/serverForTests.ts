import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startServerWith, startTestServer, type RunningServer } from './startTestServer';
import { TestServer } from './testServer';

class InProcessServer extends TestServer {
  running!: RunningServer;

  /** A new server on the same database, with a new address and an empty inbox. */
  async restart(): Promise<void> {
    await this.running.app.close();
    this.running = await startServerWith(this.running);
    this.url = this.running.url;
  }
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
