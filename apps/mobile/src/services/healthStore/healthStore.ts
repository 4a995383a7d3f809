/** What the app reads from a store. Each is named after the kind of reading that it gives. */
export const HEALTH_STORE_TYPES = [
  'steps',
  'sleep',
  'heart_rate',
  'blood_pressure',
  'weight',
  'glucose',
  'temperature',
  'oxygen',
] as const;
export type HealthStoreType = (typeof HEALTH_STORE_TYPES)[number];
export type SampledType = Exclude<HealthStoreType, 'steps' | 'sleep'>;

/** In milliseconds. */
export interface Period {
  start: number;
  end: number;
}

/** In the stored unit. */
export interface Sample {
  time: number;
  value: number;
  value2: number | null;
}

export type Availability = 'available' | 'needsUpdate' | 'unavailable';

/** Apple Health or Health Connect. The app only ever reads from it. */
export interface HealthStore {
  name: 'appleHealth' | 'healthConnect';
  /** How many days before today it lets an app read. Null where there is no limit. */
  daysOfHistory: number | null;
  /** Unless this gives `available`, `openSettings` is the only other method that may be called. */
  availability(): Promise<Availability>;
  /** Shows the phone's own prompt, if the phone is still willing to. */
  askAccess(): Promise<void>;
  /** iOS does not reveal a refusal: it lists the type here, and then returns no samples of it. */
  readableTypes(): Promise<HealthStoreType[]>;
  /** The store's own total, in which a walk that a phone and a watch both saw counts once. */
  stepsDuring(period: Period): Promise<number>;
  /** As each source recorded them, so they may overlap. Time awake in bed is left out. */
  timesAsleep(period: Period): Promise<Period[]>;
  /**
   * A page at a time, in no set order: a watch can leave more samples than memory holds. Oxygen is a
   * whole percentage. The temperature of the skin, which is degrees below the body's, is left out.
   */
  readSamples(
    type: SampledType,
    period: Period,
    onPage: (samples: Sample[]) => void
  ): Promise<void>;
  /** Opens the place where access is granted, or where the store is installed or updated. */
  openSettings(): Promise<void>;
}
