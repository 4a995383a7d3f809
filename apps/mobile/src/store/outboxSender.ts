import { SYNC_BATCH_SIZE } from '@mendalong/shared/contracts/sync';
import type { ApiClient } from '#services/api/client.ts';
import { retryWaitMs } from '#services/api/retryWait.ts';
import { sendRecords } from '#services/api/sync.ts';
import type { DeviceServices } from '#services/deviceServices.ts';
import type { ConnectionStore } from './connection';
import type { OutboxStore } from './outbox';
import { isWaiting, type OutboxEntry } from './outboxEntry';

const LONGEST_RETRY_MS = 120_000;
/** Each attempt after a failure carries half as much, which a weak signal may manage. */
const ATTEMPTS_WITHOUT_WAITING = 3;

/** Sends waiting entries, oldest first, one batch at a time. */
export class OutboxSender {
  private isStarted = false;
  /** By the phone's clock: until when it sends even though it has not been started. */
  private deadline = 0;
  private failuresInARow = 0;
  private batchSize = SYNC_BATCH_SIZE;
  /** The connection's `lastHeardAt` when a batch last failed, unless one has gone through since. */
  private heardByLastFailure?: number;
  /** By client id: how often an entry has failed alone while the server was within reach. */
  private readonly loneFailures = new Map<string, number>();
  private sending: Promise<void> | null = null;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly device: DeviceServices,
    private readonly api: ApiClient,
    private readonly connection: ConnectionStore,
    private readonly outbox: OutboxStore
  ) {}

  /** Sends whenever the outbox changes, until the returned function is called. */
  start(): () => void {
    this.isStarted = true;
    const unsubscribe = this.outbox.subscribe(() => void this.sendNow());
    return () => {
      this.isStarted = false;
      clearTimeout(this.retry);
      unsubscribe();
    };
  }

  /** Resolves when nothing is waiting, or a batch has failed and its retry is set. */
  sendNow(): Promise<void> {
    if (!this.sending && this.hasWork()) this.sending = this.sendAll();
    return this.sending ?? Promise.resolve();
  }

  /** For a background run, which cannot wait on a timer. It shares any sending that is under way. */
  async sendUntil(deadline: number): Promise<void> {
    this.deadline = deadline;
    for (let made = 0; made < ATTEMPTS_WITHOUT_WAITING; made += 1) await this.sendNow();
    this.deadline = 0;
  }

  private hasWork(): boolean {
    const maySend = this.isStarted || this.device.system.now() < this.deadline;
    return maySend && this.outbox.getState().entries.some(isWaiting);
  }

  private async sendAll(): Promise<void> {
    clearTimeout(this.retry);
    try {
      while (this.hasWork()) await this.send(this.nextBatch());
      this.batchSize = SYNC_BATCH_SIZE;
      this.outbox.setState({ isStalled: false });
    } catch {
      this.outbox.setState({ isStalled: true });
      if (this.isStarted) this.retryLater();
    } finally {
      this.sending = null;
    }
  }

  /** An entry that cannot get through goes to the back, so that it holds no other up. */
  private nextBatch(): OutboxEntry[] {
    const waiting = this.outbox.getState().entries.filter(isWaiting);
    const waitingIds = new Set(waiting.map(({ record }) => record.clientId));
    // A reply that overtook the message which begins its thread would be refused.
    return waiting
      .filter(({ record }) => record.kind !== 'reply' || !waitingIds.has(record.updateId))
      .sort(
        (first, second) =>
          this.failuresOf(first) - this.failuresOf(second) || first.sequence - second.sequence
      )
      .slice(0, this.batchSize);
  }

  private async send(batch: OutboxEntry[]): Promise<void> {
    try {
      const { results } = await sendRecords(this.api, {
        sentAt: new Date(this.device.system.now()).toISOString(),
        records: batch.map((entry) => entry.record),
      });
      this.outbox.getState().noteAnswers(results);
      this.failuresInARow = 0;
      this.heardByLastFailure = undefined;
      this.batchSize = Math.min(2 * this.batchSize, SYNC_BATCH_SIZE);
    } catch (error) {
      this.noteFailure(batch);
      throw error;
    }
  }

  private noteFailure(batch: OutboxEntry[]): void {
    // A weak signal may carry a small batch within the timeout, where a full one never arrives.
    this.batchSize = Math.ceil(batch.length / 2);

    // If the server replied to anything between two failures, the entry itself may be at fault.
    const { lastHeardAt } = this.connection.getState();
    const isWithinReach = lastHeardAt > (this.heardByLastFailure ?? lastHeardAt);
    this.heardByLastFailure = lastHeardAt;

    const loneEntry = batch.length === 1 && batch[0];
    if (loneEntry && isWithinReach) {
      this.loneFailures.set(loneEntry.record.clientId, this.failuresOf(loneEntry) + 1);
    }
  }

  private failuresOf({ record }: OutboxEntry): number {
    return this.loneFailures.get(record.clientId) ?? 0;
  }

  private retryLater(): void {
    const waitMs = retryWaitMs(this.failuresInARow, LONGEST_RETRY_MS);
    this.failuresInARow += 1;
    this.retry = setTimeout(() => void this.sendNow(), waitMs);
  }
}
