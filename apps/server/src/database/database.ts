import pg from 'pg';
import type { Logger } from '../services/logger';
import { asDatabaseFailure } from './failures';

const { builtins } = pg.types;

/** Rows come back as the contracts have them: numbers, `2027-01-31`, and ISO instants. */
const types = new pg.TypeOverrides();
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
 * Empties pg's own array. V8 soon takes that array to be long-lived, and rows left in it would wait
 * for a full collection, which under load costs over 100 MB.
 */
function takeRows<Row extends object>(result: pg.QueryResult<Row>): Row[] {
  return result.rows.splice(0);
}

/** The pool, or one transaction. SQL is constant text: every value goes in as a parameter. */
export class Queryable {
  constructor(private readonly connection: pg.Pool | pg.PoolClient) {}

  async rows<Row extends object>(sql: string, values: unknown[] = []): Promise<Row[]> {
    return takeRows(await this.query<Row>(sql, values));
  }

  /** For a statement with optional filters, whose best plan depends on which of them are set. */
  async rowsPlannedAfresh<Row extends object>(sql: string, values: unknown[]): Promise<Row[]> {
    return takeRows(await this.connection.query<Row>(sql, values).catch(asDatabaseFailure));
  }

  async first<Row extends object>(sql: string, values: unknown[] = []): Promise<Row | undefined> {
    const [row] = await this.rows<Row>(sql, values);
    return row;
  }

  async one<Row extends object>(sql: string, values: unknown[] = []): Promise<Row> {
    const row = await this.first<Row>(sql, values);
    if (!row) throw new Error('The statement returned no row');
    return row;
  }

  /** Returns how many rows the statement changed. */
  async run(sql: string, values: unknown[] = []): Promise<number> {
    const result = await this.query(sql, values);
    return result.rowCount ?? 0;
  }

  private query<Row extends object>(text: string, values: unknown[]): Promise<pg.QueryResult<Row>> {
    return this.connection
      .query<Row>({ name: statementName(text), text, values })
      .catch(asDatabaseFailure);
  }
}

export class Database extends Queryable {
  constructor(private readonly pool: pg.Pool) {
    super(pool);
  }

  static connect(connectionString: string, logger: Logger): Database {
    const pool = new pg.Pool({
      connectionString,
      types,
      connectionTimeoutMillis: 10_000,
      options: '-c TimeZone=UTC -c jit=off',
    });
    // With no listener, a connection that drops between statements would end the process.
    const logDrop = (error: Error): void => logger.error('Database connection lost', error);
    pool.on('error', logDrop);
    pool.on('connect', (client) => client.on('error', logDrop));
    return new Database(pool);
  }

  async transaction<Result>(work: (tx: Queryable) => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect().catch(asDatabaseFailure);
    const tx = new Queryable(client);
    try {
      await tx.run('begin');
      const result = await work(tx);
      await tx.run('commit');
      return result;
    } catch (error) {
      await tx.run('rollback');
      throw error;
    } finally {
      client.release();
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
