import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { Database, type Queryable } from '#database/database';

/** Of the pool's ten connections. The rest stay free for patients' entries and their alerts. */
const STATEMENTS_AT_ONCE = 2;

/** Enough to join and sort 100,000 patients' rows without writing them to disk. */
const WORKING_MEMORY = '64MB';

/** Statements over a whole cohort take turns, and hold no connection while they wait. */
@Injectable()
export class ReportQueue {
  private readonly inTurn = pLimit(STATEMENTS_AT_ONCE);

  constructor(private readonly database: Database) {}

  run<Result>(work: (tx: Queryable) => Promise<Result>): Promise<Result> {
    return this.inTurn(() =>
      this.database.transaction(async (tx) => {
        await tx.run(`select set_config('work_mem', $1, true)`, [WORKING_MEMORY]);
        return work(tx);
      })
    );
  }
}
