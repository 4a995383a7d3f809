import type { SeenReport } from '@mendalong/shared/contracts/seenReports';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';

@Injectable()
export class SeenReportsRepository {
  /** The latest of each kind. Low adherence and a missing reading are nothing that was reported. */
  latest(db: Queryable, enrolmentId: string, seenSince: Date): Promise<SeenReport[]> {
    return db.rows(
      `select distinct on (kind)
              case when alert.rule #>> '{watch,kind}' in ('score', 'answer')
                then 'answers' else 'reading' end as kind,
              alert.seen_through as "reportedAt", alert.handled_at as "seenAt",
              handler.name as "seenByName"
       from alerts alert
       left join users handler on handler.id = alert.handled_by
       where alert.enrolment_id = $1 and alert.handled_at > $2 and alert.seen_through is not null
         and alert.rule #>> '{watch,kind}' not in ('adherence', 'no_reading')
       order by kind, alert.seen_through desc, alert.handled_at desc`,
      [enrolmentId, seenSince]
    );
  }
}
