import type { Page } from '@mendalong/shared/contracts/paging';
import type { ResponseRecord } from '@mendalong/shared/contracts/responses';
import type { ListedNote, TaskNote } from '@mendalong/shared/contracts/taskNotes';
import type { TaskChange } from '@mendalong/shared/contracts/tasks';
import { writtenAnswersOf } from '@mendalong/shared/rules/responseResults';
import { itemOf } from '@mendalong/shared/rules/versions';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';

export interface StoredNote {
  enrolmentId: string;
  id: string;
  authorId: string | null;
}

interface NewNote extends Omit<TaskNote, 'author'> {
  authorId: string;
  needsAnswer: boolean;
}

interface NoteRow extends Omit<ListedNote, 'writtenAnswers'> {
  /** The task's template, or the assessment. */
  itemId: string;
  response: Pick<ResponseRecord, 'versionId' | 'assessmentId' | 'answers'> | null;
}

const NOTES_OF_PATIENT = `
  with notes as (
    select note.id, note.state, words, written_at, written_by, task.title, due_date, sequence,
           case when not needs_call then due_at end as due_at,
           false as is_use, needs_answer, seen_by, seen_at, null::json as response, template_id as item_id
    from task_notes note
    join titled_tasks task using (enrolment_id, due_date, template_id, slot)
    where enrolment_id = $1
    union all
    select id, null, '', used_at, changed_by, title, date, 0, null, true, needs_answer, seen_by, seen_at,
           null, template_id
    from standing_uses where enrolment_id = $1 and is_too_soon
    union all
    select id, null, '', submitted_at, submitted_by, '', due_date, 0, null, false, needs_answer,
           seen_by, seen_at,
           json_build_object('versionId', version_id, 'assessmentId', assessment_id, 'answers', answers),
           assessment_id
    from assessment_responses where enrolment_id = $1 and has_text
  )
  select id, state, words, written_at as "writtenAt",
         (select json_build_object('id', id, 'name', name) from users where id = written_by) as author,
         title as "taskTitle", due_date as "dueDate", due_at as "dueAt", is_use as "isUseTooSoon",
         needs_answer as "needsAnswer",
         (select name from users where id = seen_by) as "seenByName", seen_at as "seenAt", response,
         item_id as "itemId"
  from notes`;

/**
 * To staff, a use of an as-needed task that came too soon is one more note, with the use's id. So is a
 * response that holds free text.
 */
@Injectable()
export class TaskNotesRepository {
  constructor(private readonly versions: VersionsRepository) {}

  /** Notes that need an answer come first, however old they are. */
  async page(db: Queryable, space: Space, offset: number): Promise<Page<ListedNote>> {
    const rows = await db.rows<NoteRow>(
      `${NOTES_OF_PATIENT}
       order by needs_answer desc, written_at desc, sequence desc, id limit $2 offset $3`,
      [space.enrolmentId, PAGE_LIMIT, offset]
    );
    return toPage(await this.buildEach(db, space, rows), offset);
  }

  async withIds(db: Queryable, space: Space, ids: string[]): Promise<ListedNote[]> {
    const rows = await db.rows<NoteRow>(`${NOTES_OF_PATIENT} where id = any($2)`, [
      space.enrolmentId,
      ids,
    ]);
    return this.buildEach(db, space, rows);
  }

  find(db: Queryable, enrolmentId: string, noteId: string): Promise<StoredNote | undefined> {
    return db.first(
      `select enrolment_id as "enrolmentId", id, written_by as "authorId"
       from task_notes where enrolment_id = $1 and id = $2
       union all
       select enrolment_id, id, changed_by from task_uses where enrolment_id = $1 and id = $2
       union all
       select enrolment_id, id, submitted_by from assessment_responses
       where enrolment_id = $1 and id = $2 and has_text`,
      [enrolmentId, noteId]
    );
  }

  async add(tx: Queryable, task: TaskChange, note: NewNote): Promise<void> {
    await tx.run(
      `insert into task_notes
         (enrolment_id, due_date, template_id, slot, id, state, words, written_by, written_at, needs_answer)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
      [
        task.enrolmentId,
        task.dueDate,
        task.templateId,
        task.slot,
        note.id,
        note.state,
        note.words,
        note.authorId,
        note.writtenAt,
        note.needsAnswer,
      ]
    );
  }

  /** The note keeps the name of the first who saw it. */
  async markSeen(tx: Queryable, note: StoredNote, staffId: string, now: Date): Promise<void> {
    await tx.run(
      `with seen_use as (
         update task_uses set seen_by = $3, seen_at = $4
         where enrolment_id = $1 and id = $2 and seen_at is null
       ),
       seen_response as (
         update assessment_responses set needs_answer = false, seen_by = $3, seen_at = $4
         where enrolment_id = $1 and id = $2 and seen_at is null
       )
       update task_notes set needs_answer = false, seen_by = $3, seen_at = $4
       where enrolment_id = $1 and id = $2 and seen_at is null`,
      [note.enrolmentId, note.id, staffId, now]
    );
  }

  private async buildEach(db: Queryable, space: Space, rows: NoteRow[]): Promise<ListedNote[]> {
    const phrasebook = await this.versions.phrasebookFor(db, space);
    const notes: ListedNote[] = [];
    for (const { itemId, ...row } of rows) {
      const taskTitle = phrasebook(row.taskTitle, itemId);
      notes.push(await this.build(db, space, { ...row, taskTitle }));
    }
    return notes;
  }

  private async build(
    db: Queryable,
    space: Space,
    { response, ...note }: Omit<NoteRow, 'itemId'>
  ): Promise<ListedNote> {
    if (!response) return { ...note, writtenAnswers: [] };
    const { assessments } = await this.versions.getFor(db, space, response.versionId);
    const { title, questions } = itemOf(assessments, response.assessmentId);
    const writtenAnswers = writtenAnswersOf({ questions, answers: response.answers });
    const words = writtenAnswers.map((answer) => answer.words).join('\n\n');
    return { ...note, taskTitle: title, words, writtenAnswers };
  }
}
