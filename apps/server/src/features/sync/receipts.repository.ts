import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class ReceiptsRepository {
  /** Returns the ids that had no receipt yet. */
  async claim(tx: Queryable, enrolmentId: string, clientIds: string[]): Promise<Set<string>> {
    const rows = await tx.rows<{ clientId: string }>(
      `insert into sync_receipts (enrolment_id, client_id) select $1, unnest($2::uuid[])
       on conflict do nothing returning client_id as "clientId"`,
      [enrolmentId, clientIds]
    );
    return new Set(rows.map((row) => row.clientId));
  }

  /** A refused record may be sent again, once the reason is gone. */
  async release(tx: Queryable, enrolmentId: string, clientIds: string[]): Promise<void> {
    await tx.run('delete from sync_receipts where enrolment_id = $1 and client_id = any($2)', [
      enrolmentId,
      clientIds,
    ]);
  }
}
