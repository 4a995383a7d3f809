import type { AdviceDismissalRecord } from '@mendalong/shared/contracts/advice';
import type { ResponseRecord } from '@mendalong/shared/contracts/responses';
import type { SeenReport } from '@mendalong/shared/contracts/seenReports';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

interface Happened {
  hasAlert: boolean;
  responses: Pick<ResponseRecord, 'assessmentId' | 'versionId' | 'answers' | 'isUnfinished'>[];
}

@Injectable()
export class AdviceRepository {
  async insertDismissals(
    tx: Queryable,
    enrolmentId: string,
    records: AdviceDismissalRecord[],
    userId: string
  ): Promise<void> {
    await tx.run(
      `insert into advice_dismissals (enrolment_id, user_id, id, entry_id, rule_id, value, has_called,
                                      dismissed_at)
       select $1, $2, * from json_to_recordset($3) as dismissal (
         "clientId" uuid, "entryId" uuid, "ruleId" uuid, value double precision, "hasCalled" boolean,
         "changedAt" timestamptz)`,
      [enrolmentId, userId, JSON.stringify(records)]
    );
  }

  /** Whether an alert has stood at any moment since that instant, and the responses since, oldest first. */
  since(db: Queryable, enrolmentId: string, instant: string): Promise<Happened> {
    return db.one(
      `select exists (
                select from alerts where enrolment_id = $1
                  and (state <> 'resolved' or greatest(created_at, handled_at) >= $2)
              ) as "hasAlert",
              array(
                select json_build_object('assessmentId', assessment_id, 'versionId', version_id,
                  'answers', answers, 'isUnfinished', is_unfinished)
                from assessment_responses where enrolment_id = $1 and submitted_at >= $2
                order by submitted_at
              ) as responses`,
      [enrolmentId, instant]
    );
  }

  /**
   * The latest answers and the latest reading that staff have seen. A carer gets only their own.
   * Alerts about what did not happen are left out, because nobody reported those.
   */
  seenReports(
    db: Queryable,
    enrolmentId: string,
    carerId: string | null,
    seenSince: Date
  ): Promise<SeenReport[]> {
    return db.rows(
      `select distinct on (kind)
              case when alert.rule #>> '{watch,kind}' in ('score', 'answer')
                then 'answers' else 'reading' end as kind,
              breach.occurred_at as "reportedAt", breach.seen_at as "seenAt",
              staff.name as "seenByName"
       from alerts alert
       join alert_breaches breach on breach.alert_id = alert.id
       left join users staff on staff.id = breach.seen_by
       where alert.enrolment_id = $1 and alert.state <> 'open' and breach.seen_at > $2
         and ($3::uuid is null or breach.entered_by = $3)
         and alert.rule #>> '{watch,kind}' not in ('adherence', 'no_reading', 'task', 'unanswered')
       order by kind, breach.occurred_at desc, breach.seen_at`,
      [enrolmentId, seenSince, carerId]
    );
  }
}
