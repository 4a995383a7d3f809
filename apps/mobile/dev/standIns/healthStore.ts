import {
  HEALTH_STORE_TYPES,
  type Availability,
  type HealthStore,
  type HealthStoreType,
  type Period,
  type Sample,
  type SampledType,
} from '../../src/services/healthStore/healthStore';

const PAGE_SIZE = 1000;

export class StandInHealthStore implements HealthStore {
  name: HealthStore['name'] = 'appleHealth';
  daysOfHistory: number | null = null;
  state: Availability = 'available';
  /** What the user allows, at the prompt or later in Settings. */
  allowed: HealthStoreType[] = [...HEALTH_STORE_TYPES];
  /** What an earlier release of the app did not ask for. */
  notYetAsked: HealthStoreType[] = [];
  hasOpenedSettings = false;
  private readonly walks: { time: number; steps: number }[] = [];
  private readonly sleeps: Period[] = [];
  private readonly samples: (Sample & { type: SampledType })[] = [];

  walk(time: number, steps: number): void {
    this.walks.push({ time, steps });
  }

  sleep(start: number, end: number): void {
    this.sleeps.push({ start, end });
  }

  measure(type: SampledType, time: number, value: number, value2: number | null = null): void {
    this.samples.push({ type, time, value, value2 });
  }

  availability(): Promise<Availability> {
    return Promise.resolve(this.state);
  }

  askAccess(): Promise<void> {
    this.notYetAsked = [];
    return Promise.resolve();
  }

  readableTypes(): Promise<HealthStoreType[]> {
    return Promise.resolve(this.allowed.filter((type) => !this.notYetAsked.includes(type)));
  }

  stepsDuring(period: Period): Promise<number> {
    const walks = this.walks.filter(({ time }) => isIn(period, time));
    return Promise.resolve(walks.reduce((total, { steps }) => total + steps, 0));
  }

  timesAsleep(period: Period): Promise<Period[]> {
    return Promise.resolve(this.sleeps.filter(({ start }) => isIn(period, start)));
  }

  readSamples(
    type: SampledType,
    period: Period,
    onPage: (samples: Sample[]) => void
  ): Promise<void> {
    const found = this.samples.filter(
      (sample) => sample.type === type && isIn(period, sample.time)
    );
    while (found.length > 0) onPage(found.splice(0, PAGE_SIZE));
    return Promise.resolve();
  }

  openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
    return Promise.resolve();
  }
}

function isIn({ start, end }: Period, time: number): boolean {
  return time >= start && time < end;
}
