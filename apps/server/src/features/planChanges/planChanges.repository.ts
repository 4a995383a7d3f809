import type { Schedule } from '@mendalong/shared/rules/stages';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';

@Injectable()
export class PlanChangesRepository {
  async setHold(tx: Queryable, enrolmentId: string, hold: Schedule['hold']): Promise<void> {
    await tx.run('update enrolments set held_stage_id = $2, held_since = $3 where id = $1', [
      enrolmentId,
      hold?.stageId,
      hold?.since,
    ]);
  }
}
