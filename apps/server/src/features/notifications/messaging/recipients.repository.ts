import type { Channel } from '@mendalong/shared/contracts/invites';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface Recipient {
  email: string | null;
  phone: string | null;
  /** Whether they have shown each address to be theirs. Staff may have mistyped any other. */
  isProven: Record<Channel, boolean>;
  language: Language;
  providerName: string;
}

export interface Addressee {
  userId: string;
  /** The episode that the message is about. Undefined if it is about none. */
  enrolmentId: string | undefined;
}

export interface Envelope {
  channel: Channel;
  /** Null where the reader has none on that channel, and so cannot be reached. */
  address: string | null;
  language: Language;
  providerName: string;
}

@Injectable()
export class RecipientsRepository {
  get(db: Queryable, userId: string): Promise<Recipient> {
    return db.one(
      `select users.email, users.phone, users.language, providers.name as "providerName",
              json_build_object(
                'email', (users.email = any(users.proven_addresses)) is true,
                'sms', (users.phone = any(users.proven_addresses)) is true
              ) as "isProven"
       from users join providers on providers.id = users.provider_id
       where users.id = $1`,
      [userId]
    );
  }

  /** Whether the reader has died, or the patient whom the message is about. */
  isSilenced(db: Queryable, { userId, enrolmentId }: Addressee): Promise<boolean> {
    return db.exists('select 1 where is_silenced($1, $2)', [userId, enrolmentId]);
  }

  /** Each person who is on duty for any of the patients, with one of those patients. */
  onDutyFor(
    db: Queryable,
    enrolmentIds: string[],
    now: Date
  ): Promise<{ userId: string; enrolmentId: string }[]> {
    return db.rows(
      `select distinct on (duty.user_id) duty.user_id as "userId", enrolment.id as "enrolmentId"
       from enrolments enrolment join staff_on_duty($2) duty using (assigned_staff_id)
       where enrolment.id = any($1)`,
      [enrolmentIds, now]
    );
  }
}
