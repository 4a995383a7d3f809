import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '#database/database';
import { Turns } from '#turns/turns';

/** Of the pool's ten connections. The rest stay free for patients' entries and their alerts. */
const STATEMENTS_AT_ONCE = 3;

/**
 * The memory is enough to join 100,000 patients' rows without writing them to disk. A statement keeps
 * to one core. PostgreSQL cannot estimate the definitions' rows, and would sort them for merge joins.
 */
const SETTINGS = `
  select set_config('work_mem', '64MB', true), set_config('max_parallel_workers_per_gather', '0', true),
         set_config('enable_mergejoin', 'off', true)`;

/** Statements over a whole cohort take turns, and hold no connection while they wait. */
@Injectable()
export class ReportQueue {
  private readonly turns = Turns.atOnce(STATEMENTS_AT_ONCE);

  constructor(private readonly database: Database) {}

  run<Result>(work: (tx: Queryable) => Promise<Result>): Promise<Result> {
    return this.turns.take(() =>
      this.database.transaction(async (tx) => {
        await tx.run(SETTINGS);
        return work(tx);
      })
    );
  }
}
