import type { Database } from '#database/database';
import { Clock } from '#services/clock';

/** Ticks like a real clock, at an offset that the database keeps, so a restart does not turn it back. */
export class MovableClock extends Clock {
  private constructor(
    private readonly database: Database,
    private offsetMs: number
  ) {
    super();
  }

  static async load(database: Database): Promise<MovableClock> {
    await database.run('create schema if not exists dev');
    await database.run('create table if not exists dev.clock as select 0::bigint as offset_ms');
    const row = await database.one<{ offsetMs: number }>(
      'select offset_ms as "offsetMs" from dev.clock'
    );
    return new MovableClock(database, row.offsetMs);
  }

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  async set(instant: Date): Promise<void> {
    this.offsetMs = instant.getTime() - Date.now();
    await this.database.run('update dev.clock set offset_ms = $1', [this.offsetMs]);
  }
}
