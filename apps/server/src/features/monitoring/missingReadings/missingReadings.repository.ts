import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { NOTICED_ON } from '../lapses/noticedOn';

export interface Silence {
  enrolmentId: string;
  /** The last day that had a reading, or on which none was expected. */
  since: string;
  /** The last day on which the rule was breached, or its alert resolved. */
  noticedOn: string | null;
}

@Injectable()
export class MissingReadingsRepository {
  silences(
    db: Queryable,
    enrolmentIds: string[],
    type: MeasurementType,
    ruleId: string
  ): Promise<Silence[]> {
    return db.rows(
      `select enrolment.id as "enrolmentId",
              greatest(
                (select max(date) from measurements
                 where enrolment_id = enrolment.id and type = $2 and not is_deleted),
                (select through from excused_readings where enrolment_id = enrolment.id)
              ) as since,
              (select max(${NOTICED_ON})
               from alerts alert
               join alert_breaches breach on breach.alert_id = alert.id
               where alert.enrolment_id = enrolment.id and alert.rule_id = $3) as "noticedOn"
       from enrolments enrolment
       join providers provider on provider.id = enrolment.provider_id
       where enrolment.id = any($1)`,
      [enrolmentIds, type, ruleId]
    );
  }
}
