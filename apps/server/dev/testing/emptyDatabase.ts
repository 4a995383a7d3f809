import type { Database } from '#database/database';
import { asOneStatement, listTables } from './tables';

/**
 * Deleting a test's few rows is many times quicker than truncating every table and index.
 * `refill` is SQL that runs before anything else can see the empty tables.
 */
export async function emptyDatabase(database: Database, refill = ''): Promise<void> {
  await dropWaitingJobs(database);
  const names = (await listTables(database)).map(({ name }) => name);

  // A recurring job may start at any moment. Waiting for its locks could deadlock, so try again.
  await database.run(
    `do $$ begin loop
       begin
         lock table ${names.join(', ')} nowait;
         alter table audit_log disable trigger user;
         ${asOneStatement(names.map((name) => `delete from ${name}`))}
         alter table audit_log enable trigger user;
         ${refill}
         return;
       exception when lock_not_available then perform pg_sleep(0.01); end;
     end loop; end $$`
  );
}

export async function dropWaitingJobs(database: Database): Promise<void> {
  await database.run(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))'
  );
}
