import { HOUR_MS } from '@mendalong/shared/rules/calendar';
import type { INestApplication } from '@nestjs/common';
import { setTimeout } from 'node:timers/promises';
import { Database } from '#database/database';
import { DeliveryRounds } from '#features/monitoring/delivery/deliveryRounds';
import { EVERY_HOUR, JobRunner } from '#jobs/jobRunner';
import type { MovableClock } from './movableClock';

/** Moves the clock, and does the work that would have come due on the way. */
export async function travelTo(
  app: INestApplication,
  clock: MovableClock,
  instant: Date
): Promise<void> {
  const database = app.get(Database);
  await finishDueWork(app);

  const departure = clock.now();
  const skippedMs = Math.max(0, instant.getTime() - departure.getTime());
  await clock.set(instant);
  // The job queue goes by PostgreSQL's own clock, so waiting jobs are brought forward instead.
  await database.run(
    `select graphile_worker.reschedule_jobs(array[id], run_at => run_at - $1::bigint * interval '1 ms')
     from graphile_worker.jobs`,
    [skippedMs]
  );
  const isNewHour = hourOf(instant) !== hourOf(departure);
  const due = app.get(JobRunner).recurring.filter((job) => isNewHour || job.match !== EVERY_HOUR);
  const names = due.map((job) => job.task);
  await runJobs(database, names);
  await app.get(DeliveryRounds).deliverAllDue();
}

function hourOf(instant: Date): number {
  return Math.floor(instant.getTime() / HOUR_MS);
}

/** Starts recurring jobs ahead of their time, and waits for them. */
export async function runJobs(database: Database, names: string[]): Promise<void> {
  await database.run(
    'select graphile_worker.add_job(name, max_attempts => 1, job_key => name) from unnest($1::text[]) as name',
    [names]
  );
  await finishDueJobs(database);
}

/** Waits for the jobs that are due, and for the alerts that are due to be sent. */
export async function finishDueWork(app: INestApplication): Promise<void> {
  await finishDueJobs(app.get(Database));
  await app.get(DeliveryRounds).deliverAllDue();
}

export async function finishDueJobs(database: Database): Promise<void> {
  const dueJob = `select id from graphile_worker.jobs
                  where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1`;
  while (await database.first(dueJob)) await setTimeout(10);
}
