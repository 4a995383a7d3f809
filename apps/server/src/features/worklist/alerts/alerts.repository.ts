import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { Page } from '@mendalong/shared/contracts/paging';
import { translateAlert } from '@mendalong/shared/rules/storedWords';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';
import type { StoredEvent } from '#features/monitoring/alerting.repository';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';
import {
  BREACH_COUNT,
  LISTED_AND_NAMED_BREACHES,
  LISTED_BREACHES,
  MOST_URGENT_FIRST,
} from './alertSql';

const alertsWith = (breaches: string): string => `
  select alert.id, alert.rule, alert.subject, alert.state, alert.created_at as "createdAt",
         handler.name as "handledByName", alert.handled_at as "handledAt",
         alert.has_whole_history as "hasWholeHistory",
         (select adherence_pct from enrolments where id = $1) as "currentAdherencePct",
         (select note from alert_events where alert_id = alert.id and kind = 'resolved') as note,
         to_json(array(${breaches})) as breaches, ${BREACH_COUNT} as "breachCount",
         (select coalesce(json_agg(report order by began_at, user_id), '[]')
          from dispatch_reports where alert_id = alert.id) as calls,
         (select coalesce(json_agg(json_build_object(
            'kind', event.kind, 'name', users.name, 'at', event.occurred_at, 'note', event.note
          ) order by event.occurred_at, event.id), '[]')
          from alert_steps event
          left join users on users.id = event.user_id
          where event.enrolment_id = $1 and event.alert_id = alert.id) as history
  from alerts alert
  left join users handler on handler.id = alert.handled_by
  where alert.enrolment_id = $1`;

const ALERTS_OF_ENROLMENT = alertsWith(LISTED_BREACHES);

export interface AlertStanding {
  id: string;
  state: Alert['state'];
  breachCount: number;
  hasUnseenBreach: boolean;
  /** Oldest first. */
  events: StoredEvent[];
}

@Injectable()
export class AlertsRepository {
  constructor(private readonly versions: VersionsRepository) {}

  /** The unresolved alerts, the most urgent first, and then the resolved ones, the newest first. */
  async page(db: Queryable, space: Space, offset: number): Promise<Page<Alert>> {
    const rows = await db.rows<Alert>(
      `${ALERTS_OF_ENROLMENT}
       order by case when alert.state = 'resolved' then alert.created_at end desc nulls first,
                ${MOST_URGENT_FIRST}
       limit $2 offset $3`,
      [space.enrolmentId, PAGE_LIMIT, offset]
    );
    return toPage(await this.translate(db, space, rows), offset);
  }

  async oldestFirst(db: Queryable, space: Space): Promise<Alert[]> {
    const rows = await db.rows<Alert>(
      `${ALERTS_OF_ENROLMENT} order by alert.created_at, alert.id`,
      [space.enrolmentId]
    );
    return this.translate(db, space, rows);
  }

  async withIds(db: Queryable, space: Space, ids: string[], breachIds: string[]): Promise<Alert[]> {
    const rows = await db.rows<Alert>(
      `${alertsWith(LISTED_AND_NAMED_BREACHES)} and alert.id = any($2) order by alert.created_at, alert.id`,
      [space.enrolmentId, ids, breachIds]
    );
    return this.translate(db, space, rows);
  }

  standing(
    db: Queryable,
    enrolmentId: string,
    alertId: string
  ): Promise<AlertStanding | undefined> {
    return db.first(
      `select id, state, ${BREACH_COUNT} as "breachCount",
              exists (
                select from alert_breaches where alert_id = $2 and seen_at is null
              ) as "hasUnseenBreach",
              array(
                select json_build_object('kind', kind, 'staffId', user_id, 'note', note)
                from alert_events where alert_id = $2 order by id
              ) as events
       from alerts alert where enrolment_id = $1 and id = $2`,
      [enrolmentId, alertId]
    );
  }

  async unresolvedIds(db: Queryable, enrolmentId: string): Promise<string[]> {
    const rows = await db.rows<{ id: string }>(
      `select id from alerts where enrolment_id = $1 and state <> 'resolved'`,
      [enrolmentId]
    );
    return rows.map(({ id }) => id);
  }

  private async translate(db: Queryable, space: Space, alerts: Alert[]): Promise<Alert[]> {
    const phrasebook = await this.versions.phrasebookFor(db, space);
    return alerts.map((alert) => translateAlert(alert, phrasebook));
  }
}
