import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';

/** Long enough for every worker to be busy with a slow job. */
const STALLED_AFTER_MS = 2 * MINUTE_MS;

/** One run of graphile-worker, from its start until it is stopped or gives up. */
export class Workers {
  /** The id that the queue records on each job that these workers lock. */
  poolId = '';
  hasStopped = false;
  private jobsUnderWay = 0;
  private canReadQueue = true;
  private hasReadQueue = false;
  private readQueueAt = performance.now();
  private runner?: Runner;

  static async start(options: RunnerOptions): Promise<Workers> {
    const workers = new Workers();
    workers.runner = await run({
      ...options,
      events: workers.watch(),
      noHandleSignals: true,
      // Unbatched, an outcome that cannot be saved is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    return workers;
  }

  get areWorking(): boolean {
    const hasStalled = performance.now() - this.readQueueAt > STALLED_AFTER_MS;
    return this.canReadQueue && !hasStalled && !this.hasStopped;
  }

  get areIdle(): boolean {
    return this.jobsUnderWay === 0;
  }

  /** Waits for the jobs that are under way. */
  async stop(): Promise<void> {
    if (!this.hasStopped) await this.runner?.stop();
  }

  /** If its very first query fails, graphile-worker keeps that failure and never asks again. */
  async stopIfQueueNeverRead(): Promise<void> {
    if (!this.hasReadQueue) await this.stop();
  }

  private watch(): WorkerEvents {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => (this.poolId = workerPool.id));
    events.on('job:start', () => (this.jobsUnderWay += 1));
    events.on('job:complete', () => (this.jobsUnderWay -= 1));
    events.on('job:start', () => this.noteQueueRead());
    events.on('worker:getJob:empty', () => this.noteQueueRead());
    events.on('worker:getJob:error', () => (this.canReadQueue = false));
    events.on('stop', () => (this.hasStopped = true));
    return events;
  }

  private noteQueueRead(): void {
    this.canReadQueue = true;
    this.hasReadQueue = true;
    this.readQueueAt = performance.now();
  }
}
