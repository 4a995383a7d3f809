import type { Database } from '#database/database';

interface Table {
  name: string;
  /** Those that can be written, as a list in SQL. */
  columns: string;
}

export function listTables(database: Database): Promise<Table[]> {
  return database.rows(
    `select quote_ident(tablename) as name, string_agg(quote_ident(attname), ', ') as columns
     from pg_tables join pg_attribute on attrelid = to_regclass(quote_ident(tablename))
     where schemaname = 'public' and tablename <> 'migrations'
       and attnum > 0 and not attisdropped and attgenerated = ''
     group by tablename`
  );
}

/** Foreign keys are checked at the end of a statement, so the order of its steps does not matter. */
export function asOneStatement([main, ...others]: string[]): string {
  return `with ${others.map((step, index) => `step_${index} as (${step})`).join(', ')} ${main};`;
}
