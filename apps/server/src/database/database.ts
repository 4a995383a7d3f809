import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from '#services/logger';
import { createPool, timedConnection } from './connections';
import { DEADLINES, type Deadlines } from './deadlines';
import { asDatabaseFailure, DatabaseUnavailable, LockUnavailable } from './failures';

const FIRST_PAUSE_MS = 20;
const LONGEST_PAUSE_MS = 400;
const ROWS_IN_A_PAGE = 500;

const { builtins } = pg.types;

/** Rows come back as the contracts have them: numbers, `2027-01-31`, and ISO instants. */
export const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

// PostgreSQL plans a named statement once for each connection, rather than on every call.
const statementNames = new Map<string, string>();

function statementName(sql: string): string {
  const name = statementNames.get(sql) ?? `statement_${statementNames.size}`;
  statementNames.set(sql, name);
  return name;
}

/**
 * Takes the rows out of pg's own array. V8 treats that array as long-lived, so rows left in it are
 * freed only by a full garbage collection. Under load that costs over 100 MB.
 */
function takeRows<Row extends object>(result: pg.QueryResult<Row>): Row[] {
  return result.rows.splice(0);
}

function required<Row>(row: Row | undefined): Row {
  if (!row) throw new Error('The statement returned no row');
  return row;
}

/** The pool, or one transaction. SQL is constant text: every value goes in as a parameter. */
export class Queryable {
  constructor(
    private readonly connection: pg.Pool | pg.PoolClient,
    /** How long to wait for each answer, in place of the connection's own deadline. */
    private readonly answerMs?: number
  ) {}

  async rows<Row extends object>(sql: string, values: unknown[] = []): Promise<Row[]> {
    return takeRows(await this.query<Row>(sql, values, statementName(sql)));
  }

  /** For a statement with optional filters, whose best plan depends on which of them are set. */
  async rowsPlannedAfresh<Row extends object>(sql: string, values: unknown[]): Promise<Row[]> {
    return takeRows(await this.query<Row>(sql, values));
  }

  async onePlannedAfresh<Row extends object>(sql: string, values: unknown[]): Promise<Row> {
    return required((await this.rowsPlannedAfresh<Row>(sql, values))[0]);
  }

  /** Reads a result of any size through a cursor. Only in a transaction, and one result at a time. */
  async *pages<Row extends object>(sql: string, values: unknown[]): AsyncGenerator<Row[]> {
    await this.query(`declare pages no scroll cursor for ${sql}`, values);
    for (;;) {
      const rows = takeRows(await this.query<Row>(`fetch ${ROWS_IN_A_PAGE} from pages`, []));
      if (rows.length === 0) break;
      yield rows;
    }
    await this.query('close pages', []);
  }

  async first<Row extends object>(sql: string, values: unknown[] = []): Promise<Row | undefined> {
    const [row] = await this.rows<Row>(sql, values);
    return row;
  }

  async one<Row extends object>(sql: string, values: unknown[] = []): Promise<Row> {
    return required(await this.first<Row>(sql, values));
  }

  /** The `id` of each row. */
  async ids(sql: string, values: unknown[] = []): Promise<string[]> {
    return (await this.rows<{ id: string }>(sql, values)).map((row) => row.id);
  }

  async exists(sql: string, values: unknown[]): Promise<boolean> {
    return (await this.first(sql, values)) !== undefined;
  }

  /** Returns how many rows the statement changed. */
  async run(sql: string, values: unknown[] = []): Promise<number> {
    const result = await this.query(sql, values, statementName(sql));
    return result.rowCount ?? 0;
  }

  private query<Row extends object>(
    text: string,
    values: unknown[],
    name?: string
  ): Promise<pg.QueryResult<Row>> {
    const statement = { name, text, values, query_timeout: this.answerMs };
    return this.connection.query<Row>(statement).catch(asDatabaseFailure);
  }
}

type Work<Result> = (tx: Queryable) => Promise<Result>;

export class Database extends Queryable {
  constructor(
    private readonly pool: pg.Pool,
    private readonly deadlines: Deadlines
  ) {
    super(pool);
  }

  static connect(databaseUrl: string, logger: Logger, deadlines = DEADLINES): Database {
    const pool = createPool({ ...timedConnection(databaseUrl, deadlines), types }, logger);
    return new Database(pool, deadlines);
  }

  /**
   * Work that is refused a `nowait` lock is rolled back and run again, until the deadline for locks.
   * It holds no connection in between, so however many are waiting, the pool stays free for others.
   */
  async transaction<Result>(work: Work<Result>): Promise<Result> {
    const giveUpAt = performance.now() + this.deadlines.lockMs;
    for (let failures = 0; ; failures += 1) {
      try {
        return await this.attempt(work);
      } catch (error) {
        if (!(error instanceof LockUnavailable) || performance.now() >= giveUpAt) throw error;
      }
      await setTimeout(Math.random() * Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS));
    }
  }

  /** Every statement of the work sees the database as it was when the first one ran. */
  snapshot<Result>(work: Work<Result>): Promise<Result> {
    return this.attempt(async (tx) => {
      await tx.run('set transaction isolation level repeatable read, read only');
      return work(tx);
    });
  }

  /** For a job whose statements may take minutes. */
  longTransaction<Result>(work: Work<Result>): Promise<Result> {
    const { longStatementMs, graceMs } = this.deadlines;
    return this.attempt(async (tx) => {
      await tx.run(`select set_config('statement_timeout', $1, true)`, [longStatementMs]);
      return work(tx);
    }, longStatementMs + graceMs);
  }

  async ping(): Promise<void> {
    await this.run('select 1');
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  private async attempt<Result>(work: Work<Result>, answerMs?: number): Promise<Result> {
    const client = await this.pool.connect().catch(asDatabaseFailure);
    const connection = new Queryable(client);
    let shouldDestroy = false;
    try {
      await connection.run('begin');
      const result = await work(new Queryable(client, answerMs));
      await connection.run('commit');
      return result;
    } catch (error) {
      // If the database is not answering, a rollback would hang too. Closing the connection rolls back.
      shouldDestroy = error instanceof DatabaseUnavailable || !(await tryRollback(connection));
      throw error;
    } finally {
      client.release(shouldDestroy);
    }
  }
}

function tryRollback(connection: Queryable): Promise<boolean> {
  return connection.run('rollback').then(
    () => true,
    () => false
  );
}
