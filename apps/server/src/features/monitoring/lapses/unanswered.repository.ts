import type { JoinedHistory } from '@mendalong/shared/rules/pastSchedules';
import type { AnswerHistory, AskedVersion } from '@mendalong/shared/rules/unansweredDays';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { NOTICED_ON } from './noticedOn';

interface StoredAnswerHistory extends Omit<AnswerHistory, 'schedule'> {
  enrolmentId: string;
  breachedOn: string | null;
  noticedOn: string | null;
}

const SCHEDULE_HISTORY = `
  (enrolment.joined_at at time zone provider.time_zone)::date as "joinedOn",
  array(
    select json_build_object('event', event, 'date', date)
    from episode_events where enrolment_id = enrolment.id order by date, id
  ) as events,
  to_json(array(
    select (made_at at time zone provider.time_zone)::date
    from own_changes where enrolment_id = enrolment.id
  )) as "ownChangeDates"`;

@Injectable()
export class UnansweredRepository {
  /** Every version of the pathway, oldest first. */
  versionsAsking(db: Queryable, pathwayId: string, assessmentId: string): Promise<AskedVersion[]> {
    return db.rows(
      `select (version.published_at at time zone provider.time_zone)::date as "publishedOn",
              array(
                select document from stages where version_id = version.id order by start_day_offset
              ) as stages,
              (select document - 'questions' from assessments
               where version_id = version.id and id = $2) as assessment
       from pathway_versions version
       join pathways pathway on pathway.id = version.pathway_id
       join providers provider on provider.id = pathway.provider_id
       where pathway.id = $1
       order by version.published_at, version.id = pathway.version_id`,
      [pathwayId, assessmentId]
    );
  }

  /** By enrolment. */
  async scheduleHistories(
    db: Queryable,
    enrolmentIds: string[]
  ): Promise<Map<string, JoinedHistory>> {
    const histories = await db.rows<JoinedHistory & { enrolmentId: string }>(
      `select "enrolmentId", state.schedule, ${SCHEDULE_HISTORY}
       from enrolments enrolment
       join enrolment_states state on state."enrolmentId" = enrolment.id
       join providers provider on provider.id = enrolment.provider_id
       where enrolment.id = any($1)`,
      [enrolmentIds]
    );
    return new Map(histories.map((history) => [history.enrolmentId, history]));
  }

  /** Of the responses before `since`, only the last one and the last that closed a turn are needed. */
  async histories(
    db: Queryable,
    enrolmentIds: string[],
    { ruleId, assessmentId, since }: { ruleId: string; assessmentId: string; since: string }
  ): Promise<Map<string, StoredAnswerHistory>> {
    const histories = await db.rows<StoredAnswerHistory>(
      `select enrolment.id as "enrolmentId", notices.*, ${SCHEDULE_HISTORY},
              array(
                select json_build_object(
                  'madeOn', (submitted_at at time zone provider.time_zone)::date,
                  'dueDate', due_date, 'closesTurn', closes_turn)
                from (
                  (select submitted_at, due_date, closes_turn from assessment_responses
                   where enrolment_id = enrolment.id and assessment_id = $3 and submitted_at >= since.at)
                  union
                  (select submitted_at, due_date, closes_turn from assessment_responses
                   where enrolment_id = enrolment.id and assessment_id = $3 and submitted_at < since.at
                   order by submitted_at desc limit 1)
                  union
                  (select submitted_at, due_date, closes_turn from assessment_responses
                   where enrolment_id = enrolment.id and assessment_id = $3 and submitted_at < since.at
                     and closes_turn
                   order by due_date desc limit 1)
                ) response
                order by submitted_at
              ) as responses
       from enrolments enrolment
       join providers provider on provider.id = enrolment.provider_id
       cross join lateral (select $4::date::timestamp at time zone provider.time_zone as at) since
       cross join lateral (
         select (max(breach.occurred_at) at time zone provider.time_zone)::date as "breachedOn",
                max(${NOTICED_ON}) as "noticedOn"
         from alerts alert
         join alert_breaches breach on breach.alert_id = alert.id
         where alert.enrolment_id = enrolment.id and alert.rule_id = $2
       ) notices
       where enrolment.id = any($1)`,
      [enrolmentIds, ruleId, assessmentId, since]
    );
    return new Map(histories.map((history) => [history.enrolmentId, history]));
  }
}
