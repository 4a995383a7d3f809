/** The work must store nothing once `signal` is aborted. */
type FetchWork = (signal: AbortSignal) => Promise<void>;

interface Fetch {
  finished: Promise<void>;
  controller: AbortController;
  /** Something has changed since it began, which its reply may lack. */
  isStale: boolean;
}

/** The fetches that are under way, with one at a time under each name. */
export class SharedFetches {
  private readonly byName = new Map<string, Fetch>();

  /** Joins the fetch under way. If that one is stale, it waits for it to end and then joins a new one. */
  async join(name: string, work: FetchWork): Promise<void> {
    const earlier = this.byName.get(name);
    if (earlier?.isStale) {
      await earlier.finished;
      if (earlier.controller.signal.aborted) return;
    }
    await (this.byName.get(name) ?? this.start(name, work)).finished;
  }

  has(name: string): boolean {
    return this.byName.has(name);
  }

  markStale(matches: (name: string) => boolean): void {
    for (const [name, fetch] of this.byName) fetch.isStale ||= matches(name);
  }

  abort(matches: (name: string) => boolean): void {
    for (const [name, { controller }] of this.byName) {
      if (!matches(name)) continue;
      controller.abort();
      this.byName.delete(name);
    }
  }

  private start(name: string, work: FetchWork): Fetch {
    const controller = new AbortController();
    const finished = work(controller.signal).finally(() => {
      if (!controller.signal.aborted) this.byName.delete(name);
    });
    const fetch = { finished, controller, isStale: false };
    this.byName.set(name, fetch);
    return fetch;
  }
}
