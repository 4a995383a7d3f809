import pg from 'pg';
import type { Database } from '../../src/database/database';

/** Deleting a test's few rows is many times quicker than truncating every table and index. */
export async function emptyDatabase(database: Database): Promise<void> {
  await database.run(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))'
  );

  const tables = await database.rows<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public' and tablename <> 'migrations'`
  );
  const names = tables.map(({ name }) => pg.escapeIdentifier(name));
  // In one statement, foreign keys are checked only when every table is empty.
  const deletions = names.map((name, position) => `emptied_${position} as (delete from ${name})`);

  // A recurring job may start at any moment. Waiting for its locks could deadlock, so try again.
  await database.run(
    `do $$ declare done boolean; begin loop
       begin
         lock table ${names.join(', ')} nowait;
         alter table audit_log disable trigger user;
         with ${deletions.join(', ')} select true into done;
         alter table audit_log enable trigger user;
         return;
       exception when lock_not_available then perform pg_sleep(0.01); end;
     end loop; end $$`
  );
}
