import type { Severity } from '@mendalong/shared/contracts/alertRules';
import type { DischargeReason } from '@mendalong/shared/contracts/endings';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { COHORT, cohortValues, EDUCATION, WAITS } from './definitions';
import type { AtTimePoint, Programme } from './programme';
import { TIME_POINTS, timePointValues } from './timePointDefinitions';

export interface Headcount {
  enrolled: number;
  joined: number;
  withAdherence: number;
  meanAdherence: number | null;
  readmitted: number;
  discharged: number;
  reasons: Partial<Record<DischargeReason, number>>;
}

export interface EducationCounts {
  released: number;
  understood: number;
}

export interface AlertCounts {
  severity: Severity;
  patients: number;
  alerts: number;
  acknowledged: number;
  timed: number;
  medianMinutes: number | null;
  longestMinutes: number | null;
}

interface ChangeCounts extends AtTimePoint {
  scaleId: string | null;
  patients: number;
  meanBefore: number;
  meanAfter: number;
  meanChange: number;
  reached: number;
}

export interface TimePointCounts {
  answered: (AtTimePoint & { patients: number })[];
  unanswered: (AtTimePoint & { patients: number; stillOpen: number })[];
  changes: ChangeCounts[];
}

/** Adds the definitions up. Each statement is planned afresh, because a span may hold few or all. */
@Injectable()
export class FiguresRepository {
  headcount(db: Queryable, programme: Programme): Promise<Headcount> {
    return db.onePlannedAfresh(
      `with ${COHORT}
       select count(*) as enrolled, count(*) filter (where has_joined) as joined,
              count(adherence_pct) as "withAdherence", avg(adherence_pct) as "meanAdherence",
              count(*) filter (where is_readmitted) as readmitted,
              count(*) filter (where is_discharged) as discharged,
              (select coalesce(json_object_agg(discharge_reason, count), '{}') from (
                 select discharge_reason, count(*) from cohort
                 where discharge_reason is not null group by discharge_reason
               ) given) as reasons
       from cohort`,
      cohortValues(programme)
    );
  }

  education(db: Queryable, programme: Programme): Promise<EducationCounts> {
    return db.onePlannedAfresh(
      `with ${COHORT}, ${EDUCATION}
       select coalesce(sum(released), 0) as released, coalesce(sum(understood), 0) as understood
       from education`,
      cohortValues(programme)
    );
  }

  alerts(db: Queryable, programme: Programme): Promise<AlertCounts[]> {
    return db.rowsPlannedAfresh(
      `with ${COHORT}, ${WAITS}
       select severity, count(distinct enrolment_id) as patients, count(*) as alerts,
              count(*) filter (where is_acknowledged) as acknowledged, count(minutes) as timed,
              percentile_cont(0.5) within group (order by minutes) as "medianMinutes",
              max(minutes) as "longestMinutes"
       from waits group by severity`,
      cohortValues(programme)
    );
  }

  timePoints(db: Queryable, programme: Programme): Promise<TimePointCounts> {
    return db.onePlannedAfresh(
      `with ${COHORT}, ${TIME_POINTS}
       select
         array(select to_json(counts) from (
           select assessment_id as "assessmentId", point_id as "pointId", count(*) as patients
           from answers group by assessment_id, point_id
         ) counts) as answered,
         array(select to_json(counts) from (
           select assessment_id as "assessmentId", point_id as "pointId", count(*) as patients,
                  count(*) filter (where is_open) as "stillOpen"
           from unanswered group by assessment_id, point_id
         ) counts) as unanswered,
         array(select to_json(counts) from (
           select assessment_id as "assessmentId", point_id as "pointId", scale_id as "scaleId",
                  count(*) as patients, count(*) filter (where has_reached) as reached,
                  avg(before) as "meanBefore", avg(after) as "meanAfter", avg(change) as "meanChange"
           from changes group by assessment_id, point_id, scale_id
         ) counts) as changes`,
      [...cohortValues(programme), ...timePointValues(programme)]
    );
  }
}
