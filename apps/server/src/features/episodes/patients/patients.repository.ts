import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { silentDaysOn } from '#features/enrolments/silentDays';

type Particulars = Pick<
  PatientDetail,
  | 'name'
  | 'dateOfBirth'
  | 'recordNumber'
  | 'language'
  | 'email'
  | 'phone'
  | 'assignedStaffId'
  | 'assignedStaffName'
  | 'dischargedOn'
  | 'dischargeReason'
  | 'hasDied'
  | 'readmittedOn'
  | 'needsAnswer'
  | 'needsTelling'
  | 'unrepeatedReadings'
  | 'unreadUrgentAt'
  | 'hasUnresolvedHigh'
  | 'silentDays'
  | 'carers'
>;

@Injectable()
export class PatientsRepository {
  particulars(db: Queryable, enrolmentId: string, today: string): Promise<Particulars> {
    return db.one(
      `select patient.name, patient.date_of_birth as "dateOfBirth", patient.email, patient.phone,
              patient.record_number as "recordNumber", patient.language,
              staff.id as "assignedStaffId", staff.name as "assignedStaffName",
              (enrolment.discharged_at at time zone provider.time_zone)::date as "dischargedOn",
              enrolment.discharge_reason as "dischargeReason", has_died(patient.id) as "hasDied",
              to_json(array(
                select admitted_on from readmissions where enrolment_id = $1 order by admitted_on
              )) as "readmittedOn",
              exists (select from awaited_answers where enrolment_id = $1) as "needsAnswer",
              exists (
                select from enrolments episode
                where episode.patient_id = enrolment.patient_id and episode.high_alerts > 0
              ) as "hasUnresolvedHigh",
              ${silentDaysOn('$2')} as "silentDays",
              array(
                select json_build_object(
                  'memberId', member.id, 'name', carer.name, 'relation', relation,
                  'phone', coalesce(carer.phone, case when channel = 'sms' then address end))
                from care_circle_members member join users carer on carer.id = member.user_id
                where member.enrolment_id = $1 and member.state = 'active' and carer.status = 'active'
                order by member.sequence
              ) as carers,
              array(
                select reading.entry from unrepeated_readings waiting
                join measurement_history reading on (reading.enrolment_id, reading.id) = ($1, entry_id)
                where waiting.enrolment_id = $1 and shown_through >= $2
                order by reading.started_at
              ) as "unrepeatedReadings",
              patient.status <> 'deleted'
                and exists (select from owed_plan_notices where enrolment_id = $1 and has_failed) as "needsTelling",
              (select min(created_at) from unread_update_notices
               where enrolment_id = $1 and channel = 'call' and state = 'listed'
                 and patient.status <> 'deleted') as "unreadUrgentAt"
       from enrolments enrolment
       join users patient on patient.id = enrolment.patient_id
       join users staff on staff.id = enrolment.assigned_staff_id
       join providers provider on provider.id = enrolment.provider_id
       where enrolment.id = $1`,
      [enrolmentId, today]
    );
  }

  async owedAssessmentIds(db: Queryable, enrolmentId: string, today: string): Promise<string[]> {
    const rows = await db.rows<{ id: string }>(
      `select assessment_id as id from assessments_owed($2, 'open', null, null) where enrolment_id = $1
       union
       select assessment_id from assessments_owed($2, 'overdue', null, null) where enrolment_id = $1`,
      [enrolmentId, today]
    );
    return rows.map(({ id }) => id);
  }
}
