/** Time that the phone gives the app while it is off the screen. The phone decides when, and whether. */
export interface BackgroundRuns {
  /** Call it as the bundle loads, because the phone may have started the app only for a run. */
  define(run: () => Promise<void>): void;
  /** The phone remembers this after the app has closed, and after a restart. */
  setWanted(areWanted: boolean): Promise<void>;
}
