import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { SetupProblem } from '../config/setupProblem';
import type { Logger } from '../services/logger';

export async function migrate(databaseUrl: string, dir: string, logger: Logger): Promise<void> {
  const dbClient = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await dbClient.connect().catch((error: unknown) => {
    throw SetupProblem.causedBy(error, 'The database cannot be reached. Check DATABASE_URL.');
  });
  try {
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
    await dbClient.end();
  }
}
