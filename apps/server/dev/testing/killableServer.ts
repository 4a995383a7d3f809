import { onTestFinished } from 'vitest';
import { Database } from '#database/database';
import { Logger } from '#services/logger';
import { SERVER_DIR } from './builtProgram';
import type { Roadblock } from './roadblock';
import { startServerProcess, type ServerProcess } from './serverProcess';
import { startServerWith, type RunningServer } from './startTestServer';
import { TestServer } from './testServer';
import { removeStoredData } from './testSettings';

/** A server in a process of its own, for one test that kills it. */
export class KillableServer extends TestServer {
  private successor?: RunningServer;

  private constructor(private readonly process: ServerProcess) {
    super();
    this.url = process.url;
  }

  static async start(): Promise<KillableServer> {
    const server = new KillableServer(await startServerProcess(SERVER_DIR));
    onTestFinished(() => server.remove());
    return server;
  }

  get databaseUrl(): string {
    return this.process.databaseUrl;
  }

  /** Sends SIGKILL once the roadblock halts it. A new server takes over, at a new address. */
  async killAt(roadblock: Roadblock): Promise<void> {
    await roadblock.reached();
    await this.process.kill();
    await roadblock.lift();
    await this.skipSilence();

    this.successor = await startServerWith(this.process);
    this.url = this.successor.url;
  }

  /**
   * Skips the wait before a dead process's jobs are freed. It goes by PostgreSQL's clock, which
   * tests cannot move.
   */
  private async skipSilence(): Promise<void> {
    const database = Database.connect(this.databaseUrl, new Logger('silent'));
    await database.run(`update job_runners set seen_at = seen_at - interval '1 minute'`);
    await database.close();
  }

  private async remove(): Promise<void> {
    await this.process.kill();
    await this.successor?.app.close();
    await removeStoredData(this.process);
  }
}
