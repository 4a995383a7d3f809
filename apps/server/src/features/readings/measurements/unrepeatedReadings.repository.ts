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

  /** Resolves to whether there was one. */
  async remove(tx: Queryable, enrolmentId: string, type: MeasurementType): Promise<boolean> {
    const removed = await tx.run(
      'delete from unrepeated_readings where enrolment_id = $1 and type = $2',
      [enrolmentId, type]
    );
    return removed > 0;
  }
}
