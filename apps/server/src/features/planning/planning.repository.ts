import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Enrolment } from '#features/enrolments/enrolment';

@Injectable()
export class PlanningRepository {
  list(db: Queryable, enrolmentIds: string[], now: Date): Promise<Enrolment[]> {
    return db.rows(
      `select enrolment.*, today_at(provider, $2) as today
       from enrolment_states enrolment
       join providers provider on provider.id = enrolment."providerId"
       where "enrolmentId" = any($1)`,
      [enrolmentIds, now]
    );
  }

  async isAfterMidday(
    db: Queryable,
    { today, timeZone }: Pick<Enrolment, 'today' | 'timeZone'>,
    now: Date
  ): Promise<boolean> {
    const { isAfter } = await db.one<{ isAfter: boolean }>(
      `select $3 > ($1::date + time '12:00') at time zone $2 as "isAfter"`,
      [today, timeZone, now]
    );
    return isAfter;
  }

  /** With `nowait`, the transaction waits its turn without holding a connection. */
  async lock(tx: Queryable, enrolmentId: string): Promise<void> {
    await tx.run('select from enrolments where id = $1 for no key update nowait', [enrolmentId]);
  }

  pathwaysBehind(
    db: Queryable,
    now: Date
  ): Promise<{ pathwayId: string; providerId: string; today: string }[]> {
    return db.rows(
      `select pathway.id as "pathwayId", provider.id as "providerId", today
       from pathways pathway
       join providers provider on provider.id = pathway.provider_id
       cross join lateral today_at(provider, $1) as today
       where today > (
         select min(planned_through) from enrolments
         where pathway_id = pathway.id and status <> 'discharged'
       )`,
      [now]
    );
  }

  /** A row that is skipped is brought up to date by whoever holds it, or else by the next run. */
  lockBehind(tx: Queryable, pathwayId: string, today: string, limit: number): Promise<string[]> {
    return tx.ids(
      `select id from enrolments
       where pathway_id = $1 and status <> 'discharged' and planned_through < $2
       order by planned_through limit $3
       for no key update skip locked`,
      [pathwayId, today, limit]
    );
  }

  oldVersionsInUse(db: Queryable): Promise<string[]> {
    return db.ids(
      `select version.id
       from pathway_versions version
       join pathways pathway on pathway.id = version.pathway_id and pathway.version_id <> version.id
       -- With "order by" PostgreSQL uses the index. With "exists" it would read every enrolment.
       where version.id = (
         select planned_version_id from enrolments
         where planned_version_id >= version.id and status <> 'discharged'
         order by planned_version_id limit 1
       )`
    );
  }

  /** A row that is skipped is left to its own next request, or to the next run. */
  lockFollowers(tx: Queryable, versionId: string, limit: number): Promise<string[]> {
    return tx.ids(
      `select id from enrolments where planned_version_id = $1 and status <> 'discharged'
       limit $2 for no key update skip locked`,
      [versionId, limit]
    );
  }

  /** Waits for a publication that is under way, and holds the next one back until the commit. */
  async holdBackPublishing(tx: Queryable, enrolmentId: string): Promise<void> {
    await tx.run(
      'select from pathways where id = (select pathway_id from enrolments where id = $1) for share',
      [enrolmentId]
    );
  }
}
