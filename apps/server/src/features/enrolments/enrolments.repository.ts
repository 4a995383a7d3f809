import type { EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import type { Queryable } from '#database/database';

@Injectable()
export class EnrolmentsRepository {
  /** Assigns the patient to whoever enrols them. Returns nothing if they are enrolled already. */
  async insert(
    tx: Queryable,
    staff: SignedInUser,
    patientId: string,
    { pathwayId, startDate }: EnrolRequest,
    now: Date
  ): Promise<string | undefined> {
    const enrolment = await tx.first<{ id: string }>(
      `insert into enrolments (provider_id, assigned_staff_id, patient_id, pathway_id, start_date,
                               created_at, planned_through)
       select id, $2, $3, $4, $5, $6, today_at(providers, $6)
       from providers where id = $1
       on conflict do nothing returning id`,
      [staff.providerId, staff.id, patientId, pathwayId, startDate, now]
    );
    return enrolment?.id;
  }
}
