import { measurementTypeSchema } from '@mendalong/shared/contracts/measurements';
import {
  DAILY_POINT_DAYS,
  OLDER_POINTS,
  RECENT_DELETIONS,
  RECENT_ENTRIES_OF_A_TYPE,
  type Progress,
} from '@mendalong/shared/contracts/progress';
import { addDays } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';
import type { Space } from '../spaces/space';

const BEFORE_ANY_ENTRY = '1900-01-01';

@Injectable()
export class ProgressRepository {
  of(db: Queryable, space: Space): Promise<Progress> {
    return this.groupedBefore(db, space, addDays(space.today, -DAILY_POINT_DAYS));
  }

  /** A point a day however long ago, for a record that has to date each value. */
  dayByDay(db: Queryable, space: Space): Promise<Progress> {
    return this.groupedBefore(db, space, BEFORE_ANY_ENTRY);
  }

  private groupedBefore(
    db: Queryable,
    { enrolmentId, today, timeZone }: Space,
    date: string
  ): Promise<Progress> {
    return db.one(
      `with samples (kind, name, date, at, value) as (
         select 'completion', '', due_date, due_date::timestamptz,
                100 * (count(*) filter (where state = 'done'))::float / count(*)
         from task_instances
         where enrolment_id = $1 and not (is_withdrawn and state = 'due')
         group by due_date having bool_or(state <> 'due')
         union all
         select 'score', assessment_id::text, (submitted_at at time zone $3)::date, submitted_at, score
         from assessment_responses where enrolment_id = $1 and score is not null
         union all
         select 'reading', type, date, max(started_at), sum(value)
         from counted_measurements where enrolment_id = $1 and type in ('steps', 'sleep')
         group by type, date
         union all
         select 'reading', case type when 'blood_pressure' then 'systolic' else type end,
                date, started_at, value
         from measurements where enrolment_id = $1 and not is_deleted and type not in ('steps', 'sleep')
         union all
         select 'reading', 'diastolic', date, started_at, value2
         from measurements where enrolment_id = $1 and not is_deleted and type = 'blood_pressure'
       ),
       -- Days before $4 are grouped into periods of this length, counted back from $4.
       older as (
         select greatest(1, ceil(($4::date - min(date)) / $5::float))::integer as days from samples
       ),
       points as (
         select kind, name,
                case when date >= $4 then date
                  else $4 - older.days * ceil(($4 - date) / older.days::float)::integer end as first_date,
                case when date >= $4 then 1 else older.days end as span,
                count(*), min(value) as low, max(value) as high, round(avg(value)::numeric, 3) as mean,
                (array_agg(value order by at desc))[1] as last
         from samples cross join older
         group by kind, name, first_date, span
       ),
       series as (
         select kind, name, max(first_date) as latest_date, json_agg(json_build_object(
                  'date', first_date, 'days', span, 'count', count,
                  'low', low, 'high', high, 'mean', mean, 'last', last
                ) order by first_date) as points
         from points group by kind, name
       )
       select $2::date as today,
              coalesce((select points from series where kind = 'completion'), '[]') as completion,
              (select coalesce(json_agg(json_build_object(
                 'assessmentId', name, 'points', points, 'title', (
                   select assessment.title
                   from assessment_responses response
                   join assessments assessment
                     on assessment.version_id = response.version_id and assessment.id = response.assessment_id
                   where response.enrolment_id = $1 and response.assessment_id = series.name::uuid
                   order by response.due_date desc limit 1
                 )
               ) order by latest_date desc, name), '[]') from series where kind = 'score') as scores,
              (select coalesce(json_object_agg(name, points), '{}')
               from series where kind = 'reading') as readings,
              (select coalesce(json_agg(entry order by date desc, started_at desc, changed_at desc), '[]')
               from unnest($6::text[]) as wanted (type)
               cross join lateral (
                 select * from measurement_history
                 where enrolment_id = $1 and type = wanted.type
                 order by date desc, started_at desc limit $7
               ) latest) as recent,
              (select coalesce(json_agg(entry), '[]') from (
                 select entry from measurement_entries
                 where enrolment_id = $1 and is_deleted order by changed_at desc limit $8
               ) latest) as deleted`,
      [
        enrolmentId,
        today,
        timeZone,
        date,
        OLDER_POINTS,
        measurementTypeSchema.options,
        RECENT_ENTRIES_OF_A_TYPE,
        RECENT_DELETIONS,
      ]
    );
  }
}
