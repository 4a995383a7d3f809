import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A lock that halts a server at a chosen statement, so that a fault strikes there on every run. */
export class Roadblock {
  private constructor(private readonly client: pg.Client) {}

  static async raise(databaseUrl: string, lockingSql: string): Promise<Roadblock> {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    // A test that fails before it lifts the lock would otherwise hold up every later one.
    onTestFinished(() => client.end());
    await client.query('begin');
    await client.query(lockingSql);
    return new Roadblock(client);
  }

  /** Waits until a connection is held up, and returns its PostgreSQL process id. */
  async reached(): Promise<number> {
    const { rows } = await this.client.query<{ pid: number }>(
      'select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))'
    );
    if (rows[0]) return rows[0].pid;
    await setTimeout(20);
    return this.reached();
  }

  async dropWaitingConnection(): Promise<void> {
    await this.client.query('select pg_terminate_backend($1, 5000)', [await this.reached()]);
  }

  lift(): Promise<void> {
    return this.client.end();
  }
}
