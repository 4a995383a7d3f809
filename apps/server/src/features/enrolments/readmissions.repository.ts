import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class ReadmissionsRepository {
  /** Returns false if that day is recorded already. */
  async add(tx: Queryable, enrolmentId: string, admittedOn: string): Promise<boolean> {
    const added = await tx.run(
      'insert into readmissions (enrolment_id, admitted_on) values ($1, $2) on conflict do nothing',
      [enrolmentId, admittedOn]
    );
    return added > 0;
  }

  /** Returns false if that day is not recorded. */
  async remove(tx: Queryable, enrolmentId: string, admittedOn: string): Promise<boolean> {
    const removed = await tx.run(
      'delete from readmissions where enrolment_id = $1 and admitted_on = $2',
      [enrolmentId, admittedOn]
    );
    return removed > 0;
  }
}
