import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { Database } from '#database/database';
import { migrate } from '#database/migrate';
import { Logger } from '#services/logger';
import { copyDatabase, dropDatabase } from '../databases';
import { MIGRATIONS, restoreRelease } from './releasedDatabase';
import { createTestDatabase, newTestDatabaseUrl } from './testSettings';

const MIGRATIONS_IN_FIRST_RELEASE = 16;
const logger = new Logger('silent');

class FirstRelease {
  originalUrl = '';

  /** A database as the first release left it, until the test ends. */
  async open(): Promise<{ database: Database; upgrade: () => Promise<void> }> {
    const databaseUrl = newTestDatabaseUrl();
    await copyDatabase(this.originalUrl, databaseUrl);
    const database = Database.connect(databaseUrl, logger);
    onTestFinished(async () => {
      await database.close();
      await dropDatabase(databaseUrl);
    });
    return { database, upgrade: () => migrate(databaseUrl, MIGRATIONS, logger) };
  }

  async upgradeAfter(sql: string, values?: unknown[]): Promise<Database> {
    const { database, upgrade } = await this.open();
    await database.run(sql, values);
    await upgrade();
    return database;
  }
}

/** Restores the first release's database once for a Vitest file. Each test gets a copy. */
export function firstReleaseForTests(): FirstRelease {
  const firstRelease = new FirstRelease();
  beforeAll(async () => {
    firstRelease.originalUrl = await createTestDatabase();
    await restoreRelease(
      firstRelease.originalUrl,
      MIGRATIONS_IN_FIRST_RELEASE,
      'database-0.1.0.sql'
    );
  });
  afterAll(() => dropDatabase(firstRelease.originalUrl));
  return firstRelease;
}
