import { SYNC_BATCH_SIZE } from '@mendalong/shared/contracts/sync';
import type { ApiClient } from '../services/api/client';
import { retryWaitMs } from '../services/api/retryWait';
import { sendRecords } from '../services/api/sync';
import type { DeviceServices } from '../services/deviceServices';
import type { OutboxStore } from './outbox';
import { isWaiting } from './outboxEntry';

const LONGEST_RETRY_MS = 120_000;

/** Sends waiting entries, oldest first, one batch at a time. */
export class OutboxSender {
  private isStarted = false;
  private failuresInARow = 0;
  private sending: Promise<void> | null = null;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly device: DeviceServices,
    private readonly api: ApiClient,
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

  private hasWork(): boolean {
    return this.isStarted && this.outbox.getState().entries.some(isWaiting);
  }

  private async sendAll(): Promise<void> {
    clearTimeout(this.retry);
    try {
      while (this.hasWork()) await this.sendBatch();
      this.failuresInARow = 0;
      this.outbox.setState({ isStalled: false });
    } catch {
      this.outbox.setState({ isStalled: true });
      if (this.isStarted) this.retryLater();
    } finally {
      this.sending = null;
    }
  }

  private async sendBatch(): Promise<void> {
    // A weak signal may carry a small batch within the timeout, where a full one never arrives.
    const size = Math.max(1, Math.floor(SYNC_BATCH_SIZE / 2 ** this.failuresInARow));
    const batch = this.outbox.getState().entries.filter(isWaiting).slice(0, size);
    const { results } = await sendRecords(this.api, {
      sentAt: new Date(this.device.system.now()).toISOString(),
      records: batch.map((entry) => entry.record),
    });
    await this.outbox.getState().noteAnswers(results);
    this.failuresInARow = Math.floor(this.failuresInARow / 2);
  }

  private retryLater(): void {
    const waitMs = retryWaitMs(this.failuresInARow, LONGEST_RETRY_MS);
    this.failuresInARow += 1;
    this.retry = setTimeout(() => void this.sendNow(), waitMs);
  }
}
