import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';

@Injectable()
export class BroadcastsRepository {
  /** In a fixed order, so that a request and its repeat cannot deadlock. */
  async stillReachable(db: Queryable, enrolmentIds: string[]): Promise<string[]> {
    const rows = await db.rowsPlannedAfresh<{ id: string }>(
      `select enrolment.id from enrolments enrolment
       join users patient on patient.id = enrolment.patient_id
       where enrolment.id = any($1::uuid[])
         and enrolment.status <> 'discharged' and patient.status <> 'deleted'
       order by enrolment.id`,
      [enrolmentIds]
    );
    return rows.map((row) => row.id);
  }

  async countSent(db: Queryable, authorId: string, clientId: string): Promise<number> {
    const { count } = await db.one<{ count: number }>(
      'select count(*) from updates where client_id = $1 and author_id = $2',
      [clientId, authorId]
    );
    return count;
  }
}
