import type { OwnThreshold } from '@mendalong/shared/rules/patientRules';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class ThresholdsRepository {
  /** Null removes the patient's own threshold. */
  async set(
    tx: Queryable,
    enrolmentId: string,
    ruleId: string,
    threshold: OwnThreshold | null
  ): Promise<void> {
    await tx.run(
      'update enrolments set thresholds = jsonb_strip_nulls(thresholds || $2) where id = $1',
      [enrolmentId, { [ruleId]: threshold }]
    );
  }
}
