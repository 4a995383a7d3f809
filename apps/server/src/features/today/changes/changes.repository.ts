import type {
  ChangeConfirmationRecord,
  ListedChange,
} from '@mendalong/shared/contracts/listedChanges';
import type { MadeChange } from '@mendalong/shared/rules/toldChanges';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Enrolment } from '#features/enrolments/enrolment';

export type MadeOnVersion = MadeChange & { versionId: string };

type ChangeRow = MadeOnVersion &
  Pick<ListedChange, 'madeByName' | 'confirmations' | 'isUnconfirmed'>;

@Injectable()
export class ChangesRepository {
  list(
    db: Queryable,
    { enrolmentId, patientId, timeZone }: Enrolment,
    lastRevision: number
  ): Promise<ChangeRow[]> {
    return db.rows(
      `select revision, version_id as "versionId", made_at as "madeAt",
         (made_at at time zone $3)::date as date,
         (select name from users where id = made_by) as "madeByName",
         array(
           select json_build_object(
             'role', case when user_id = $2 then 'patient' else 'carer' end,
             'name', (select name from users where id = user_id),
             'confirmedAt', confirmed_at
           )
           from change_confirmations
           where enrolment_id = $1 and revision = change.revision order by confirmed_at
         ) as confirmations,
         revision in (
           select revision from unconfirmed_changes where enrolment_id = $1 and user_id = $2
         ) as "isUnconfirmed"
       from own_changes change where enrolment_id = $1 and revision <= $4 order by revision`,
      [enrolmentId, patientId, timeZone, lastRevision]
    );
  }

  /** A change keeps the time at which the reader first confirmed it. */
  async confirm(
    tx: Queryable,
    readerId: string,
    { enrolmentId, revision, changedAt }: ChangeConfirmationRecord
  ): Promise<void> {
    await tx.run(
      `insert into change_confirmations (enrolment_id, revision, user_id, confirmed_at)
       select enrolment_id, revision, user_id, greatest(made_at, $4) from unconfirmed_changes
       where enrolment_id = $1 and user_id = $2 and revision <= $3`,
      [enrolmentId, readerId, revision, changedAt]
    );
  }
}
