import type { Measurement } from '@mendalong/shared/contracts/measurements';
import type { Sample } from './healthStore';

const HOURS_IN_A_QUARTER = 6;
/** More than this in a quarter of a day come from a sensor, not from someone measuring. */
const MOST_TAKEN_BY_HAND = 6;

export type CountedSample = Sample & Pick<Measurement, 'standsFor'>;

interface Quarter {
  count: number;
  kept: Sample[];
}

/** Keeps every reading taken by hand. Of a sensor's, it keeps the extremes of each quarter of a day. */
export class SampleSieve {
  private readonly quarters = new Map<number, Quarter>();

  /** Returns the samples that are no longer kept: this one, or earlier ones that it has displaced. */
  add(sample: Sample): Sample[] {
    const key = startOfQuarter(sample.time);
    const before = this.quarters.get(key) ?? { count: 0, kept: [] };
    const count = before.count + 1;
    const all = [...before.kept, sample];
    const kept = count > MOST_TAKEN_BY_HAND ? extremesOf(all) : all;
    this.quarters.set(key, { count, kept });
    return all.filter((each) => !kept.includes(each));
  }

  /** Extremes get no `standsFor`, so that no average is worked out from them alone. */
  kept(): CountedSample[] {
    return [...this.quarters.values()].flatMap(({ count, kept }) =>
      count > MOST_TAKEN_BY_HAND
        ? kept
        : kept.map((sample) => ({ ...sample, standsFor: { count: 1 } }))
    );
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
