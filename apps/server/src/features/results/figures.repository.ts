import type { Severity } from '@mendalong/shared/contracts/alertRules';
import type { DischargeReason } from '@mendalong/shared/contracts/endings';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { CHANGES, changesValue } from './definitions/changes';
import { ADHERENCE, COHORT, cohortValues, EDUCATION, WAITS } from './definitions/cohort';
import { ANSWERS, answersValue, TURNS } from './definitions/timePoints';
import type { AtTimePoint, Programme } from './programme';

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

export interface ChangeCounts extends AtTimePoint {
  scaleId: string | null;
  patients: number;
  meanBefore: number;
  meanAfter: number;
  meanChange: number;
  reached: number;
}

export interface CompletionCounts extends AtTimePoint {
  asked: number;
  answered: number;
  stillOpen: number;
}

/** Adds the definitions up. Each statement is planned afresh, because a span may hold few or all. */
@Injectable()
export class FiguresRepository {
  headcount(db: Queryable, programme: Programme): Promise<Headcount> {
    return db.onePlannedAfresh(
      `with ${COHORT}, ${ADHERENCE}
       select count(*) as enrolled, count(*) filter (where has_joined) as joined,
              count(adherence_pct) as "withAdherence", avg(adherence_pct) as "meanAdherence",
              count(*) filter (where is_readmitted) as readmitted,
              count(*) filter (where is_discharged) as discharged,
              (select coalesce(json_object_agg(discharge_reason, count), '{}') from (
                 select discharge_reason, count(*) from cohort
                 where discharge_reason is not null group by discharge_reason
               ) given) as reasons
       from cohort left join adherence using (id)`,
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

  completion(db: Queryable, programme: Programme): Promise<CompletionCounts[]> {
    return db.rowsPlannedAfresh(
      `with ${COHORT}, ${ANSWERS}, ${TURNS}
       select assessment_id as "assessmentId", point_id as "pointId", count(*) as asked,
              count(answered_on) as answered, count(*) filter (where is_open) as "stillOpen"
       from turns group by assessment_id, point_id`,
      [...cohortValues(programme), answersValue(programme)]
    );
  }

  changes(db: Queryable, programme: Programme): Promise<ChangeCounts[]> {
    return db.rowsPlannedAfresh(
      `with ${COHORT}, ${ANSWERS}, ${CHANGES}
       select assessment_id as "assessmentId", point_id as "pointId", scale_id as "scaleId",
              count(*) as patients, count(*) filter (where has_reached) as reached,
              avg(before) as "meanBefore", avg(after) as "meanAfter", avg(after) - avg(before) as "meanChange"
       from changes group by assessment_id, point_id, scale_id`,
      [...cohortValues(programme), answersValue(programme), changesValue(programme)]
    );
  }
}
