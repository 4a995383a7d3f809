import type { MeasurementType, SavedMeasurement } from '@mendalong/shared/contracts/measurements';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

/** How far a rule looks back from a day: this many days with entries, and then this many more days. */
interface Reach {
  earlierTotals: number;
  days: number;
}

@Injectable()
export class DayTotalsRepository {
  /** By enrolment, for each patient with an entry from their `since` on. */
  async entries(
    db: Queryable,
    patients: { enrolmentId: string; since: string }[],
    type: MeasurementType,
    { earlierTotals, days }: Reach
  ): Promise<Map<string, SavedMeasurement[]>> {
    const rows = await db.rows<{ enrolmentId: string; entries: SavedMeasurement[] }>(
      `select patient."enrolmentId", array(
                select entry from measurement_history
                where enrolment_id = patient."enrolmentId" and type = $2
                  and date >= coalesce(earlier.first_date, patient.since) - $4::integer
              ) as entries
       from json_to_recordset($1) as patient ("enrolmentId" uuid, since date)
       cross join lateral (
         select min(date) as first_date from (
           select distinct date from measurements
           where enrolment_id = patient."enrolmentId" and type = $2 and not is_deleted
             and date < patient.since
           order by date desc limit $3
         ) dates
       ) earlier
       where exists (
         select from measurements
         where enrolment_id = patient."enrolmentId" and type = $2 and not is_deleted
           and date >= patient.since
       )`,
      [JSON.stringify(patients), type, earlierTotals, days]
    );
    return new Map(rows.map(({ enrolmentId, entries }) => [enrolmentId, entries]));
  }
}
