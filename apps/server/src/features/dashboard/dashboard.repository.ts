import type { DashboardQuery, DashboardRow } from '@mendalong/shared/contracts/dashboard';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { Schedule } from '@mendalong/shared/rules/stages';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';
import { PAGE_LIMIT, toPage } from '../../database/paging';

export interface ListedPatient extends Omit<
  DashboardRow,
  'stageName' | 'stageDay' | 'hasHoldRunOut'
> {
  pathwayId: string;
  schedule: Schedule;
  today: string;
}

@Injectable()
export class DashboardRepository {
  async page(
    db: Queryable,
    providerId: string,
    query: DashboardQuery,
    now: Date
  ): Promise<Page<ListedPatient>> {
    const rows = await db.rows<ListedPatient>(
      `with listed as (
         select * from enrolments
         where provider_id = $1 and status <> 'discharged'
           and ($2::uuid is null or pathway_id = $2)
           and ($3::uuid is null or current_stage_id = $3)
           and case $4::text
                 when 'high' then high_alerts > 0
                 when 'medium' then medium_alerts > 0
                 when 'low' then low_alerts > 0
                 when 'any' then high_alerts + medium_alerts + low_alerts > 0
                 when 'none' then high_alerts + medium_alerts + low_alerts = 0
                 else true
               end
         order by high_alerts desc, medium_alerts desc, low_alerts desc, adherence_pct, id
         limit $5 offset $6
       )
       select listed.id as "enrolmentId", patient.name, listed.status, state.schedule,
              pathway.id as "pathwayId", pathway.name as "pathwayName",
              listed.adherence_pct as "adherencePct",
              json_build_object('high', high_alerts, 'medium', medium_alerts, 'low', low_alerts) as "openAlerts",
              ($7::timestamptz at time zone state."timeZone")::date as today
       from listed
       join enrolment_states state on state."enrolmentId" = listed.id
       join users patient on patient.id = listed.patient_id
       join pathways pathway on pathway.id = listed.pathway_id
       order by high_alerts desc, medium_alerts desc, low_alerts desc, listed.adherence_pct, listed.id`,
      [providerId, query.pathwayId, query.stageId, query.alert, PAGE_LIMIT, query.offset, now]
    );
    return toPage(rows, query.offset);
  }
}
