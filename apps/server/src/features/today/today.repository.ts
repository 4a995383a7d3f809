import type { TaskUse } from '@mendalong/shared/contracts/asNeeded';
import type { DatedEvent } from '@mendalong/shared/contracts/episodeHistory';
import type { DaySpan } from '@mendalong/shared/contracts/today';
import type { AnsweredTurns } from '@mendalong/shared/rules/assessmentTurns';
import type { TaskInstance } from '@mendalong/shared/rules/buildTask';
import { revisionOf } from '@mendalong/shared/rules/ownChanges';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Space } from '#features/spaces/space';
import type { AdvisedBreach } from './advice/adviceFor';
import type { MadeOnVersion } from './changes/changes.repository';

interface TodayRow {
  span: DaySpan;
  answered: AnsweredTurns;
  breaches: AdvisedBreach[];
  instances: TaskInstance[];
  lastNight: TaskInstance[];
  uses: TaskUse[];
  archivesAt: string | null;
  unconfirmed: MadeOnVersion[];
}

@Injectable()
export class TodayRepository {
  /** Last night's tasks are those from `eveningFrom` on. With null, none are looked for. */
  today(
    db: Queryable,
    space: Space,
    readerId: string,
    eveningFrom: string | null,
    usedSince: Date
  ): Promise<TodayRow> {
    return db.one(
      `select (select day_span(providers, $3) from providers where id = $4) as span,
              (select answered from answered_turns($1, $2)),
              (select breaches from advised_breaches($1)),
              (select archived_at from space_members where enrolment_id = $1 and role = 'patient') as "archivesAt",
              array(
                select json_build_object('revision', revision, 'versionId', version_id,
                  'madeAt', made_at, 'date', (made_at at time zone $8)::date)
                from unconfirmed_changes where enrolment_id = $1 and user_id = $7 and revision <= $9
                order by revision
              ) as unconfirmed,
              (select coalesce(json_agg(instance order by position, due_at, slot), '[]')
               from visible_tasks where enrolment_id = $1 and due_date = $3) as instances,
              (select coalesce(json_agg(instance order by position, due_at, slot), '[]')
               from described_tasks
               where $5::timestamptz is not null and enrolment_id = $1 and due_date = $3::date - 1
                 and due_at >= $5 and (state <> 'due' or is_added_late)) as "lastNight",
              array(select use from standing_uses where enrolment_id = $1 and used_at > $6
                    order by used_at desc, id desc) as uses`,
      [
        space.enrolmentId,
        space.versionId,
        space.today,
        space.providerId,
        eveningFrom,
        usedSince,
        readerId,
        space.timeZone,
        revisionOf(space.schedule),
      ]
    );
  }

  ahead(
    db: Queryable,
    space: Space,
    dates: string[]
  ): Promise<{ spans: DaySpan[]; answered: AnsweredTurns; events: DatedEvent[] }> {
    return db.one(
      `select answered,
              (select json_agg(day_span(providers, date) order by date)
               from providers, unnest($3::date[]) as date where id = $4) as spans,
              array(
                select json_build_object('event', event, 'date', date)
                from episode_events where enrolment_id = $1 order by date, id
              ) as events
       from answered_turns($1, $2)`,
      [space.enrolmentId, space.versionId, dates, space.providerId]
    );
  }
}
