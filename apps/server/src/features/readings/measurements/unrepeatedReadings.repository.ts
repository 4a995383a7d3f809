import type { MeasurementType, SavedMeasurement } from '@mendalong/shared/contracts/measurements';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

const DAYS_SHOWN = 7;

@Injectable()
export class UnrepeatedReadingsRepository {
  async add(tx: Queryable, enrolmentId: string, entry: SavedMeasurement): Promise<void> {
    await tx.run(
      `insert into unrepeated_readings (enrolment_id, entry_id, type, shown_through)
       values ($1, $2, $3, $4::date + $5::integer)`,
      [enrolmentId, entry.id, entry.type, entry.date, DAYS_SHOWN]
    );
  }

  /** Resolves to whether there was any. */
  async remove(tx: Queryable, enrolmentId: string, types: MeasurementType[]): Promise<boolean> {
    const removed = await tx.run(
      'delete from unrepeated_readings where enrolment_id = $1 and type = any($2)',
      [enrolmentId, types]
    );
    return removed > 0;
  }
}
