import type { Revision } from '@mendalong/shared/rules/measurementChanges';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

interface KnownBreach {
  ruleId: string;
  entryId: string;
}

/** A day whose total has changed. */
export interface ChangedTotal extends Pick<Revision, 'type' | 'date'> {
  /** A person edited or deleted one of its entries. Otherwise one arrived after the day was over. */
  isCorrected: boolean;
}

/** True of a breach by an earlier sample. A sensor's daily summary keeps one id all day. */
const IS_OF_ANOTHER_SAMPLE = `exists (
  select from measurements
  where enrolment_id = $1 and id = breach.entry_id
    and stands_for ? 'mean' and started_at <> breach.occurred_at)`;

@Injectable()
export class ReadingBreachesRepository {
  /** The breaches already recorded for these entries, unless the entry has changed since. */
  known(db: Queryable, enrolmentId: string, entryIds: (string | null)[]): Promise<KnownBreach[]> {
    return db.rows(
      `select alert.rule_id as "ruleId", breach.entry_id as "entryId"
       from alerts alert
       join alert_breaches breach on breach.alert_id = alert.id
       where alert.enrolment_id = $1 and breach.entry_id in (select unnest($2::uuid[]))
         and breach.entry_change is null and not ${IS_OF_ANOTHER_SAMPLE}`,
      [enrolmentId, entryIds]
    );
  }

  /**
   * A total's breach names one entry of its day, and rests on them all. A late entry marks only a
   * breach that nobody entered: one that midnight found in what had arrived by then.
   */
  async markTotalsChanged(
    tx: Queryable,
    enrolmentId: string,
    days: ChangedTotal[]
  ): Promise<boolean> {
    const marked = await tx.run(
      `update alert_breaches breach set entry_change = 'edited'
       from alerts alert, measurements entry,
            json_to_recordset($2) as day (type text, date date, "isCorrected" boolean)
       where alert.enrolment_id = $1 and breach.alert_id = alert.id and breach.entry_change is null
         and entry.enrolment_id = $1 and entry.id = breach.entry_id
         and (entry.type, entry.date) = (day.type, day.date)
         and (day."isCorrected" or breach.entered_by is null)`,
      [enrolmentId, JSON.stringify(days)]
    );
    return marked > 0;
  }

  /** Returns the ids of the entries whose breaches were marked. */
  async markCorrected(
    tx: Queryable,
    enrolmentId: string,
    corrections: Revision[]
  ): Promise<string[]> {
    const marked = await tx.rows<{ entryId: string }>(
      `update alert_breaches breach
       set entry_change = case
         when entry_id in (select unnest($3::uuid[])) or baseline_entry_id in (select unnest($3::uuid[]))
         then 'deleted' else 'edited' end
       from alerts alert
       where alert.enrolment_id = $1 and breach.alert_id = alert.id
         and (entry_id in (select unnest($2::uuid[])) or baseline_entry_id in (select unnest($2::uuid[])))
         and not ${IS_OF_ANOTHER_SAMPLE}
       returning breach.entry_id as "entryId"`,
      [
        enrolmentId,
        corrections.map(({ id }) => id),
        corrections.filter(({ isDeleted }) => isDeleted).map(({ id }) => id),
      ]
    );
    return marked.map(({ entryId }) => entryId);
  }
}
