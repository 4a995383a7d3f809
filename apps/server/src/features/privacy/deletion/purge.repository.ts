import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Leaver } from './mentions';

/** Everything that people type into a patient's record, by table. */
const FREE_TEXT = [
  { table: 'alert_events', column: 'note' },
  { table: 'content_questions', column: 'answer' },
  { table: 'content_questions', column: 'words' },
  { table: 'devices', column: 'name' },
  { table: 'task_notes', column: 'words' },
  { table: 'update_replies', column: 'body' },
  { table: 'updates', column: 'body' },
];

@Injectable()
export class PurgeRepository {
  /** An invite to a care circle holds a name and an address, and no account until it is accepted. */
  async deleteCircleInvitesTo(tx: Queryable, userId: string): Promise<void> {
    await tx.run(
      `with places as (
         delete from care_circle_members member
         using users, enrolments enrolment
         where users.id = $1 and member.state = 'pending' and member.address in (users.email, users.phone)
           and enrolment.id = member.enrolment_id and enrolment.provider_id = users.provider_id
         returning member.id
       )
       delete from invites where member_id in (select id from places)`,
      [userId]
    );
  }

  async deleteEnrolments(tx: Queryable, patientId: string): Promise<string[]> {
    const enrolments = await tx.rows<{ id: string }>(
      'delete from enrolments where patient_id = $1 returning id',
      [patientId]
    );
    return enrolments.map((enrolment) => enrolment.id);
  }

  leaver(db: Queryable, userId: string): Promise<Leaver> {
    return db.one(
      `select name, coalesce(original_name, name) as "originalName", email, phone
       from users where id = $1`,
      [userId]
    );
  }

  /** In every record that the user opened, or in whose care circle they were. */
  async blankMentions(tx: Queryable, userId: string, pattern: string): Promise<void> {
    const { enrolmentIds } = await tx.one<{ enrolmentIds: string[] }>(
      `select array(
         select enrolment_id from audit_log where actor_id = $1 and enrolment_id is not null
         union select enrolment_id from care_circle_members where user_id = $1
       ) as "enrolmentIds"`,
      [userId]
    );
    for (const { table, column } of FREE_TEXT) {
      await tx.run(
        `update ${table} set ${column} = regexp_replace(${column}, $2, '[…]', 'g')
         where enrolment_id = any($1) and ${column} ~ $2`,
        [enrolmentIds, pattern]
      );
    }
  }

  /** Failed sign-ins are counted under a hash of the account's id or of an address. */
  async deleteUser(tx: Queryable, userId: string): Promise<void> {
    await tx.run(
      `with purged as (delete from users where id = $1 returning id::text, email, phone)
       delete from sign_in_attempts
       where key_hash in (
         select sha256(convert_to(unnest(array[id, email, phone]), 'UTF8')) from purged
       )`,
      [userId]
    );
  }

  /** Until the transaction ends. The audit log's trigger refuses this to everything else. */
  async allowAnonymising(tx: Queryable): Promise<void> {
    await tx.run(`select set_config('mendalong.purging', 'on', true)`);
  }
}
