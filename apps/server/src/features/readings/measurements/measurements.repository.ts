import type {
  HistoryEntry,
  HistoryQuery,
  MeasurementType,
} from '@mendalong/shared/contracts/measurements';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { Revision } from '@mendalong/shared/rules/measurementChanges';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';

const REVISION_COLUMNS = `id, type, value, value2, started_at as start, ended_at as "end", date,
  quality, source, device_id as "deviceId", device_user as "deviceUser", is_deleted as "isDeleted",
  changed_at as "changedAt", other_ids as "otherIds", as_imported as "asImported",
  stands_for as "standsFor"`;

/** The entries of one type from one date to another, both included. */
export interface Stretch {
  type: MeasurementType;
  first: string;
  last: string;
}

/** A stretch, and how far beyond it a rule looks. */
export interface Reach extends Stretch {
  /** This many more days with entries, at each end. */
  moreDates: number;
  /** And then this many calendar days before the first. */
  daysBefore: number;
}

/** The entries of a stretch that start from one instant to another. */
export interface Neighbourhood extends Stretch {
  since: Date;
  until: Date;
}

export interface SignedRevision extends Revision {
  changedBy: string | null;
}

export interface MeasurementRow extends SignedRevision {
  isReplaced: boolean;
}

/** At this time, one user of a device was found not to be the patient. */
export interface Withdrawal {
  deviceId: string;
  user: number;
  at: string;
}

@Injectable()
export class MeasurementsRepository {
  async page(
    db: Queryable,
    enrolmentId: string,
    { type, offset }: HistoryQuery
  ): Promise<Page<HistoryEntry>> {
    const rows = await db.rows<{ entry: HistoryEntry }>(
      `select entry from measurement_history
       where enrolment_id = $1 and id in (
         select id from measurements
         where enrolment_id = $1 and not is_deleted and ($2::text is null or type = $2)
         order by date desc, started_at desc, changed_at desc, id limit $3 offset $4
       )
       order by date desc, started_at desc, changed_at desc, id`,
      [enrolmentId, type, PAGE_LIMIT, offset]
    );
    return toPage(
      rows.map((row) => row.entry),
      offset
    );
  }

  /** Deleted ones too. */
  withIds(db: Queryable, enrolmentId: string, ids: string[]): Promise<Revision[]> {
    return db.rows(
      `select ${REVISION_COLUMNS} from measurements where enrolment_id = $1 and id = any($2)`,
      [enrolmentId, ids]
    );
  }

  /** The entries that have one of these ids, and their neighbours. Deleted ones too. */
  withNeighbours(
    db: Queryable,
    enrolmentId: string,
    ids: string[],
    neighbourhoods: Neighbourhood[]
  ): Promise<SignedRevision[]> {
    return db.rows(
      `select ${REVISION_COLUMNS}, changed_by as "changedBy"
       from (
         select unnest($2::uuid[]) as wanted_id
         union
         select id from measurements where other_ids && $2
         union
         select neighbour.id
         from json_to_recordset($3)
           as around (type text, first date, last date, since timestamptz, until timestamptz)
         cross join lateral (
           select id from measurements
           where enrolment_id = $1 and type = around.type and not is_deleted
             and date between around.first and around.last
             and started_at between around.since and around.until
           union all
           -- An edit may have moved an import to any date.
           select id from measurements
           where enrolment_id = $1 and type = around.type and (is_deleted or as_imported is not null)
             and changed_at >= around.since - interval '1 day'
         ) neighbour
       ) wanted
       cross join lateral (
         select * from measurements where enrolment_id = $1 and id = wanted_id offset 0
       ) entry`,
      [enrolmentId, ids, JSON.stringify(neighbourhoods)]
    );
  }

  fromDevice(db: Queryable, enrolmentId: string, deviceId: string): Promise<Revision[]> {
    return db.rows(
      `select ${REVISION_COLUMNS} from measurements
       where enrolment_id = $1 and device_id = $2 and not is_deleted`,
      [enrolmentId, deviceId]
    );
  }

  withdrawals(db: Queryable, enrolmentId: string): Promise<Withdrawal[]> {
    return db.rows(
      `select id as "deviceId", withdrawn_user as "user", withdrawn_at as at
       from devices where enrolment_id = $1 and withdrawn_user is not null`,
      [enrolmentId]
    );
  }

  async within(db: Queryable, enrolmentId: string, reaches: Reach[]): Promise<Revision[]> {
    if (reaches.length === 0) return [];
    return db.rows(
      `select revision.*
       from json_to_recordset($2)
         as reach (type text, first date, last date, "moreDates" integer, "daysBefore" integer)
       cross join lateral (
         select least(reach.first, (select min(date) from (
                  select distinct date from measurements
                  where enrolment_id = $1 and type = reach.type and not is_deleted and date < reach.first
                  order by date desc limit "moreDates"
                ) earlier)) - "daysBefore" as first,
                greatest(reach.last, (select max(date) from (
                  select distinct date from measurements
                  where enrolment_id = $1 and type = reach.type and not is_deleted and date > reach.last
                  order by date limit "moreDates"
                ) later)) as last
         offset 0
       ) stretch
       cross join lateral (
         -- The offsets keep this a look-up by date. As a plain join it reads the whole history.
         select ${REVISION_COLUMNS} from measurements
         where enrolment_id = $1 and type = reach.type and not is_deleted
           and date between stretch.first and stretch.last offset 0
       ) revision`,
      [enrolmentId, JSON.stringify(reaches)]
    );
  }

  /** Returns the dates of the reading tasks that the rows bear on, which saves asking for them. */
  async put(tx: Queryable, enrolmentId: string, rows: MeasurementRow[]): Promise<string[]> {
    const days = await tx.rows<{ date: string }>(
      `with saved as (
         insert into measurements (enrolment_id, id, type, value, value2, started_at,
                                   ended_at, date, quality, source, device_id, device_user, is_deleted,
                                   changed_at, changed_by, is_replaced, other_ids, as_imported,
                                   stands_for)
         select $1, * from json_to_recordset($2) as revision (
           id uuid, type text, value double precision, value2 double precision, start timestamptz,
           "end" timestamptz, date date, quality integer, source text, "deviceId" uuid,
           "deviceUser" integer, "isDeleted" boolean, "changedAt" timestamptz, "changedBy" uuid,
           "isReplaced" boolean, "otherIds" uuid[], "asImported" jsonb, "standsFor" jsonb)
         on conflict (enrolment_id, id) do update set
           type = excluded.type, value = excluded.value, value2 = excluded.value2,
           started_at = excluded.started_at, ended_at = excluded.ended_at, date = excluded.date,
           quality = excluded.quality, source = excluded.source, device_id = excluded.device_id,
           device_user = excluded.device_user, is_deleted = excluded.is_deleted,
           changed_at = excluded.changed_at, changed_by = excluded.changed_by,
           is_replaced = excluded.is_replaced, other_ids = excluded.other_ids,
           as_imported = excluded.as_imported, stands_for = excluded.stands_for,
           is_amended = measurements.is_amended
             or (measurements.value, measurements.value2, measurements.started_at,
                 measurements.ended_at, measurements.quality) is distinct from
                (excluded.value, excluded.value2, excluded.started_at,
                 excluded.ended_at, excluded.quality)
         returning id, type, date
       )
       select distinct due_date as date from task_instances
       where enrolment_id = $1 and reading is not null
         and ((due_date, reading) in (select date, type from saved)
              or measurement_id in (select id from saved))`,
      [enrolmentId, JSON.stringify(rows)]
    );
    return days.map(({ date }) => date);
  }
}
