import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class AssignmentsRepository {
  /** Returns false if the patient is theirs already. */
  async assign(tx: Queryable, enrolmentId: string, staffId: string): Promise<boolean> {
    const changed = await tx.run(
      'update enrolments set assigned_staff_id = $2 where id = $1 and assigned_staff_id <> $2',
      [enrolmentId, staffId]
    );
    return changed > 0;
  }
}
