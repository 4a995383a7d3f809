interface Pace {
  batchSize: number;
  pauseMs: number;
}

/** Acts on the first batch of keys at once, and on the rest a batch at a time. */
export class Trickle {
  private readonly waiting = new Set<string>();
  private isRunning = false;

  constructor(
    private readonly pace: Pace,
    private readonly act: (keys: string[]) => void
  ) {}

  add(keys: string[]): void {
    keys.forEach((key) => this.waiting.add(key));
    if (!this.isRunning) this.actOnNextBatch();
  }

  private actOnNextBatch(): void {
    const batch = [...this.waiting].slice(0, this.pace.batchSize);
    this.isRunning = batch.length > 0;
    if (!this.isRunning) return;

    batch.forEach((key) => this.waiting.delete(key));
    this.act(batch);
    setTimeout(() => this.actOnNextBatch(), this.pace.pauseMs).unref();
  }
}
