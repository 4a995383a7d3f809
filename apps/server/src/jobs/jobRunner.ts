import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import { Config } from '../config/config';
import { Logger } from '../services/logger';
import type { Job } from './job';

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '0 * * * *';

/** Features hand their jobs in from `onModuleInit`. Each job runs in one server process. */
@Injectable()
export class JobRunner implements OnApplicationBootstrap, OnModuleDestroy {
  readonly recurring: CronItem[] = [];
  private readonly tasks: TaskList = {};
  private runner?: Runner;

  constructor(
    private readonly config: Config,
    private readonly logger: Logger
  ) {}

  handle<Payload>(job: Job<Payload>, work: (payload: Payload) => Promise<void>): void {
    this.tasks[job.name] = (payload) => this.attempt(job.name, work(job.payload.parse(payload)));
  }

  /** The work must look for whatever is due by the clock, so that it catches up after an outage. */
  repeat(name: string, crontab: string, work: () => Promise<void>): void {
    this.tasks[name] = () => this.attempt(name, work());
    this.recurring.push({ task: name, match: crontab, options: { maxAttempts: 1, jobKey: name } });
  }

  async onApplicationBootstrap(): Promise<void> {
    this.runner = await run({
      connectionString: this.config.databaseUrl,
      taskList: this.tasks,
      parsedCronItems: parseCronItems(this.recurring),
      concurrency: 5,
      maxPoolSize: 3,
      noHandleSignals: true,
      logger: new WorkerLogger(() => (level: string, _message, meta) => {
        if (level === 'error' && !meta?.failure) this.logger.error('Job runner fault', meta?.error);
      }),
    });
  }

  async onModuleDestroy(): Promise<void> {
    await this.runner?.stop();
    this.runner = undefined;
  }

  private async attempt(name: string, work: Promise<void>): Promise<void> {
    try {
      await work;
    } catch (error) {
      this.logger.error('Job failed', error, { job: name });
      // The runner stores this message, and the original may name a person.
      throw new Error('See the server log', { cause: error });
    }
  }
}
