import type { ListedChange } from '@mendalong/shared/contracts/listedChanges';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Enrolment } from '#features/enrolments/enrolment';

type ChangeRow = Pick<
  ListedChange,
  'revision' | 'madeAt' | 'date' | 'madeByName' | 'confirmations' | 'isUnconfirmed'
> & { versionId: string };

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
}
