import { measurementTypeSchema } from '@mendalong/shared/contracts/measurements';
import {
  DAILY_POINT_DAYS,
  OLDER_POINTS,
  RECENT_DELETIONS,
  RECENT_ENTRIES_OF_A_TYPE,
  type Point,
  type Progress,
} from '@mendalong/shared/contracts/progress';
import { isAddedUp, isVitalSign, typeOfField } from '@mendalong/shared/readings/catalogue';
import { readingsInUse } from '@mendalong/shared/readings/readingsInUse';
import { hasAdvice } from '@mendalong/shared/rules/advice';
import { addDays } from '@mendalong/shared/rules/calendar';
import { completionPoints, type CountedPeriod } from '@mendalong/shared/rules/completion';
import { limitsOf } from '@mendalong/shared/rules/patientLimits';
import { keyMeasuresFor } from '@mendalong/shared/rules/patientMeasures';
import { rulesForPatient } from '@mendalong/shared/rules/patientRules';
import { SENSOR_TYPES } from '@mendalong/shared/rules/vitalPoints';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';
import { answerLines, KeyAnswersRepository } from './keyAnswers.repository';
import { ScoresRepository, type VersionScores } from './scores.repository';
import { TargetsRepository } from './targets.repository';

const BEFORE_ANY_ENTRY = '1900-01-01';

interface StoredProgress extends Pick<Progress, 'today' | 'readings' | 'recent' | 'deleted'> {
  completion: CountedPeriod[];
  scores: VersionScores[];
  /** By key measure. */
  answers: Record<string, Point[]>;
}

@Injectable()
export class ProgressRepository {
  constructor(
    private readonly keyAnswers: KeyAnswersRepository,
    private readonly scores: ScoresRepository,
    private readonly targets: TargetsRepository,
    private readonly versions: VersionsRepository
  ) {}

  of(db: Queryable, space: Space): Promise<Progress> {
    return this.groupedBefore(db, space, addDays(space.today, -DAILY_POINT_DAYS));
  }

  /** One point for each day, with no grouping of older days. The PDF needs the date of every value. */
  dayByDay(db: Queryable, space: Space): Promise<Progress> {
    return this.groupedBefore(db, space, BEFORE_ANY_ENTRY);
  }

  private async groupedBefore(db: Queryable, space: Space, date: string): Promise<Progress> {
    const { enrolmentId, today, timeZone } = space;
    const keyAnswers = await this.keyAnswers.of(db, space);
    const stored = await db.one<StoredProgress>(
      `with entries (kind, name, date, at, changed_at, value, other, samples, mean, is_uncounted) as (
         -- For tasks, "value" counts those done, "other" those still due, and "samples" all of them.
         select 'tasks', '', due_date, due_date::timestamptz, null::timestamptz,
                count(*) filter (where state = 'done')::float,
                count(*) filter (where state = 'due')::float, count(*)::integer, null::float, false
         from task_instances
         where enrolment_id = $1 and not (is_withdrawn and state = 'due')
         group by due_date
         union all
         select 'score', assessment_id || ' ' || version_id, (submitted_at at time zone $3)::date,
                submitted_at, null, score, null, 1, null, false
         from assessment_responses where enrolment_id = $1 and score is not null
         union all
         select 'score', concat_ws(' ', assessment_id, version_id, scale.key),
                (submitted_at at time zone $3)::date, submitted_at, null, scale.value::float, null, 1, null, false
         from assessment_responses, jsonb_each(scale_scores) scale
         where enrolment_id = $1 and scale_scores is not null
         union all
         select 'answer', "measureId", (at at time zone $3)::date, at, null, value, null, 1, null, false
         from jsonb_to_recordset($12) as answer ("measureId" text, at timestamptz, value float)
         union all
         select 'reading', type, date, max(started_at), null, sum(value), null, 1, null, false
         from counted_measurements where enrolment_id = $1 and type = any($10)
         group by type, date
         union all
         select 'reading', case type when 'blood_pressure' then 'systolic' else type end,
                date, started_at, changed_at, value, value2,
                coalesce((stands_for -> 'count')::integer, 1), (stands_for -> 'mean')::float,
                source = 'health_store' and type = any($9) and stands_for is null
         from measurements where enrolment_id = $1 and not is_deleted and type <> all($10)
         union all
         select 'reading', 'diastolic', date, started_at, changed_at, value2, value,
                coalesce((stands_for -> 'count')::integer, 1), (stands_for -> 'mean2')::float, false
         from measurements where enrolment_id = $1 and not is_deleted and type = 'blood_pressure'
       ),
       -- Days before $4 are grouped into periods of this length, counted back from $4.
       -- Unless it is materialized, PostgreSQL may work it out again for every day.
       older as materialized (
         select greatest(1, ceil(($4::date - min(date)) / $5::float))::integer as days from entries
       ),
       grouped as not materialized (
         select entries.*,
                case when date >= $4 then date
                  else $4 - older.days * ceil(($4 - date) / older.days::float)::integer end as first_date,
                case when date >= $4 then 1 else older.days end as span
         from entries cross join older
       ),
       task_periods as (
         select first_date as date, span as days,
                json_agg(json_build_object('done', value, 'due', other, 'total', samples) order by date) as counts
         from grouped where kind = 'tasks' group by first_date, span
       ),
       points as (
         select kind, name, first_date, span,
                count(*), min(value) as low, max(value) as high, max(at) as latest_at,
                (min(array[value, other]) filter (where other is not null))[2] as low_with,
                (max(array[value, other]) filter (where other is not null))[2] as high_with,
                -- Imports that say nothing of their samples may be only a sensor's extremes.
                case when count(*) filter (where is_uncounted) > 1 and count(mean) = 0 then 0
                     else nullif(sum(samples), count(*)) end as samples,
                round(1000 * sum(samples * coalesce(mean, value)) / sum(samples)) / 1000 as mean,
                -- The latest, with no sort. Both numbers of a pressure settle a tie in the same way.
                (max(array[date_part('epoch', at), date_part('epoch', changed_at),
                           greatest(value, other), least(value, other), value]))[5] as last
         from grouped where kind <> 'tasks'
         group by kind, name, first_date, span
       ),
       series as (
         select kind, name, max(latest_at) as latest_at,
                json_strip_nulls(json_agg(point order by first_date)) as points
         from points, lateral (
           select first_date as date, span as days, count, samples, low, high, mean, last,
                  low_with as "lowWith", high_with as "highWith"
         ) point
         group by kind, name
       )
       select $2::date as today,
              (select coalesce(json_agg(task_periods order by date), '[]') from task_periods) as completion,
              (select coalesce(json_agg(json_build_object(
                 'assessmentId', split_part(name, ' ', 1), 'versionId', split_part(name, ' ', 2),
                 'scaleId', nullif(split_part(name, ' ', 3), ''), 'points', points
               ) order by latest_at), '[]') from series where kind = 'score') as scores,
              (select coalesce(json_object_agg(name, points), '{}')
               from series where kind = 'reading') as readings,
              (select coalesce(json_object_agg(name, points), '{}')
               from series where kind = 'answer') as answers,
              (select coalesce(json_agg(entry order by date desc, started_at desc, changed_at desc), '[]')
               from (
                 select latest.* from unnest($6::text[]) as wanted (type), lateral (
                   select * from measurement_history
                   where enrolment_id = $1 and type = wanted.type
                   order by date desc, started_at desc limit $7
                 ) latest
                 union all
                 -- A phone adds up a day's entries itself, so it needs whole days of these.
                 select latest.* from unnest($11::text[]) as wanted (type), lateral (
                   select * from measurement_history
                   where enrolment_id = $1 and type = wanted.type
                   order by date desc fetch first ($7) rows with ties
                 ) latest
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
        measurementTypeSchema.options.filter((type) => !isAddedUp(type)),
        RECENT_ENTRIES_OF_A_TYPE,
        RECENT_DELETIONS,
        SENSOR_TYPES,
        measurementTypeSchema.options.filter((type) => !isVitalSign(type)),
        measurementTypeSchema.options.filter(isAddedUp),
        JSON.stringify(keyAnswers),
      ]
    );
    const pathway = await this.versions.getFor(db, space);
    const recorded = {
      ...stored,
      completion: completionPoints(stored.completion),
      ...(await this.scores.linesOf(db, space, stored.scores)),
      answers: answerLines(pathway, stored.answers),
    };
    const typesInUse = readingsInUse(pathway, space.schedule);
    const rules = rulesForPatient(pathway, space).filter(
      (rule) => space.role === 'staff' || hasAdvice({ rule })
    );
    // Every vital sign has built-in limits, which only one with a chart needs.
    const limits = limitsOf(rules, pathway, space).filter(
      ({ on }) =>
        on.kind === 'measure' ||
        on.field in stored.readings ||
        typesInUse.includes(typeOfField(on.field))
    );
    return {
      ...recorded,
      typesInUse,
      targets: await this.targets.of(db, space, pathway),
      keyMeasures: keyMeasuresFor(pathway, space.schedule, recorded),
      limits,
    };
  }
}
