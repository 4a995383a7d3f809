import { channelSchema, type Channel } from '@mendalong/shared/contracts/invites';
import { DAY_MS } from '@mendalong/shared/rules/calendar';
import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import {
  Logger as WorkerLogger,
  parseCronItems,
  type CronItem,
  type TaskList,
} from 'graphile-worker';
import { setTimeout } from 'node:timers/promises';
import type pg from 'pg';
import { Config } from '#config/config';
import { createJobQueuePool } from '#database/connections';
import { Database } from '#database/database';
import { Logger } from '#services/logger';
import { onChannel, type Job } from './job';
import { JobsRepository } from './jobs.repository';
import { oneAtATime } from './oneAtATime';
import { RunnersRepository } from './runners.repository';
import { Workers } from './workers';

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '0 * * * *';

/** Each channel has a pool of its own, so that a sender that hangs can hold up nothing else. */
const POOLS = ['general', ...channelSchema.options] as const;
type Pool = (typeof POOLS)[number];

const WORKERS_PER_POOL = 5;
// Each pool keeps one of these to listen on.
const QUEUE_CONNECTIONS = 6;
const HEARTBEAT_MS = 5000;
const DEAD_AFTER_MS = 30_000;
// Long enough for an operator to see what an outage left undone.
const KEEP_SPENT_JOBS_MS = 7 * DAY_MS;

/** Features hand their jobs in from `onModuleInit`. Each job runs in one server process. */
@Injectable()
export class JobRunner implements OnModuleInit, OnApplicationBootstrap, OnModuleDestroy {
  readonly recurring: CronItem[] = [];
  private readonly tasks: Record<Pool, TaskList> = { general: {}, email: {}, sms: {} };
  private readonly workers: Partial<Record<Pool, Workers>> = {};
  private readonly stopping = new AbortController();
  private tending?: Promise<void>;
  private readonly connections: pg.Pool;

  constructor(
    config: Config,
    private readonly logger: Logger,
    private readonly database: Database,
    private readonly jobs: JobsRepository,
    private readonly runners: RunnersRepository
  ) {
    this.connections = createJobQueuePool(config, QUEUE_CONNECTIONS, logger);
  }

  handle<Payload>(job: Job<Payload>, work: (payload: Payload) => Promise<void>): void {
    this.handleIn('general', job, work);
  }

  /**
   * For a job that sends an SMS, an e-mail or both. It is split into one job for each channel, which
   * is retried by itself. `send` does nothing on a channel that the message is not meant for.
   */
  handleOnEachChannel<Payload>(
    job: Job<Payload>,
    send: (payload: Payload, channel: Channel) => Promise<void>
  ): void {
    this.handle(job, (payload) =>
      this.database.transaction(async (tx) => {
        for (const channel of channelSchema.options) {
          await this.jobs.add(tx, onChannel(job, channel), payload);
        }
      })
    );
    for (const channel of channelSchema.options) {
      this.handleIn(channel, onChannel(job, channel), (payload) => send(payload, channel));
    }
  }

  /** The work must look for whatever is due by the clock, so that it catches up after an outage. */
  repeat(name: string, crontab: string, work: () => Promise<void>): void {
    // Otherwise a long run would take one more worker each time it came due, until none was free.
    const run = oneAtATime(work);
    this.tasks.general[name] = () => this.attempt(name, run);
    this.recurring.push({ task: name, match: crontab, options: { maxAttempts: 1, jobKey: name } });
  }

  get isWorking(): boolean {
    if (this.stopping.signal.aborted) return false;
    return POOLS.every((pool) => this.workers[pool]?.areWorking);
  }

  onModuleInit(): void {
    this.repeat('forget_spent_jobs', EVERY_HOUR, () =>
      this.jobs.removeSpent(this.database, KEEP_SPENT_JOBS_MS)
    );
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.tend();
    this.tending = this.keepTending();
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping.abort();
    await this.tending;
    await Promise.all(Object.values(this.workers).map((workers) => workers.stop()));
    await this.connections.end();
  }

  /** Restarts workers that stopped when the database went away, and unlocks abandoned jobs. */
  async tend(): Promise<void> {
    for (const pool of POOLS) await this.keepAlive(pool);
    await this.runners.freeJobsOfDeadRunners(this.database, DEAD_AFTER_MS);
    // The queue can only unlock all of a pool's jobs at once, so this waits until none is running.
    for (const { poolId, areIdle } of Object.values(this.workers)) {
      if (areIdle) await this.runners.freeLostJobs(this.database, poolId, DEAD_AFTER_MS);
    }
  }

  private handleIn<Payload>(
    pool: Pool,
    job: Job<Payload>,
    work: (payload: Payload) => Promise<void>
  ): void {
    this.tasks[pool][job.name] = (payload) =>
      this.attempt(job.name, () => work(job.payload.parse(payload)));
  }

  private async keepTending(): Promise<void> {
    const { signal } = this.stopping;
    while (await setTimeout(HEARTBEAT_MS, true, { signal }).catch(() => false)) {
      await this.tend().catch((error: unknown) => this.logger.error('Job runner fault', error));
    }
  }

  private async keepAlive(pool: Pool): Promise<void> {
    const current = this.workers[pool];
    await current?.stopIfQueueNeverRead();
    const workers = current && !current.hasStopped ? current : await this.start(pool);
    this.workers[pool] = workers;
    await this.runners.markAlive(this.database, workers.poolId);
  }

  private start(pool: Pool): Promise<Workers> {
    return Workers.start({
      taskList: this.tasks[pool],
      parsedCronItems: pool === 'general' ? parseCronItems(this.recurring) : [],
      concurrency: WORKERS_PER_POOL,
      pgPool: this.connections,
      logger: new WorkerLogger(() => (level: string, _message, meta) => {
        if (level === 'error' && !meta?.failure) this.logger.error('Job runner fault', meta?.error);
      }),
    });
  }

  private async attempt(name: string, work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      this.logger.error('Job failed', error, { job: name });
      // The runner stores this message, and the original may name a person.
      throw new Error('See the server log', { cause: error });
    }
  }
}
