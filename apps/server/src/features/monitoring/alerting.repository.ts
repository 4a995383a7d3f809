import type { AlertEvent } from '@mendalong/shared/contracts/alertHistory';
import type { AlertRule, Severity } from '@mendalong/shared/contracts/alertRules';
import type { Alert, AlertBreach } from '@mendalong/shared/contracts/alerts';
import type { Breach } from '@mendalong/shared/rules/breaches';
import type { TaskTurn } from '@mendalong/shared/rules/missedTasks';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { LISTED_BREACH_IDS } from './listedBreaches';

export interface Cause {
  /** The response or measurement that breached the rule, if one did. */
  entryId: string | null;
  /** The earlier measurement that a rise was counted from. */
  baselineEntryId?: string;
  pressure?: AlertBreach['pressure'];
  /** The instances of a task that were skipped or missed in a row. */
  taskTurns?: TaskTurn[];
  occurredAt: string;
  /** Who made the entry, and when. */
  enteredBy?: string;
  enteredAt?: string;
  /** The entry was past a cap, and so is not stored. */
  isEntryRefused?: boolean;
}

export type CausedBreach = Breach & Cause;

interface CurrentAlert {
  id: string;
  state: Alert['state'];
  severity: Severity;
}

export interface StoredEvent {
  /** "I have called" is stored with the advice that it answers. */
  kind: Exclude<AlertEvent['kind'], 'called'>;
  staffId?: string | null;
  note?: string | null;
}

export interface Handling extends StoredEvent {
  kind: 'acknowledged' | 'resolved';
  staffId: string;
}

@Injectable()
export class AlertingRepository {
  /** The rule's unresolved alert, or else one with an identical rule that closed itself recently. */
  findCurrent(
    db: Queryable,
    enrolmentId: string,
    rule: AlertRule,
    recoveredSince: Date
  ): Promise<CurrentAlert | undefined> {
    return db.first(
      `select id, state, severity from alerts
       where enrolment_id = $1 and rule_id = $2 and (
         state <> 'resolved' or (handled_at is null and rule = $3 and exists (
           select from alert_events
           where alert_id = alerts.id and kind = 'recovered' and occurred_at > $4
         ))
       )
       order by state = 'resolved', created_at desc limit 1`,
      [enrolmentId, rule.id, rule, recoveredSince]
    );
  }

  hasUnresolvedHigh(db: Queryable, enrolmentId: string): Promise<boolean> {
    return db.exists(
      `select id from alerts where enrolment_id = $1 and state <> 'resolved' and severity = 'high'`,
      [enrolmentId]
    );
  }

  async open(tx: Queryable, enrolmentId: string, breach: Breach, now: Date): Promise<string> {
    const { id } = await tx.one<{ id: string }>(
      `insert into alerts (enrolment_id, rule, subject, created_at)
       values ($1, $2, $3, $4) returning id`,
      [enrolmentId, breach.rule, breach.subject, now]
    );
    return id;
  }

  /** A high alert keeps its original rule. Any other takes the current one, which may be high. */
  async reopen(tx: Queryable, alertId: string, rule: AlertRule, now: Date): Promise<void> {
    await tx.run(
      `update alerts
       set state = 'open', handled_by = null, handled_at = null, reopened_at = $3,
           rule = case severity when 'high' then rule else $2 end
       where id = $1`,
      [alertId, rule, now]
    );
  }

  async attachBreaches(tx: Queryable, alertId: string, breaches: CausedBreach[]): Promise<void> {
    const dated = breaches.map((breach) => ({
      enteredAt: breach.occurredAt,
      isEntryRefused: false,
      ...breach,
    }));
    await tx.run(
      `insert into alert_breaches (alert_id, entry_id, baseline_entry_id, value, value_label, occurred_at,
                                   rule, entered_by, entered_at, pressure, task_turns, is_entry_refused)
       select $1, * from json_to_recordset($2) as breach (
         "entryId" uuid, "baselineEntryId" uuid, value double precision, "valueLabel" text,
         "occurredAt" timestamptz, rule jsonb, "enteredBy" uuid, "enteredAt" timestamptz,
         pressure jsonb, "taskTurns" jsonb, "isEntryRefused" boolean)`,
      [alertId, JSON.stringify(dated)]
    );
  }

  /** The alert goes on counting the breaches that it drops. */
  async dropUnlistedRefused(tx: Queryable, alertId: string): Promise<void> {
    await tx.run(
      `with dropped as (
         delete from alert_breaches
         where alert_id = $1 and is_entry_refused and id not in (
           select listed.id from alerts alert, lateral (${LISTED_BREACH_IDS}) listed where alert.id = $1
         )
         returning id
       )
       update alerts set dropped_breaches = dropped_breaches + (select count(*) from dropped)
       where id = $1 and exists (select from dropped)`,
      [alertId]
    );
  }

  /** Each breach keeps the name and time of whoever saw it first. */
  async markHandled(
    tx: Queryable,
    alertId: string,
    { kind, staffId }: Handling,
    now: Date
  ): Promise<void> {
    await tx.run(
      `with seen as (
         update alert_breaches set seen_by = $3, seen_at = $4 where alert_id = $1 and seen_at is null
       )
       update alerts set state = $2, handled_by = $3, handled_at = $4 where id = $1 and state <> $2`,
      [alertId, kind, staffId, now]
    );
  }

  async closeUnhandled(tx: Queryable, alertId: string): Promise<void> {
    await tx.run(`update alerts set state = 'resolved' where id = $1`, [alertId]);
  }

  async addEvent(tx: Queryable, alertId: string, event: StoredEvent, now: Date): Promise<void> {
    await tx.run(
      `insert into alert_events (enrolment_id, alert_id, kind, user_id, note, occurred_at)
       select enrolment_id, id, $2, $3, $4, $5 from alerts where id = $1`,
      [alertId, event.kind, event.staffId, event.note, now]
    );
  }
}
