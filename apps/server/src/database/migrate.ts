import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { SetupProblem } from '#config/setupProblem';
import type { Logger } from '#services/logger';
import { createPool, untimedConnection } from './connections';
import { DEADLINES } from './deadlines';

export async function migrate(databaseUrl: string, dir: string, logger: Logger): Promise<void> {
  const pool = createPool(untimedConnection(databaseUrl, DEADLINES), logger);
  const dbClient = await pool.connect().catch((error: unknown) => {
    throw SetupProblem.causedBy(error, 'The database cannot be reached. Check DATABASE_URL.');
  });
  try {
    // Its workers would do this as they start, but on connections that have deadlines.
    await migrateJobQueue({ pgPool: pool });
    const applied = await runner({
      dbClient,
      dir,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Several processes may start at once.
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    for (const { name } of applied) logger.info('Migrated', { name });
  } catch (error) {
    throw SetupProblem.causedBy(error, 'The database could not be migrated, and is as it was.');
  } finally {
    dbClient.release();
    await pool.end();
  }
}
