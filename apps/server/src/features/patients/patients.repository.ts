import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';

type Particulars = Pick<
  PatientDetail,
  'name' | 'dateOfBirth' | 'email' | 'phone' | 'pathwayName' | 'assignedStaffName'
>;

@Injectable()
export class PatientsRepository {
  particulars(db: Queryable, enrolmentId: string): Promise<Particulars> {
    return db.one(
      `select patient.name, patient.date_of_birth as "dateOfBirth", patient.email, patient.phone,
              pathway.name as "pathwayName", staff.name as "assignedStaffName"
       from enrolments enrolment
       join users patient on patient.id = enrolment.patient_id
       join users staff on staff.id = enrolment.assigned_staff_id
       join pathways pathway on pathway.id = enrolment.pathway_id
       where enrolment.id = $1`,
      [enrolmentId]
    );
  }
}
