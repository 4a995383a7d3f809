import { userInfo } from 'node:os';
import pg from 'pg';

export function devDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost/mendalong_dev');
  // Left to itself, pg reads $USER, which containers leave unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

/** Another database on the same server. */
export function siblingDatabaseUrl(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = databaseName(databaseUrl);
  const found = await administer(databaseUrl, 'select from pg_database where datname = $1', [name]);
  if (found.rowCount === 0) {
    await administer(databaseUrl, `create database ${pg.escapeIdentifier(name)}`);
  }
}

/** Nothing may be connected to the original. */
export async function copyDatabase(originalUrl: string, copyUrl: string): Promise<void> {
  const original = pg.escapeIdentifier(databaseName(originalUrl));
  const copy = pg.escapeIdentifier(databaseName(copyUrl));
  await administer(copyUrl, `create database ${copy} template ${original}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(databaseName(databaseUrl));
  await administer(databaseUrl, `drop database if exists ${name} with (force)`);
}

/** Drops every connection and refuses new ones, until the returned function is called. */
export async function takeDatabaseDown(databaseUrl: string): Promise<() => Promise<void>> {
  const name = databaseName(databaseUrl);
  const alter = `alter database ${pg.escapeIdentifier(name)} allow_connections`;
  await administer(databaseUrl, `${alter} false`);
  await administer(
    databaseUrl,
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
    [name]
  );
  return async () => {
    await administer(databaseUrl, `${alter} true`);
  };
}

function databaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function administer(
  databaseUrl: string,
  sql: string,
  values: unknown[] = []
): Promise<pg.QueryResult> {
  const client = new pg.Client(siblingDatabaseUrl(databaseUrl, 'postgres'));
  await client.connect().catch((cause: unknown) => {
    throw new Error('PostgreSQL cannot be reached. Start it, or set DATABASE_URL.', { cause });
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}
