import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { StandInHealthStore } from './healthStore';

const DAYS_WORN = 14;

/** The health store of someone who has worn a watch for two weeks. */
export function watchWearersHealthStore(now: number): StandInHealthStore {
  const store = new StandInHealthStore();
  const firstMidnight = new Date(now).setHours(0, 0, 0, 0) - DAYS_WORN * DAY_MS;

  for (let day = 0; day <= DAYS_WORN; day++) {
    const midnight = firstMidnight + day * DAY_MS;
    store.sleep(midnight - (50 + (day % 4) * 15) * MINUTE_MS, midnight + 6.25 * HOUR_MS);
    store.walk(Math.min(now, midnight + 11 * HOUR_MS), 1400 + day * 135 + (day % 3) * 212);
    store.measure('oxygen', midnight + 3 * HOUR_MS, 87 + (day % 5));
    store.measure('oxygen', midnight + 7 * HOUR_MS, 96 + (day % 3));
  }
  for (let time = firstMidnight; time < now; time += 5 * MINUTE_MS) {
    store.measure('heart_rate', time, Math.round(74 + 13 * Math.sin(time / (3.7 * HOUR_MS))));
  }
  return store;
}
