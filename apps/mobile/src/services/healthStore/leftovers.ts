import { calendarDateOf } from '#localization/localDates.ts';
import type { Sample } from './healthStore';
import type { CountedSample } from './sampleSieve';

interface Tally {
  latest: Sample;
  count: number;
  sum: number;
  sum2: number;
}

/** Sums up, day by day, the samples that get no entry of their own. */
export class Leftovers {
  private readonly days = new Map<string, Tally>();

  add(sample: Sample): void {
    const date = calendarDateOf(new Date(sample.time));
    const tally = this.days.get(date) ?? { latest: sample, count: 0, sum: 0, sum2: 0 };
    this.days.set(date, {
      latest: sample.time > tally.latest.time ? sample : tally.latest,
      count: tally.count + 1,
      sum: tally.sum + sample.value,
      sum2: tally.sum2 + (sample.value2 ?? 0),
    });
  }

  /** Each day's latest sample, with the count and mean of all that day's samples. */
  latestOfEachDay(): CountedSample[] {
    return [...this.days.values()].map(({ latest, count, sum, sum2 }) => ({
      ...latest,
      standsFor: {
        count,
        mean: sum / count,
        mean2: latest.value2 === null ? undefined : sum2 / count,
      },
    }));
  }
}
