import type { AdviceDismissalRecord } from '@mendalong/shared/contracts/advice';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class DismissalsRepository {
  async insert(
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
}
