/**
 * Lets one modal onto the screen at a time. iOS refuses one that opens beside another, or as another
 * closes, and the app then takes no more touches. An unmounted modal never reports that it has
 * closed, so the next one waits for a fixed gap and not for an event.
 */
export class ModalQueue {
  private ids: string[] = [];
  private shownId: string | null = null;
  private isCoveredByPhone = false;
  /** Set during the gap after something has closed. */
  private gap: Promise<void> | null = null;
  private readonly listeners = new Set<() => void>();

  /** A gap of 0 is for a phone whose modals may overlap. */
  constructor(private readonly gapMs: number) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  hasTurn(id: string): boolean {
    return this.shownId === id;
  }

  isEmpty(): boolean {
    return this.ids.length === 0;
  }

  /** Returns a function that leaves the queue. */
  join(id: string): () => void {
    this.ids.push(id);
    this.advance();
    return () => {
      this.ids = this.ids.filter((other) => other !== id);
      if (this.shownId === id) {
        this.shownId = null;
        this.startGap();
      }
      this.advance();
    };
  }

  /** For the phone's own modals, such as the camera. They open over a sheet that stays open. */
  async present<Result>(open: () => Promise<Result>): Promise<Result> {
    if (this.gapMs === 0) return open();
    this.isCoveredByPhone = true;
    // The press that asked for this may also have closed a sheet, which React has yet to remove.
    if (this.shownId !== null) this.startGap();
    if (this.gap) await this.untilGapEnds();
    // A touch during the wait will have cleared it.
    this.isCoveredByPhone = true;
    try {
      return await open();
    } finally {
      this.noteUncovered();
      // The caller may go on to close the sheet underneath, which iOS cannot do until this has gone.
      await this.untilGapEnds();
    }
  }

  /** Also for a touch on the app's own screen, so that a picker which never answers blocks nothing. */
  noteUncovered(): void {
    if (!this.isCoveredByPhone) return;
    this.isCoveredByPhone = false;
    // A picker answers before it slides away, which takes longer than a sheet does.
    this.startGap(2 * this.gapMs);
  }

  private startGap(durationMs = this.gapMs): void {
    if (durationMs === 0) return;
    const elapsed = new Promise<void>((resolve) => setTimeout(resolve, durationMs));
    const gap = Promise.all([this.gap, elapsed]).then(() => {
      if (this.gap === gap) this.gap = null;
      this.advance();
    });
    this.gap = gap;
  }

  private async untilGapEnds(): Promise<void> {
    while (this.gap) await this.gap;
  }

  private advance(): void {
    if (!this.gap && !this.isCoveredByPhone) this.shownId ??= this.ids[0] ?? null;
    this.listeners.forEach((listener) => listener());
  }
}
