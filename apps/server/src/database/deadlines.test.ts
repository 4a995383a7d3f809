import { describe, expect, it, onTestFinished } from 'vitest';
import { Config } from '#config/config';
import { Relay } from '#dev/testing/relay';
import { Roadblock } from '#dev/testing/roadblock';
import { serverForTests } from '#dev/testing/serverForTests';
import { Logger } from '#services/logger';
import { createJobQueuePool } from './connections';
import { Database } from './database';
import { DEADLINES } from './deadlines';
import { DatabaseUnavailable, LockUnavailable } from './failures';

const server = serverForTests();
const logger = new Logger('silent');

const SHORT_WAIT_FOR_ANSWERS = { statementMs: 400, graceMs: 100 };

async function connectWith(deadlines) {
  const relay = await Relay.start(server.running.databaseUrl);
  const database = Database.connect(relay.databaseUrl, logger, { ...DEADLINES, ...deadlines });
  onTestFinished(() => database.close());
  return { relay, database };
}

const backendOf = (db) => db.one('select pg_backend_pid() as pid');
const sleepFor = (seconds) => (tx) => tx.run('select pg_sleep($1)', [seconds]);
const failureOf = (work) => work.catch((error) => error);

describe('A statement', () => {
  it('gives up on a lock that another holds', async () => {
    const { database } = await connectWith({ lockMs: 50 });
    await Roadblock.raise(server.running.databaseUrl, 'lock consents');

    await expect(database.run('select from consents')).rejects.toThrow(LockUnavailable);
  });

  it('is stopped by PostgreSQL when it runs out of time', async () => {
    const { database } = await connectWith({ statementMs: 200, graceMs: 60_000 });

    await expect(database.transaction(sleepFor(30))).rejects.toThrow(DatabaseUnavailable);
  });

  it('may outlast the usual deadlines in a long transaction', async () => {
    const { database } = await connectWith(SHORT_WAIT_FOR_ANSWERS);

    await expect(database.longTransaction(sleepFor(0.6))).resolves.toBe(1);
  });

  it('has the usual deadline again after a long transaction', async () => {
    const { database } = await connectWith({});

    await database.longTransaction(backendOf);

    expect(await database.one('show statement_timeout')).toEqual({ statement_timeout: '10s' });
  });
});

describe('A connection', () => {
  it('is used again after its transaction has been rolled back', async () => {
    const { database } = await connectWith({});
    const backend = await backendOf(database);

    await failureOf(database.transaction((tx) => tx.run('select 1 / 0')));

    expect(await backendOf(database)).toEqual(backend);
  });

  it('is replaced after its statement ran out of time', async () => {
    const { database } = await connectWith({ statementMs: 400 });
    const backend = await backendOf(database);

    await failureOf(database.transaction(sleepFor(30)));

    expect(await backendOf(database)).not.toEqual(backend);
  });

  it('is replaced after its rollback went unanswered', async () => {
    const { relay, database } = await connectWith(SHORT_WAIT_FOR_ANSWERS);
    const backend = await backendOf(database);

    await failureOf(
      database.transaction(async () => {
        relay.fallSilent();
        throw new Error('The work failed');
      })
    );
    relay.carryNewConnections();

    expect(await backendOf(database)).not.toEqual(backend);
  });

  it('of the job queue is dropped when it is given back unanswered', async () => {
    const relay = await Relay.start(server.running.databaseUrl);
    const config = {
      ...server.running.app.get(Config),
      databaseUrl: relay.databaseUrl,
      databaseDeadlines: { ...DEADLINES, ...SHORT_WAIT_FOR_ANSWERS },
    };
    const pool = createJobQueuePool(config, 1, logger);
    const client = await pool.connect();
    relay.fallSilent();
    await failureOf(client.query('select 1'));

    client.release();

    expect(pool.totalCount).toBe(0);
  });
});
