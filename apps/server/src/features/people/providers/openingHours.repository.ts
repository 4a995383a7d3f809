import type { OpeningHours } from '@mendalong/shared/contracts/openingHours';
import { endOf } from '@mendalong/shared/rules/openSpans';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class OpeningHoursRepository {
  get(db: Queryable, providerId: string): Promise<OpeningHours> {
    return db.one(
      `select (select coalesce(json_agg(json_build_object(
                 'weekday', weekday, 'opensAt', to_char(opens_at, 'HH24:MI'),
                 'closesAt', to_char(date '2000-01-01' + closes_at, 'HH24:MI')
               ) order by weekday, opens_at), '[]')
               from opening_hours where provider_id = $1) as spans,
              on_call_id as "onCallId", coalesce(out_of_hours_phone, '') as "outOfHoursPhone"
       from providers where id = $1`,
      [providerId]
    );
  }

  async set(tx: Queryable, providerId: string, hours: OpeningHours): Promise<void> {
    const { spans, onCallId, outOfHoursPhone } = hours;
    await tx.run(
      `update providers set on_call_id = $2, out_of_hours_phone = nullif($3, '') where id = $1`,
      [providerId, onCallId, outOfHoursPhone]
    );
    await tx.run('delete from opening_hours where provider_id = $1', [providerId]);
    await tx.run(
      `insert into opening_hours (provider_id, weekday, opens_at, closes_at)
       select $1, * from unnest($2::integer[], $3::time[], $4::time[])`,
      [
        providerId,
        spans.map(({ weekday }) => weekday),
        spans.map(({ opensAt }) => opensAt),
        spans.map(endOf),
      ]
    );
  }

  /** False if `fromId` is not the colleague on call. */
  async passOnCall(tx: Queryable, fromId: string, toId: string): Promise<boolean> {
    const changed = await tx.run('update providers set on_call_id = $2 where on_call_id = $1', [
      fromId,
      toId,
    ]);
    return changed === 1;
  }
}
