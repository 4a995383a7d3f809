import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';

@Injectable()
export class AssignmentsRepository {
  async assign(tx: Queryable, enrolmentId: string, staffId: string): Promise<void> {
    await tx.run('update enrolments set assigned_staff_id = $2 where id = $1', [
      enrolmentId,
      staffId,
    ]);
  }
}
