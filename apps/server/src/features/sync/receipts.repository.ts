import type { SyncRecord } from '@mendalong/shared/contracts/sync';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Space } from '#features/spaces/space';
import { talliesOf, type Held } from './caps';

interface Claim extends Held {
  /** The client ids that had no receipt yet. */
  unseenIds: string[];
}

/** Each receipt is counted in the tallies of its record, by the same statement. */
@Injectable()
export class ReceiptsRepository {
  claim(tx: Queryable, { enrolmentId, today }: Space, records: SyncRecord[]): Promise<Claim> {
    return tx.one(
      `with claimed as (
         insert into sync_receipts (enrolment_id, client_id) select distinct $1::uuid, unnest($2::uuid[])
         on conflict do nothing returning client_id
       ),
       counted as (
         insert into sync_tallies as stored (enrolment_id, name, count)
         select $1, name, count(*)
         from unnest($2::uuid[], $3::text[]) as sent (client_id, name) join claimed using (client_id)
         group by name
         on conflict (enrolment_id, name) do update set count = stored.count + excluded.count
       )
       -- This part sees the tallies as they were before the statement.
       select array(select client_id::text from claimed) as "unseenIds",
              (select coalesce(json_object_agg(name, count), '{}') from sync_tallies
               where enrolment_id = $1 and name = any($3)) as counts,
              greatest(0, $4::date - least(start_date, joined_at::date)) as "episodeDays"
       from enrolments where id = $1`,
      [enrolmentId, ...idsAndTallies(records), today]
    );
  }

  /** A refused record takes no room, and may be sent again once the reason is gone. */
  async release(tx: Queryable, enrolmentId: string, records: SyncRecord[]): Promise<void> {
    await tx.run(
      `with released as (
         delete from sync_receipts where enrolment_id = $1 and client_id = any($2)
       ),
       freed as (select name, count(*) from unnest($3::text[]) as name group by name),
       emptied as (
         delete from sync_tallies stored using freed
         where enrolment_id = $1 and stored.name = freed.name and stored.count = freed.count
       )
       update sync_tallies stored set count = stored.count - freed.count
       from freed where enrolment_id = $1 and stored.name = freed.name and stored.count > freed.count`,
      [enrolmentId, ...idsAndTallies(records)]
    );
  }
}

/** Two lists of one length, which pair each client id with each of its tallies. */
function idsAndTallies(records: SyncRecord[]): [string[], string[]] {
  return [
    records.flatMap((record) => talliesOf(record).map(() => record.clientId)),
    records.flatMap(talliesOf),
  ];
}
