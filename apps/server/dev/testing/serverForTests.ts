import { beforeAll, beforeEach, inject } from 'vitest';
import type { DevSettings } from '../devServer';
import { startServerWith, type RunningServer } from './startTestServer';
import { TestServer } from './testServer';

export class InProcessServer extends TestServer {
  running!: RunningServer;

  async start(settings: DevSettings): Promise<void> {
    this.running = await startServerWith(settings);
    this.url = this.running.url;
  }

  /** A new server on the same database, with a new address and an empty inbox. */
  async restart(): Promise<void> {
    await this.running.app.close();
    await this.start(this.running);
  }
}

// A worker keeps its modules from one file to the next, so its files take turns with this server.
const server = new InProcessServer();

/** Gives a Vitest file its worker's server, emptied before each test. */
export function serverForTests(): InProcessServer {
  beforeAll(async () => {
    if (!server.url) await server.start(ownSettings());
  });
  beforeEach(() => server.reset());
  return server;
}

function ownSettings(): DevSettings {
  const settings = inject('workerSettings')[Number(process.env.VITEST_POOL_ID) - 1];
  if (!settings) throw new Error('No database was prepared for this worker');
  return settings;
}
