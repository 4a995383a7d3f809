import type { AlertEvent } from '@mendalong/shared/contracts/alertHistory';
import type { Severity } from '@mendalong/shared/contracts/alertRules';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { TimelineItem, TimelineMessage } from '@mendalong/shared/contracts/timeline';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';
import type { Space } from '#features/spaces/space';

/** A place in the timeline. `id` names a row that its own domain reads in full. */
export type Moment = Pick<TimelineItem, 'key' | 'date' | 'at'> & { id: string } & (
    | { kind: 'episode' | 'contact' | 'response' | 'task_note' | 'question' | 'question_answer' }
    | { kind: 'breach'; facts: { alertId: string; severity: Severity; timesThatDay: number } }
    | { kind: 'alert_step'; facts: { alertIds: string[]; step: AlertEvent } }
    | { kind: 'message'; facts: TimelineMessage }
  );

// Each source takes the enrolment as $1 and the time zone as $2. It gives its newest $3 rows from an
// index, in the order of the whole timeline, so that a long episode costs no more than a short one.

/** Only a change to the patient's own plan has a time. */
const EPISODE_EVENTS = `
  select 'episode' as kind, entry.id::text, entry.id as sequence, date, made_at as at, null::json as facts
  from episode_events entry
  left join own_changes change on change.enrolment_id = $1
    and event ->> 'kind' = 'plan_changed' and revision = (event ->> 'revision')::integer
  where entry.enrolment_id = $1
  order by date desc, made_at desc nulls last, entry.id desc limit $3`;

/** An alert becomes high if its rule does, and stays so. Its earlier days keep the severity that they had. */
const SEVERITY_THEN = `
  case when alert.severity = 'high' and not exists (
    select from alert_breaches so_far
    where so_far.alert_id = alert.id and so_far.occurred_at <= breach.occurred_at
      and coalesce(so_far.rule ->> 'severity', 'high') = 'high'
  ) then breach.rule ->> 'severity' else alert.severity end`;

/** Of the alerts that one entry raised, the most severe comes first. */
const BREACHES = `
  select 'breach', breach.id::text, array_position('{low,medium,high}', severity) as sequence,
         day, occurred_at, json_build_object(
           'alertId', alert.id, 'severity', ${SEVERITY_THEN}, 'timesThatDay', (
             select count(*) from alert_breaches same_day
             where alert_id = alert.id
               and same_day.occurred_at between (day::timestamp at time zone $2) and breach.occurred_at
           ))
  from alerts alert
  cross join lateral (
    select id, occurred_at, day, last.rule
    from alert_breaches last, lateral (select (occurred_at at time zone $2)::date as day) its
    where alert_id = alert.id and not exists (
      select from alert_breaches later
      where later.alert_id = alert.id and (later.occurred_at, later.id) > (last.occurred_at, last.id)
        and later.occurred_at < (day + 1)::timestamp at time zone $2
    )
    order by occurred_at desc limit $3
  ) breach
  where alert.enrolment_id = $1
  order by occurred_at desc, sequence desc, breach.id limit $3`;

const ALERT_STEPS = `
  select 'alert_step', coalesce(min(id)::text, concat(user_id, extract(epoch from occurred_at))) as step_id,
         coalesce(min(id), 0) as sequence, null::date, occurred_at, json_build_object(
           'alertIds', array_agg(distinct alert_id),
           'step', json_build_object('kind', kind, 'at', occurred_at, 'note', note,
                                     'name', (select name from users where users.id = user_id)))
  from alert_steps where enrolment_id = $1
  group by occurred_at, kind, user_id, note
  order by occurred_at desc, sequence desc, step_id limit $3`;

const CONTACT_NOTES = `
  select 'contact', id::text, sequence, null::date, written_at, null::json
  from contact_notes where enrolment_id = $1
  order by written_at desc, sequence desc limit $3`;

const RESPONSES = `
  select 'response', id::text, 0, null::date, submitted_at, null::json
  from assessment_responses response where enrolment_id = $1
  order by submitted_at desc, response.id limit $3`;

/** A thread that a member began has its first words in a reply. */
const UPDATES = `
  select 'message', id::text, sequence, null::date, created_at, json_build_object(
           'updateId', id, 'isFromStaff', true, 'words', body, 'photoCount', 0,
           'authorName', (select name from users where users.id = author_id))
  from updates where enrolment_id = $1 and not is_from_member
  order by created_at desc, sequence desc, updates.id limit $3`;

const REPLIES = `
  select 'message', id::text, sequence, null::date, written_at, json_build_object(
           'updateId', update_id, 'isFromStaff', answers_id is not null, 'words', body,
           'photoCount', (select count(*) from photos where enrolment_id = $1 and reply_id = reply.id),
           'authorName', (select name from users where users.id = author_id))
  from update_replies reply where enrolment_id = $1
  order by written_at desc, sequence desc, reply.id limit $3`;

const TASK_NOTES = `
  select 'task_note', id::text, sequence, null::date, written_at, null::json
  from task_notes where enrolment_id = $1
  order by written_at desc, sequence desc limit $3`;

const USES_TOO_SOON = `
  select 'task_note', id::text, 0, null::date, used_at, null::json
  from standing_uses where enrolment_id = $1 and is_too_soon
  order by used_at desc, standing_uses.id limit $3`;

/** An episode has few questions, so these two need no index by time. */
const QUESTIONS = `
  select 'question', id::text, 0, null::date, asked_at, null::json
  from content_questions question where enrolment_id = $1
  order by asked_at desc, question.id limit $3`;

const QUESTION_ANSWERS = `
  select 'question_answer', id::text, 0, null::date, answered_at, null::json
  from content_questions question where enrolment_id = $1 and answered_at is not null
  order by answered_at desc, question.id limit $3`;

const SOURCES = [
  EPISODE_EVENTS,
  BREACHES,
  ALERT_STEPS,
  CONTACT_NOTES,
  RESPONSES,
  UPDATES,
  REPLIES,
  TASK_NOTES,
  USES_TOO_SOON,
  QUESTIONS,
  QUESTION_ANSWERS,
];

@Injectable()
export class TimelineRepository {
  /** Newest first. Within one instant, a cause stands below what it led to. */
  async page(db: Queryable, space: Space, offset: number): Promise<Page<Moment>> {
    const rows = await db.rows<Moment>(
      `select kind, id, kind || '/' || id as key, at, facts,
              coalesce(date, (at at time zone $2)::date) as date
       from (${SOURCES.map((source) => `(${source})`).join(' union all ')}) moment
       order by date desc, at desc nulls last,
                array_position(
                  array['alert_step', 'contact', 'episode', 'message', 'question_answer', 'breach'], kind
                ),
                kind, sequence desc, id collate "C"
       limit $4 offset $5`,
      [space.enrolmentId, space.timeZone, offset + PAGE_LIMIT, PAGE_LIMIT, offset]
    );
    return toPage(rows, offset);
  }
}
