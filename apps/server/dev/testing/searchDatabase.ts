import pg from 'pg';
import type { TestServer } from './testServer';

/**
 * The tables in which any row holds any of the texts. They come from the catalogue, the job queue's
 * too, so a table that is added later is searched without anyone remembering to list it.
 */
export async function tablesHolding(server: TestServer, texts: string[]): Promise<string[]> {
  const tables = await server.sql<{ schema: string; name: string }>(
    `select schemaname as schema, tablename as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by name`
  );
  const holding: string[] = [];
  for (const { schema, name } of tables) {
    const rows = await server.sql(
      `select from ${pg.escapeIdentifier(schema)}.${pg.escapeIdentifier(name)} as whole_row
       where whole_row::text ilike any($1) limit 1`,
      [texts.map((text) => `%${text}%`)]
    );
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}
