import type { CorrectDetailsRequest } from '@mendalong/shared/contracts/enrolments';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';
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
}
