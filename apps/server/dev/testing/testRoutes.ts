import pg from 'pg';
import type { NewProvider } from '../../src/features/providers/providers.repository';
import { finishDueJobs, travelTo } from '../clock/travel';
import type { DevServer } from '../devServer';
import {
  addPathway,
  addProvider,
  addStaffMember,
  type NewPathway,
  type NewStaffMember,
} from '../founding';
import type { Inbox } from '../inbox/inbox';

/** Lets a test in another process, such as one that renders the app, arrange and inspect the server. */
export function addTestRoutes(server: DevServer): void {
  const { app, database, clock, inbox } = server;
  const fastify = app.getHttpAdapter().getInstance();

  fastify.post('/test/reset', () => reset(server));
  fastify.post<{ Body: NewProvider }>('/test/providers', ({ body }) => addProvider(server, body));
  fastify.post<{ Body: NewStaffMember }>('/test/staff', ({ body }) => addStaffMember(server, body));
  fastify.post<{ Body: NewPathway }>('/test/pathways', ({ body }) => addPathway(server, body));

  fastify.post<{ Body: { instant: string } }>('/test/clock', ({ body }) =>
    clock.set(new Date(body.instant))
  );
  fastify.post<{ Body: { instant: string } }>('/test/travel', ({ body }) =>
    travelTo(app, clock, new Date(body.instant))
  );

  fastify.get('/test/messages', async () => {
    await finishDueJobs(database);
    return inbox.messages;
  });
  fastify.post<{ Body: Inbox['channelsDown'] }>('/test/channels-down', async ({ body }) => {
    await finishDueJobs(database);
    inbox.channelsDown = body;
  });

  fastify.post<{ Body: { sql: string; values: unknown[] } }>('/test/sql', ({ body }) =>
    database.rows(body.sql, body.values)
  );
}

async function reset({ database, inbox }: DevServer): Promise<void> {
  await finishDueJobs(database);
  await database.run(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))'
  );
  const tables = await database.rows<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public' and tablename <> 'migrations'`
  );
  const names = tables.map(({ name }) => pg.escapeIdentifier(name)).join(', ');
  // A recurring job may start at any moment. Waiting for its locks could deadlock, so try again.
  await database.run(
    `do $$ begin loop
       begin
         lock table ${names} nowait;
         alter table audit_log disable trigger audit_log_kept;
         truncate ${names};
         alter table audit_log enable trigger audit_log_kept;
         return;
       exception when lock_not_available then perform pg_sleep(0.01); end;
     end loop; end $$`
  );
  inbox.messages = [];
  inbox.channelsDown = [];
}
