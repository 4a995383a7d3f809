import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Leaver } from './mentions';

/** Everything that people type into a patient's record, by table. */
const FREE_TEXT = [
  { table: 'alert_events', column: 'note' },
  { table: 'contact_notes', column: 'words' },
  { table: 'content_questions', column: 'answer' },
  { table: 'content_questions', column: 'words' },
  { table: 'devices', column: 'name' },
  { table: 'task_notes', column: 'words' },
  { table: 'update_replies', column: 'body' },
  { table: 'updates', column: 'body' },
];

/** The typed fields of a decision about one patient's plan. */
const DECISION_TEXTS = ['title', 'instructions', 'place', 'note'];

@Injectable()
export class PurgeRepository {
  /** An invite to a care circle holds a name and an address, and no account until it is accepted. */
  lockPlacesOfferedTo(tx: Queryable, userId: string): Promise<{ memberId: string }[]> {
    return tx.rows(
      `select member.id as "memberId" from users
       join care_circle_members member on member.address in (users.email, users.phone)
       join enrolments enrolment on enrolment.id = member.enrolment_id
       where users.id = $1 and member.state = 'pending' and enrolment.provider_id = users.provider_id
       for update of member`,
      [userId]
    );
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
    for (const field of DECISION_TEXTS) {
      await tx.run(
        `update own_changes set decision = decision
           || jsonb_build_object($3::text, regexp_replace(decision ->> $3, $2, '[…]', 'g'))
         where enrolment_id = any($1) and decision ->> $3 ~ $2`,
        [enrolmentIds, pattern, field]
      );
    }
    await this.blankAnswers(tx, enrolmentIds, pattern);
  }

  /** An answer that is a string is either typed text or the id of a choice. */
  private async blankAnswers(
    tx: Queryable,
    enrolmentIds: string[],
    pattern: string
  ): Promise<void> {
    const mentions = `from jsonb_each(answers) as answer, lateral (select answer.value #>> '{}' as words) typed
      where jsonb_typeof(answer.value) = 'string' and words !~ '^[0-9a-f-]{36}$' and words ~ $2`;
    await tx.run(
      `update assessment_responses set answers = answers
         || (select jsonb_object_agg(answer.key, regexp_replace(words, $2, '[…]', 'g')) ${mentions})
       where enrolment_id = any($1) and exists (select ${mentions})`,
      [enrolmentIds, pattern]
    );
  }

  /** Lets this transaction anonymise the audit log, whose trigger refuses every other change. */
  async allowAnonymising(tx: Queryable): Promise<void> {
    await tx.run(`select set_config('mendalong.purging', 'on', true)`);
  }
}
