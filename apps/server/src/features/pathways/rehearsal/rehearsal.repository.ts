import type { MeasurementType, SavedMeasurement } from '@mendalong/shared/contracts/measurements';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { TASK_COUNTS, type DayCounts } from '#features/monitoring/adherence/adherence.repository';
import type { DatedAnswers, PastPatient } from './alertDates';

/** Each patient's rows, by enrolment id. */
type Histories<Row> = Map<string, Row[]>;

/** Only a patient's latest entries are tried, so that no one record makes a rehearsal slow. */
const MOST_TRIED = { responses: 500, measurements: 2000 };

@Injectable()
export class RehearsalRepository {
  /** Ids are random, so the first few by id are a fair sample, and the same one each time. */
  sample(
    db: Queryable,
    pathwayId: string,
    { now, days, size }: { now: Date; days: number; size: number }
  ): Promise<(PastPatient & { total: number })[]> {
    return db.rows(
      `select enrolment.id as "enrolmentId", enrolment.total,
              today - $3::integer + 1 as "firstDate",
              least(today, (discharged_at at time zone time_zone)::date) as "lastDate",
              (select through from excused_readings where enrolment_id = enrolment.id) as "excusedThrough",
              (select schedule from enrolment_states where "enrolmentId" = enrolment.id)
       from pathways pathway
       join providers provider on provider.id = pathway.provider_id
       cross join lateral today_at(provider, $2) as today
       cross join (
         select id, discharged_at, count(*) over () as total
         from enrolments
         where pathway_id = $1 and joined_at is not null
           and (discharged_at is null or discharged_at > $2::timestamptz - make_interval(days => $3))
         order by id limit $4
       ) enrolment
       where pathway.id = $1`,
      [pathwayId, now, days, size]
    );
  }

  responses(
    db: Queryable,
    enrolmentIds: string[],
    since: string,
    assessmentId: string
  ): Promise<Histories<DatedAnswers>> {
    return byEnrolment(
      db,
      `select "enrolmentId" as id, json_agg(json_build_object('date', date, 'answers', answers) order by submitted_at) as rows
       from enrolment_states, lateral (
         select date, answers, submitted_at
         from assessment_responses, cast(submitted_at at time zone "timeZone" as date) as date
         where enrolment_id = "enrolmentId" and date >= $2 and assessment_id = $3
         order by submitted_at desc limit $4
       ) latest
       where "enrolmentId" = any($1)
       group by "enrolmentId"`,
      [enrolmentIds, since, assessmentId, MOST_TRIED.responses]
    );
  }

  measurements(
    db: Queryable,
    enrolmentIds: string[],
    since: string,
    type: MeasurementType
  ): Promise<Histories<SavedMeasurement>> {
    return byEnrolment(
      db,
      `select patient.id, json_agg(entry) as rows
       from unnest($1::uuid[]) as patient (id), lateral (
         select entry from measurement_history
         where enrolment_id = patient.id and date >= $2 and type = $3
         order by date desc, started_at desc limit $4
       ) latest
       group by patient.id`,
      [enrolmentIds, since, type, MOST_TRIED.measurements]
    );
  }

  readingDates(
    db: Queryable,
    enrolmentIds: string[],
    since: string,
    type: MeasurementType
  ): Promise<Histories<string>> {
    return byEnrolment(
      db,
      `select enrolment_id as id, json_agg(distinct date) as rows from measurements
       where enrolment_id = any($1) and date >= $2 and type = $3 and not is_deleted
       group by enrolment_id`,
      [enrolmentIds, since, type]
    );
  }

  taskCounts(db: Queryable, enrolmentIds: string[], since: string): Promise<Histories<DayCounts>> {
    return byEnrolment(
      db,
      `select id, json_agg(day) as rows
       from (
         select enrolment_id as id, due_date as date,
                ${TASK_COUNTS}
         from task_instances where enrolment_id = any($1) and due_date >= $2
         group by enrolment_id, due_date
       ) as day
       group by id`,
      [enrolmentIds, since]
    );
  }
}

async function byEnrolment<Row>(
  db: Queryable,
  sql: string,
  values: unknown[]
): Promise<Histories<Row>> {
  const histories = await db.rows<{ id: string; rows: Row[] }>(sql, values);
  return new Map(histories.map(({ id, rows }) => [id, rows]));
}
