import type { BackgroundRuns } from '../../src/services/backgroundRuns/backgroundRuns';

export class StandInBackgroundRuns implements BackgroundRuns {
  areWanted = false;
  private run?: () => Promise<void>;

  define(run: () => Promise<void>): void {
    this.run = run;
  }

  setWanted(areWanted: boolean): Promise<void> {
    this.areWanted = areWanted;
    return Promise.resolve();
  }

  /** Like a phone, it starts no run that was not asked for. */
  async start(): Promise<void> {
    if (this.areWanted) await this.run?.();
  }
}
