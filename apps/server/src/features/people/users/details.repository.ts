import type { Preferences } from '@mendalong/shared/contracts/account';
import type { Channel } from '@mendalong/shared/contracts/invites';
import type { StoredDetails } from '@mendalong/shared/rules/corrections';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { violatedConstraint } from '#database/failures';
import { InvalidInput } from '#errors/refusal';
import { refuseTakenContact } from './users.repository';

/** A person's name, addresses, record number and preferences. */
@Injectable()
export class DetailsRepository {
  /** Locks the user too, as the patient or staff in another episode may be changing the details. */
  lock(tx: Queryable, patientId: string): Promise<StoredDetails & { country: string }> {
    return tx.one(
      `select name, date_of_birth as "dateOfBirth", record_number as "recordNumber", language,
              email, phone, (select country from providers where id = provider_id)
       from users where id = $1 for no key update`,
      [patientId]
    );
  }

  async correct(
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

  async setName(tx: Queryable, userId: string, name: string): Promise<void> {
    await tx.run(
      'update users set name = $2, original_name = coalesce(original_name, name) where id = $1',
      [userId, name]
    );
  }

  async setProvenAddress(
    tx: Queryable,
    userId: string,
    channel: Channel,
    address: string
  ): Promise<void> {
    await tx
      .run(
        `update users
         set email = case $2 when 'email' then $3 else email end,
             phone = case $2 when 'sms' then $3 else phone end,
             proven_addresses = array_append(proven_addresses, $3)
         where id = $1`,
        [userId, channel, address]
      )
      .catch(refuseTakenContact);
  }

  async setPreferences(db: Queryable, userId: string, preferences: Preferences): Promise<void> {
    const { language, ...units } = preferences;
    await db.run(
      'update users set language = coalesce($2, language), units = units || $3 where id = $1',
      [userId, language, units]
    );
  }
}
