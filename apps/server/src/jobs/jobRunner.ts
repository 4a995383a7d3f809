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
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import { setTimeout } from 'node:timers/promises';
import type pg from 'pg';
import { Config } from '../config/config';
import { createJobQueuePool } from '../database/connections';
import { Database } from '../database/database';
import { Logger } from '../services/logger';
import { SENDING_WORKERS, type Job } from './job';
import { JobsRepository } from './jobs.repository';
import { oneAtATime } from './oneAtATime';
import { RunnersRepository } from './runners.repository';
import { Workers } from './workers';

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '0 * * * *';

// Each of the two kinds of workers keeps one of these to listen on.
const QUEUE_CONNECTIONS = 5;
const HEARTBEAT_MS = 5000;
const DEAD_AFTER_MS = 30_000;
// Long enough for an operator to see what an outage left undone.
const KEEP_SPENT_JOBS_MS = 7 * DAY_MS;

/** Features hand their jobs in from `onModuleInit`. Each job runs in one server process. */
@Injectable()
export class JobRunner implements OnModuleInit, OnApplicationBootstrap, OnModuleDestroy {
  readonly recurring: CronItem[] = [];
  private readonly tasks: TaskList = {};
  private readonly sendingTasks: TaskList = {};
  private readonly stopping = new AbortController();
  private workers?: Workers;
  private sendingWorkers?: Workers;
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
    const tasks = job.waitsForSender ? this.sendingTasks : this.tasks;
    tasks[job.name] = (payload) => this.attempt(job.name, () => work(job.payload.parse(payload)));
  }

  /** The work must look for whatever is due by the clock, so that it catches up after an outage. */
  repeat(name: string, crontab: string, work: () => Promise<void>): void {
    // A long run would otherwise take one more worker at each turn, until sign-in codes had none.
    const run = oneAtATime(work);
    this.tasks[name] = () => this.attempt(name, run);
    this.recurring.push({ task: name, match: crontab, options: { maxAttempts: 1, jobKey: name } });
  }

  get isWorking(): boolean {
    if (this.stopping.signal.aborted) return false;
    return this.workers?.areWorking === true && this.sendingWorkers?.areWorking === true;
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
    await Promise.all([this.workers?.stop(), this.sendingWorkers?.stop()]);
    await this.connections.end();
  }

  /** Workers give up if the database goes away in mid-job. Their jobs are freed like a dead process's. */
  async tend(): Promise<void> {
    await this.workers?.stopIfQueueNeverRead();
    await this.sendingWorkers?.stopIfQueueNeverRead();
    if (!this.workers || this.workers.hasStopped) this.workers = await this.startWorkers();
    if (!this.sendingWorkers || this.sendingWorkers.hasStopped) {
      this.sendingWorkers = await this.startSendingWorkers();
    }
    const pools = [this.workers, this.sendingWorkers];
    for (const { poolId } of pools) await this.runners.markAlive(this.database, poolId);
    await this.runners.freeJobsOfSilent(this.database, DEAD_AFTER_MS);
    // The queue can only unlock all of a pool's jobs at once, so this waits until none is running.
    for (const { poolId, areIdle } of pools) {
      if (areIdle) await this.runners.freeLostJobs(this.database, poolId, DEAD_AFTER_MS);
    }
  }

  private async keepTending(): Promise<void> {
    const { signal } = this.stopping;
    while (await setTimeout(HEARTBEAT_MS, true, { signal }).catch(() => false)) {
      await this.tend().catch((error: unknown) => this.logger.error('Job runner fault', error));
    }
  }

  private startWorkers(): Promise<Workers> {
    return this.start({
      taskList: this.tasks,
      parsedCronItems: parseCronItems(this.recurring),
      concurrency: 5,
    });
  }

  private startSendingWorkers(): Promise<Workers> {
    return this.start({
      taskList: this.sendingTasks,
      parsedCronItems: [],
      concurrency: SENDING_WORKERS,
      // One query fetches jobs for all of them. Otherwise each would poll the database by itself.
      preset: { worker: { localQueue: { size: 10 } } },
    });
  }

  private start(options: RunnerOptions): Promise<Workers> {
    return Workers.start({
      ...options,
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
