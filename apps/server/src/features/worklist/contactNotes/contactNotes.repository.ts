import {
  MOST_FOLLOW_UPS_AT_ONCE,
  type ContactNote,
  type NoteToFollowUp,
} from '@mendalong/shared/contracts/contactNotes';
import type { Page } from '@mendalong/shared/contracts/paging';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';
import type { Space } from '#features/spaces/space';

interface NewNote extends Pick<ContactNote, 'id' | 'outcome' | 'words'> {
  authorId: string;
  followUpAt: Date | null;
}

/** Takes the enrolment as $1, and the provider's time zone as $2. */
const NOTES_OF_PATIENT = `
  select id, outcome, words, written_at as "writtenAt",
         (select name from users where users.id = written_by) as "authorName",
         case when follow_up_at is not null then json_build_object(
           'dueAt', follow_up_at,
           'date', (follow_up_at at time zone $2)::date,
           'time', to_char(follow_up_at at time zone $2, 'HH24:MI'),
           'doneAt', followed_up_at,
           'doneByName', (select name from users where users.id = followed_up_by)
         ) end as "followUp"
  from contact_notes where enrolment_id = $1`;

@Injectable()
export class ContactNotesRepository {
  async page(db: Queryable, space: Space, offset: number): Promise<Page<ContactNote>> {
    const rows = await db.rows<ContactNote>(
      `${NOTES_OF_PATIENT} order by sequence desc limit $3 offset $4`,
      [space.enrolmentId, space.timeZone, PAGE_LIMIT, offset]
    );
    return toPage(rows, offset);
  }

  oldestFirst(db: Queryable, { enrolmentId, timeZone }: Space): Promise<ContactNote[]> {
    return db.rows(`${NOTES_OF_PATIENT} order by sequence`, [enrolmentId, timeZone]);
  }

  withIds(db: Queryable, { enrolmentId, timeZone }: Space, ids: string[]): Promise<ContactNote[]> {
    return db.rows(`${NOTES_OF_PATIENT} and id = any($3)`, [enrolmentId, timeZone, ids]);
  }

  latest(db: Queryable, { enrolmentId, timeZone }: Space): Promise<ContactNote | undefined> {
    return db.first(`${NOTES_OF_PATIENT} order by sequence desc limit 1`, [enrolmentId, timeZone]);
  }

  toFollowUp(db: Queryable, { enrolmentId, timeZone }: Space): Promise<NoteToFollowUp[]> {
    return db.rows(
      `${NOTES_OF_PATIENT} and id in (select id from open_follow_ups where enrolment_id = $1)
       order by follow_up_at, sequence limit $3`,
      [enrolmentId, timeZone, MOST_FOLLOW_UPS_AT_ONCE]
    );
  }

  has(db: Queryable, enrolmentId: string, noteId: string): Promise<boolean> {
    return db.exists('select id from contact_notes where enrolment_id = $1 and id = $2', [
      enrolmentId,
      noteId,
    ]);
  }

  hasFollowUp(db: Queryable, enrolmentId: string, noteId: string): Promise<boolean> {
    return db.exists(
      `select id from contact_notes
       where enrolment_id = $1 and id = $2 and follow_up_at is not null`,
      [enrolmentId, noteId]
    );
  }

  async add(tx: Queryable, enrolmentId: string, note: NewNote, now: Date): Promise<void> {
    await tx.run(
      `insert into contact_notes (enrolment_id, id, outcome, words, written_by, written_at, follow_up_at)
       values ($1, $2, $3, $4, $5, $6, $7)`,
      [enrolmentId, note.id, note.outcome, note.words, note.authorId, now, note.followUpAt]
    );
  }

  /** A follow-up keeps the name of the first who marked it. */
  async markFollowedUp(
    tx: Queryable,
    enrolmentId: string,
    noteIds: string[],
    staffId: string,
    now: Date
  ): Promise<void> {
    await tx.run(
      `update contact_notes set followed_up_by = $3, followed_up_at = $4
       where enrolment_id = $1 and id = any($2)
         and follow_up_at is not null and followed_up_at is null`,
      [enrolmentId, noteIds, staffId, now]
    );
  }
}
