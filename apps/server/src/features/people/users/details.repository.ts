import type { StoredDetails } from '@mendalong/shared/rules/corrections';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { refuseTakenContact } from './users.repository';

@Injectable()
export class CorrectionsRepository {
  /** The enrolment's lock holds back neither the patient nor staff on another of their episodes. */
  lockDetails(tx: Queryable, patientId: string): Promise<StoredDetails & { country: string }> {
    return tx.one(
      `select name, date_of_birth as "dateOfBirth", record_number as "recordNumber", language,
              email, phone, (select country from providers where id = provider_id)
       from users where id = $1 for no key update`,
      [patientId]
    );
  }

  async setDetails(
    tx: Queryable,
    patientId: string,
    { name, dateOfBirth, language, email, phone }: StoredDetails
  ): Promise<void> {
    await tx
      .run(
        `update users set name = $2, date_of_birth = $3, language = $4, email = $5, phone = $6
         where id = $1`,
        [patientId, name, dateOfBirth, language, email, phone]
      )
      .catch(refuseTakenContact);
  }
}
