import type { Regimen } from '@mendalong/shared/contracts/ownChanges';
import { MOST_TAILORED_PATIENTS_NAMED } from '@mendalong/shared/contracts/tailoredPatients';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface TailoredPatient {
  enrolmentId: string;
  name: string;
  changes: { templateId: string; madeFor?: Regimen }[];
  /** How many there are in all, on every row. */
  total: number;
}

@Injectable()
export class TailoredPatientsRepository {
  /** The first by name of those with a change to one of these tasks that is neither over nor taken back. */
  withChangesTo(
    db: Queryable,
    pathwayId: string,
    templateIds: string[],
    now: Date
  ): Promise<TailoredPatient[]> {
    return db.rows(
      `select enrolment.id as "enrolmentId", patient.name, json_agg(change.decision) as changes,
         count(*) over () as total
       from own_changes change
       join enrolments enrolment on enrolment.id = change.enrolment_id
       join users patient on patient.id = enrolment.patient_id
       where change.decision ->> 'templateId' = any($2)
         and enrolment.pathway_id = $1 and enrolment.status <> 'discharged'
         and coalesce((change.decision ->> 'until')::date, 'infinity') >= (
           select today_at(provider, $3) from providers provider
           where id = (select provider_id from pathways where id = $1)
         )
         and not exists (
           select from own_changes undo
           where undo.enrolment_id = change.enrolment_id and undo.decision ->> 'changeId' = change.id::text
         )
       group by enrolment.id, patient.name
       order by patient.name, enrolment.id
       limit $4`,
      [pathwayId, templateIds, now, MOST_TAILORED_PATIENTS_NAMED]
    );
  }
}
