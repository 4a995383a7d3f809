import type { CorrectDetailsRequest } from '@mendalong/shared/contracts/enrolments';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';
import { violatedConstraint } from '../../database/failures';
import { InvalidInput } from '../../errors/refusal';
import { refuseTakenContact, type Contact } from '../users/users.repository';

@Injectable()
export class CorrectionsRepository {
  async setDetails(
    tx: Queryable,
    patientId: string,
    { name, dateOfBirth, language }: CorrectDetailsRequest,
    { email, phone }: Contact
  ): Promise<void> {
    await tx
      .run(
        `update users set name = $2, date_of_birth = $3, language = $4, email = $5, phone = $6
         where id = $1`,
        [patientId, name, dateOfBirth, language, email, phone]
      )
      .catch(refuseTakenContact);
  }

  /** An empty number removes the one that the patient had. */
  async setRecordNumber(tx: Queryable, patientId: string, recordNumber: string): Promise<void> {
    try {
      await tx.run(`update users set record_number = nullif($2, '') where id = $1`, [
        patientId,
        recordNumber,
      ]);
    } catch (error) {
      if (violatedConstraint(error) !== 'users_record_number_key') throw error;
      throw InvalidInput.at('recordNumber', 'recordNumberTaken');
    }
  }

  async assign(tx: Queryable, enrolmentId: string, staffId: string): Promise<void> {
    await tx.run('update enrolments set assigned_staff_id = $2 where id = $1', [
      enrolmentId,
      staffId,
    ]);
  }
}
