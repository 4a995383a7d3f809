import type { Sample } from './healthStore';

const HOURS_IN_A_QUARTER = 6;
/** More than this in a quarter of a day come from a sensor, not from someone measuring. */
const MOST_TAKEN_BY_HAND = 6;

interface Quarter {
  count: number;
  kept: Sample[];
}

/** Keeps every reading that a person took, and of a sensor's only each quarter day's extremes. */
export class SampleSieve {
  private readonly quarters = new Map<number, Quarter>();

  add(sample: Sample): void {
    const key = startOfQuarter(sample.time);
    const before = this.quarters.get(key) ?? { count: 0, kept: [] };
    const count = before.count + 1;
    const all = [...before.kept, sample];
    this.quarters.set(key, { count, kept: count > MOST_TAKEN_BY_HAND ? extremesOf(all) : all });
  }

  /** Oldest first. */
  kept(): Sample[] {
    return [...this.quarters.values()]
      .flatMap(({ kept }) => kept)
      .sort((first, second) => first.time - second.time);
  }
}

function startOfQuarter(time: number): number {
  const moment = new Date(time);
  const hour = moment.getHours();
  return moment.setHours(hour - (hour % HOURS_IN_A_QUARTER), 0, 0, 0);
}

function extremesOf(samples: Sample[]): Sample[] {
  return [
    ...new Set([
      highestBy(samples, ({ value }) => value),
      highestBy(samples, ({ value }) => -value),
      highestBy(samples, ({ value, value2 }) => value2 ?? value),
      highestBy(samples, ({ value, value2 }) => -(value2 ?? value)),
    ]),
  ];
}

/** The earliest wins a tie, so that every import picks the same sample. */
function highestBy(samples: Sample[], measure: (sample: Sample) => number): Sample {
  return samples.reduce((highest, sample) => {
    const lead = measure(sample) - measure(highest);
    return lead > 0 || (lead === 0 && sample.time < highest.time) ? sample : highest;
  });
}
