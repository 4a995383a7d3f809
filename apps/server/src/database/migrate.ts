import { runner } from 'node-pg-migrate';
import type { Logger } from '../services/logger';

export async function migrate(databaseUrl: string, dir: string, logger: Logger): Promise<void> {
  const applied = await runner({
    databaseUrl,
    dir,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Several processes may start at once.
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
  for (const { name } of applied) logger.info('Migrated', { name });
}
