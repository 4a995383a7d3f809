import { ApiError } from '#services/api/apiError.ts';
import type { ApiClient } from '#services/api/client.ts';
import { uploadPhoto } from '#services/api/photos.ts';
import { retryWaitMs } from '#services/api/retryWait.ts';
import type { DeviceServices } from '#services/deviceServices.ts';
import type { Vault } from '#services/storage/vault.ts';
import type { ConnectionStore } from './connection';
import type { OutboxStore } from './outbox';
import { isWaiting, PHOTO_LOST, waitingPhotosOf, type OutboxEntry } from './outboxEntry';
import { urgentAndUnsent } from './urgentEntries';

const LONGEST_RETRY_MS = 120_000;

/** Trying again would get the same answer. Any other failure may pass. */
const FINAL_REFUSALS = [
  'file_too_large',
  'too_many_photos',
  'too_many_pixels',
  'not_a_picture',
  'damaged_picture',
  'not_found',
  'not_allowed',
  'episode_ended',
];

interface Upload {
  enrolmentId: string;
  photoId: string;
}

/** Uploads the photos of saved entries one at a time, beside the outbox's batches, so that it delays none. */
export class PhotoSender {
  private isStarted = false;
  /** By the phone's clock: until when it begins uploads even though it has not been started. */
  private deadline = 0;
  private failuresInARow = 0;
  private readonly failuresById = new Map<string, number>();
  private sending: Promise<void> | null = null;
  private current?: { photoId: string; cancellation: AbortController };
  private retry?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly device: DeviceServices,
    private readonly api: ApiClient,
    private readonly connection: ConnectionStore,
    private readonly outbox: OutboxStore,
    private readonly vault: Vault
  ) {}

  /** Sends whenever the outbox changes, until the returned function is called. */
  start(): () => void {
    this.isStarted = true;
    const unsubscribe = this.outbox.subscribe(({ entries }, before) => {
      if (entries === before.entries) return;
      this.cancelIfUnwanted();
      void this.sendNow();
    });
    void this.sendNow();
    return () => {
      this.isStarted = false;
      clearTimeout(this.retry);
      this.cancelIfUnwanted();
      unsubscribe();
    };
  }

  /** Resolves when no photo can be sent, or one has failed and its retry is set. */
  sendNow(): Promise<void> {
    if (!this.sending && this.queue().length > 0) this.sending = this.sendAll();
    return this.sending ?? Promise.resolve();
  }

  /** For a background run, which cannot wait on a timer. It shares any upload that is under way. */
  async sendUntil(deadline: number): Promise<void> {
    this.deadline = deadline;
    await this.sendNow();
    this.deadline = 0;
  }

  /** The server takes a photo only after its words. One that has failed goes behind the others. */
  private queue(): Upload[] {
    if (!this.isStarted && this.device.system.now() >= this.deadline) return [];
    const { entries } = this.outbox.getState();
    // An upload can fill a weak signal for minutes.
    if (urgentAndUnsent(entries).some(isWaiting)) return [];
    return entries
      .filter(({ answer }) => answer?.status === 'saved')
      .flatMap((entry) =>
        waitingPhotosOf(entry).map(({ id }) => ({
          enrolmentId: entry.record.enrolmentId,
          photoId: id,
        }))
      )
      .sort((first, second) => this.failuresOf(first) - this.failuresOf(second));
  }

  private async sendAll(): Promise<void> {
    clearTimeout(this.retry);
    try {
      for (let [upload] = this.queue(); upload; [upload] = this.queue()) await this.send(upload);
    } catch {
      if (this.isStarted) this.retryLater();
    } finally {
      this.sending = null;
    }
  }

  private async send(upload: Upload): Promise<void> {
    const { photoId } = upload;
    this.current = { photoId, cancellation: new AbortController() };
    try {
      const answer = await this.answerFor(upload, this.current.cancellation.signal);
      this.failuresInARow = 0;
      this.outbox.getState().notePhotoAnswer(photoId, answer);
    } catch (error) {
      this.failuresById.set(photoId, this.failuresOf(upload) + 1);
      throw error;
    }
  }

  private async answerFor(
    { enrolmentId, photoId }: Upload,
    signal: AbortSignal
  ): Promise<OutboxEntry['answer']> {
    const jpeg = await this.vault.readFile(photoId).catch(() => null);
    if (!jpeg) return { status: 'refused', code: PHOTO_LOST, reason: '' };
    try {
      await uploadPhoto(this.api, enrolmentId, photoId, jpeg, signal);
      return { status: 'saved', at: this.connection.getState().lastHeardAt };
    } catch (error) {
      const reply = error instanceof ApiError ? error.reply : null;
      if (!reply || !FINAL_REFUSALS.includes(reply.code)) throw error;
      return { status: 'refused', code: reply.code, reason: reply.reason };
    }
  }

  /** An upload stops when its photo is discarded, its sender signs out, or an urgent entry waits. */
  private cancelIfUnwanted(): void {
    const isWanted = this.queue().some(({ photoId }) => photoId === this.current?.photoId);
    if (!isWanted) this.current?.cancellation.abort();
  }

  private failuresOf({ photoId }: Upload): number {
    return this.failuresById.get(photoId) ?? 0;
  }

  private retryLater(): void {
    const waitMs = retryWaitMs(this.failuresInARow, LONGEST_RETRY_MS);
    this.failuresInARow += 1;
    this.retry = setTimeout(() => void this.sendNow(), waitMs);
  }
}
