import { copyFile, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { dropDatabase } from '../../dev/databases';
import { listTables } from '../../dev/testing/tables';
import { createTestDatabase } from '../../dev/testing/testSettings';
import { Logger } from '../services/logger';
import { Database } from './database';
import { migrate } from './migrate';

const MIGRATIONS = join(import.meta.dirname, '../../migrations');
const MIGRATIONS_IN_FIRST_RELEASE = 16;
const FIRST_RELEASE_ROWS = join(import.meta.dirname, '../../dev/testing/database-0.1.0.sql');
const logger = new Logger('silent');

async function firstReleaseMigrations() {
  const folder = await mkdtemp(join(tmpdir(), 'mendalong-migrations-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const files = (await readdir(MIGRATIONS)).sort().slice(0, MIGRATIONS_IN_FIRST_RELEASE);
  for (const file of files) await copyFile(join(MIGRATIONS, file), join(folder, file));
  return folder;
}

async function firstReleaseDatabase() {
  const databaseUrl = await createTestDatabase();
  const database = Database.connect(databaseUrl, logger);
  onTestFinished(async () => {
    await database.close();
    await dropDatabase(databaseUrl);
  });
  await migrate(databaseUrl, await firstReleaseMigrations(), logger);
  await database.run(await readFile(FIRST_RELEASE_ROWS, 'utf8'));
  return { databaseUrl, database };
}

function withoutMovedColumns({ name, columns }) {
  return { name, columns: name === 'task_instances' ? columns.replace('note, ', '') : columns };
}

async function rowsByTable(database, tables) {
  const rows = {};
  for (const { name, columns } of tables) {
    rows[name] = await database.rows(`select ${columns} from ${name} order by 1`);
  }
  return rows;
}

it('keeps every row of a database that the first release left', async () => {
  const { databaseUrl, database } = await firstReleaseDatabase();
  const tables = (await listTables(database)).map(withoutMovedColumns);
  const before = await rowsByTable(database, tables);

  await migrate(databaseUrl, MIGRATIONS, logger);

  expect(await rowsByTable(database, tables)).toEqual(before);
});

it('keeps the notes on tasks from before the upgrade, and has none of them wait for staff', async () => {
  const { databaseUrl, database } = await firstReleaseDatabase();

  await migrate(databaseUrl, MIGRATIONS, logger);

  expect(await database.rows('select state, words, needs_answer from task_notes')).toEqual([
    { state: 'skipped', words: 'Too sore', needs_answer: false },
  ]);
});
