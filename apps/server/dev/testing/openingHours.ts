import type { OpeningHours, OpenSpan } from '@mendalong/shared/contracts/openingHours';
import { bodyOf, type Person } from '../people/client';

export const NIGHT_PHONE = '+12025550177';

export function mondayToFriday(opensAt: string, closesAt: string): OpenSpan[] {
  return [1, 2, 3, 4, 5].map((weekday) => ({ weekday, opensAt, closesAt }));
}

/** Unless told otherwise: Monday to Friday from 8 to 5, a number for other times, and nobody on call. */
export async function setOpeningHours(admin: Person, hours?: Partial<OpeningHours>): Promise<void> {
  await bodyOf(
    admin.put('/provider/opening-hours', {
      spans: mondayToFriday('08:00', '17:00'),
      onCallId: null,
      outOfHoursPhone: NIGHT_PHONE,
      ...hours,
    })
  );
}
