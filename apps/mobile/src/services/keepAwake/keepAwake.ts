export interface KeepAwake {
  /** Stops the screen from locking by itself, until every hold has been released. */
  hold(name: string): void;
  release(name: string): void;
}
