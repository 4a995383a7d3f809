import { copyFile, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { migrate } from '#database/migrate';
import { Logger } from '#services/logger';
import { startServerWith, type RunningServer } from './startTestServer';
import { createTestSettings } from './testSettings';

export const MIGRATIONS = join(import.meta.dirname, '../../migrations');

/** Takes an empty database as far as `lastMigration`, and fills it from a file in this folder. */
export async function restoreRelease(
  databaseUrl: string,
  lastMigration: number,
  rowsFile: string
): Promise<void> {
  const logger = new Logger('silent');
  const folder = await mkdtemp(join(tmpdir(), 'mendalong-migrations-'));
  const files = (await readdir(MIGRATIONS)).sort().slice(0, lastMigration);
  for (const file of files) await copyFile(join(MIGRATIONS, file), join(folder, file));
  await migrate(databaseUrl, folder, logger).finally(() => rm(folder, { recursive: true }));

  const rows = await readFile(join(import.meta.dirname, rowsFile), 'utf8');
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(rows).finally(() => client.end());
}

/** Today's server, started on a database that release 0.1.0 left with rows in every table. */
export async function startUpgradedServer(): Promise<RunningServer> {
  const settings = await createTestSettings();
  await restoreRelease(settings.databaseUrl, 22, 'database-022.sql');
  return startServerWith(settings);
}
