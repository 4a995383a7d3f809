import type {
  DatedEvent,
  EpisodeEntry,
  EpisodeEvent,
} from '@mendalong/shared/contracts/episodeHistory';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface EnrolmentEvent extends DatedEvent {
  enrolmentId: string;
}

const ENTRIES_OF_ENROLMENT = `
  select entry.id, event, date, actor.name as "actorName", assignee.name as "assigneeName"
  from episode_events entry
  left join users actor on actor.id = actor_id
  left join users assignee on assignee.id = assignee_id
  where enrolment_id = $1`;

/** Each event is added by the transaction that brings it about. */
@Injectable()
export class HistoryRepository {
  of(db: Queryable, enrolmentId: string): Promise<EpisodeEntry[]> {
    return db.rows(`${ENTRIES_OF_ENROLMENT} order by date, entry.id`, [enrolmentId]);
  }

  withIds(db: Queryable, enrolmentId: string, ids: string[]): Promise<EpisodeEntry[]> {
    return db.rows(`${ENTRIES_OF_ENROLMENT} and entry.id = any($2)`, [enrolmentId, ids]);
  }

  /** For each enrolment, the latest event that says which stage the patient is in. */
  latestAboutStage(db: Queryable, enrolmentIds: string[]): Promise<EnrolmentEvent[]> {
    return db.rows(
      `select latest.* from unnest($1::uuid[]) as wanted (id)
       cross join lateral (
         select enrolment_id as "enrolmentId", event, date from episode_events
         where enrolment_id = wanted.id and event ?| '{stage,stages}'
         order by episode_events.id desc limit 1
       ) latest`,
      [enrolmentIds]
    );
  }

  /** Adds an event that a person caused. */
  async record(
    tx: Queryable,
    { enrolmentId, today }: { enrolmentId: string; today: string },
    actorId: string | null,
    event: EpisodeEvent
  ): Promise<void> {
    await tx.run(
      `insert into episode_events (enrolment_id, date, event, actor_id, assignee_id)
       select id, $2, $3, $4, assigned_staff_id from enrolments where id = $1`,
      [enrolmentId, today, event, actorId]
    );
  }

  /** Adds events that the calendar or a publication caused. */
  async recordScheduled(tx: Queryable, events: EnrolmentEvent[]): Promise<void> {
    if (events.length === 0) return;
    await tx.run(
      `insert into episode_events (enrolment_id, date, event)
       select * from json_to_recordset($1) as entry ("enrolmentId" uuid, date date, event jsonb)`,
      [JSON.stringify(events)]
    );
  }

  /** Skips discharged patients. They are reassigned too, but their history has ended. */
  async recordHandOvers(
    tx: Queryable,
    enrolmentIds: string[],
    actorId: string | null,
    now: Date
  ): Promise<void> {
    await tx.run(
      `insert into episode_events (enrolment_id, date, event, actor_id, assignee_id)
       select enrolment.id, today_at(provider, $3), '{"kind": "handed_over"}', $2, assigned_staff_id
       from enrolments enrolment join providers provider on provider.id = enrolment.provider_id
       where enrolment.id = any($1) and enrolment.status <> 'discharged'`,
      [enrolmentIds, actorId, now]
    );
  }
}
