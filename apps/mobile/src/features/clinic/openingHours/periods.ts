import { openingHoursSchema, type OpenSpan } from '@mendalong/shared/contracts/openingHours';
import { z } from 'zod';

/** Days that share an opening and a closing time. People think of a week this way. */
const periodSchema = z.object({
  weekdays: z.array(z.number()),
  opensAt: z.string(),
  closesAt: z.string(),
});
export type Period = z.infer<typeof periodSchema>;

export const typedHoursSchema = z.object({
  periods: z.array(periodSchema),
  /** Empty for nobody. */
  onCallId: z.string(),
  outOfHoursPhone: openingHoursSchema.shape.outOfHoursPhone,
});

export function periodsOf(spans: OpenSpan[]): Period[] {
  const periods: Period[] = [];
  for (const { weekday, opensAt, closesAt } of spans) {
    const same = periods.find((each) => each.opensAt === opensAt && each.closesAt === closesAt);
    if (same) same.weekdays.push(weekday);
    else periods.push({ weekdays: [weekday], opensAt, closesAt });
  }
  return periods;
}

export function spansOf(periods: Period[]): OpenSpan[] {
  return periods.flatMap(({ weekdays, opensAt, closesAt }) =>
    weekdays.map((weekday) => ({ weekday, opensAt, closesAt }))
  );
}
