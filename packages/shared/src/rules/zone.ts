/** The provider's time zone. It is handed in, because named zones are unreliable on Hermes. */
export interface Zone {
  /** In milliseconds. A time that the clocks skip is an hour later, and one that they repeat is the first. */
  instantAt: (date: string, time: string) => number;
  dateAt: (instantMs: number) => string;
}
