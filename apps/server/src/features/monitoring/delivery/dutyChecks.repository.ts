import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class DutyChecksRepository {
  async schedule(tx: Queryable, providerId: string, dueAt: Date): Promise<void> {
    await tx.run(
      `insert into duty_checks (provider_id, due_at) values ($1, $2)
       on conflict (provider_id) do update set due_at = excluded.due_at`,
      [providerId, dueAt]
    );
  }

  /** Removes one check that is due, and returns its provider's id. */
  async takeOneDue(tx: Queryable, now: Date): Promise<string | undefined> {
    const [providerId] = await tx.ids(
      `delete from duty_checks
       where provider_id = (
         select provider_id from duty_checks where due_at <= $1
         order by due_at limit 1 for update skip locked
       )
       returning provider_id as id`,
      [now]
    );
    return providerId;
  }

  /**
   * Each opening and closing has a second check a minute later, for an alert that was being stored at
   * that very moment. A provider with no opening hours needs none.
   */
  async scheduleNext(tx: Queryable, providerId: string, now: Date): Promise<void> {
    await tx.run(
      `insert into duty_checks (provider_id, due_at)
       select id, min(due_at)
       from providers, openings_and_closings(providers, $2),
            unnest(array[at, at + interval '1 minute']) as due_at
       where id = $1 and due_at > $2
       group by id`,
      [providerId, now]
    );
  }
}
