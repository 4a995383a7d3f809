import type { NewProvider } from '#features/people/providers/providers.repository';
import { finishDueWork, travelTo } from '../clock/travel';
import type { DevServer } from '../devServer';
import { addPathway, addProvider, type NewPathway, type NewStaffMember } from '../clinicShortcuts';
import type { Inbox } from '../inbox/inbox';
import type { OpenedClinic } from './clinic';
import { dropWaitingJobs, emptyDatabase } from './emptyDatabase';
import { joinCarer, joinPatient, joinStaff, type NewCarer, type NewPatient } from './joinedPeople';

interface NewClinic {
  provider: NewProvider;
  pathway: Omit<NewPathway, 'providerId'>;
  nurse: Omit<NewStaffMember, 'providerId'>;
}

/** Lets a test in another process, such as one that renders the app, arrange and inspect the server. */
export function addTestRoutes(server: DevServer): void {
  const { app, database, clock, inbox } = server;
  const fastify = app.getHttpAdapter().getInstance();

  fastify.post('/test/reset', () => reset(server));
  fastify.post<{ Body: NewClinic }>('/test/clinics', ({ body }) => addClinic(server, body));
  fastify.post<{ Body: NewStaffMember }>('/test/staff', ({ body }) => joinStaff(server, body));
  fastify.post<{ Body: NewPatient }>('/test/patients', ({ body }) => joinPatient(server, body));
  fastify.post<{ Body: NewCarer }>('/test/carers', ({ body }) => joinCarer(server, body));
  fastify.post<{ Body: NewPathway }>('/test/pathways', ({ body }) => addPathway(server, body));

  fastify.post<{ Body: { instant: string } }>('/test/clock', ({ body }) =>
    clock.set(new Date(body.instant))
  );
  fastify.post<{ Body: { instant: string } }>('/test/travel', ({ body }) =>
    travelTo(app, clock, new Date(body.instant))
  );

  fastify.get('/test/messages', async () => {
    await finishDueWork(app);
    return inbox.messages;
  });
  fastify.post<{ Body: Inbox['channelsDown'] }>('/test/channels-down', async ({ body }) => {
    await finishDueWork(app);
    inbox.channelsDown = body;
  });

  fastify.post<{ Body: { sql: string; values: unknown[] } }>('/test/sql', ({ body }) =>
    database.rows(body.sql, body.values)
  );
}

async function addClinic(server: DevServer, clinic: NewClinic): Promise<OpenedClinic> {
  const providerId = await addProvider(server, clinic.provider);
  const pathwayId = await addPathway(server, { ...clinic.pathway, providerId });
  return { providerId, pathwayId, nurse: await joinStaff(server, { ...clinic.nurse, providerId }) };
}

async function reset({ app, database, inbox }: DevServer): Promise<void> {
  // The last test may have left a job that no worker will ever take.
  await dropWaitingJobs(database);
  await finishDueWork(app);
  await emptyDatabase(database);
  inbox.messages = [];
  inbox.channelsDown = [];
}
