import type { ListedUse } from '@mendalong/shared/contracts/asNeeded';
import type { ContentWording } from '@mendalong/shared/contracts/library';
import type { HistoryEntry, MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { Task } from '@mendalong/shared/contracts/tasks';
import { buildTask, type TaskInstance } from '@mendalong/shared/rules/buildTask';
import { itemOf } from '@mendalong/shared/rules/versions';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';
import {
  ResponsesRepository,
  type StoredResponse,
} from '#features/today/responses/responses.repository';
import { TaskUsesRepository } from '#features/today/tasks/taskUses.repository';
import { hashedId } from './elements';

/** Null once their account has been purged. */
export type Author = Task['completedBy'];

export interface TaskEntry {
  id: string;
  task: Task;
}

export interface MeasurementEntry extends Omit<HistoryEntry, 'carerName' | 'deviceId'> {
  isAmended: boolean;
  author: Author;
}

export interface PhotoEntry {
  id: string;
  /** Null until it has arrived. */
  fileName: string | null;
}

export interface ArrivedPhoto extends PhotoEntry {
  fileName: string;
}

export interface MessageEntry {
  id: string;
  answersId: string | null;
  /** The article or video that a question is about, or the task that a note is on. */
  topic: string | null;
  /** The task that a note is on. */
  taskId: string | null;
  body: string;
  photos: PhotoEntry[];
  sentAt: string;
  isFromStaff: boolean;
  isUrgent: boolean;
  author: Author;
}

export interface UnderstoodEntry extends Omit<ContentWording, 'edition'> {
  id: string;
  understoodAt: string;
}

/** A day's entries of one kind, added up. */
export interface DayTotal extends Pick<MeasurementEntry, 'type' | 'date'> {
  total: number;
  entryIds: string[];
}

const PHOTO_ID = `md5(concat('photo', photo.enrolment_id, photo.id))::uuid`;
const MEASUREMENT_ID = `md5(concat('measurement', enrolment_id, id))::uuid`;

/** Slot 0 is left out, so a task keeps the id that it had in exports from before tasks had times. */
function taskIdSql(templateId: string): string {
  return `md5(concat('task', enrolment_id, to_char(due_date, 'YYYY-MM-DD'), ${templateId},
                     '/' || nullif(slot, 0)))::uuid`;
}

/**
 * A task has no id, and an id that a phone chose is unique only within its episode. So each exported
 * id is a hash of the row's key: the same in every export, and never shared by two patients.
 * What a patient can add to comes in pages.
 */
@Injectable()
export class EntriesRepository {
  constructor(
    private readonly storedResponses: ResponsesRepository,
    private readonly taskUses: TaskUsesRepository,
    private readonly versions: VersionsRepository
  ) {}

  async *tasks(tx: Queryable, space: Space): AsyncGenerator<TaskEntry[]> {
    const { enrolmentId, schedule } = space;
    const pages = tx.pages<{ id: string; versionId: string; instance: TaskInstance }>(
      `select ${taskIdSql("instance ->> 'templateId'")} as id, instance ->> 'versionId' as "versionId", instance
       from visible_tasks where enrolment_id = $1 order by due_date, position, due_at, slot`,
      [enrolmentId]
    );
    for await (const rows of pages) {
      yield await this.versions.buildEachFor(tx, space, rows, (version, { id, instance }) => ({
        id,
        task: buildTask(version, schedule, instance),
      }));
    }
  }

  async *uses(tx: Queryable, space: Space): AsyncGenerator<ListedUse[]> {
    for await (const uses of this.taskUses.allInPages(tx, space)) {
      yield uses.map((use) => ({ ...use, id: hashedId(`use${space.enrolmentId}${use.id}`) }));
    }
  }

  responses(tx: Queryable, space: Space): AsyncGenerator<StoredResponse[]> {
    return this.storedResponses.allInPages(tx, space);
  }

  measurements(tx: Queryable, { enrolmentId }: Space): AsyncGenerator<MeasurementEntry[]> {
    return tx.pages(
      `select ${MEASUREMENT_ID} as id, type, value, value2,
              started_at as start, ended_at as "end", date, quality, source, changed_at as "changedAt",
              is_amended as "isAmended",
              (select json_build_object('id', id, 'name', name) from users where id = changed_by) as author
       from counted_measurements where enrolment_id = $1
       order by started_at, type`,
      [enrolmentId]
    );
  }

  dayTotals(
    tx: Queryable,
    { enrolmentId }: Space,
    types: MeasurementType[]
  ): AsyncGenerator<DayTotal[]> {
    return tx.pages(
      `select type, date, sum(value) as total,
              json_agg(${MEASUREMENT_ID} order by started_at) as "entryIds"
       from counted_measurements where enrolment_id = $1 and type = any($2)
       group by type, date order by type, date`,
      [enrolmentId, types]
    );
  }

  async understood(db: Queryable, { enrolmentId }: Space): Promise<UnderstoodEntry[]> {
    const rows = await db.rows<{
      id: string;
      versionId: string;
      language: Language | null;
      itemId: string;
      understoodAt: string;
    }>(
      `select md5(concat('understood', enrolment_id, content_item_id, edition))::uuid as id,
              version_id as "versionId", language, content_item_id as "itemId",
              changed_at as "understoodAt"
       from content_standings where enrolment_id = $1 and status = 'understood' order by changed_at`,
      [enrolmentId]
    );
    return this.versions.buildEach(db, rows, async (_version, standing) => {
      const { contentItems } = await this.versions.getAsRead(db, standing);
      return { ...itemOf(contentItems, standing.itemId), ...standing };
    });
  }

  async *messages(tx: Queryable, space: Space): AsyncGenerator<MessageEntry[]> {
    const phrasebook = await this.versions.phrasebookFor(tx, space);
    const pages = tx.pages<MessageEntry & { topicId: string }>(
      `with questions as (
         select question.*, item.document ->> 'title' as title
         from content_questions question
         join content_standings standing using (enrolment_id, content_item_id, edition)
         join content_items item on item.version_id = standing.version_id and item.id = content_item_id
         where question.enrolment_id = $1
       ),
       messages (key, answers_key, topic, body, sent_at, is_from_staff, author_id, topic_id) as (
         select id::text, null, null, body, created_at, true, author_id, null::uuid
         from updates where enrolment_id = $1 and not is_from_member
         union all
         -- A thread that a patient or carer began has the id of its first reply.
         select 'reply' || reply.id,
                case when answers_id is not null then 'reply' || answers_id
                     when not thread.is_from_member then update_id::text
                     when reply.id <> update_id then 'reply' || update_id end,
                null, reply.body, written_at, answers_id is not null, reply.author_id, null
         from update_replies reply join updates thread on thread.id = update_id
         where reply.enrolment_id = $1
         union all
         select 'question' || id, null, title, words, asked_at, false, $2::uuid, content_item_id
         from questions
         union all
         select 'answer' || id, 'question' || id, title, answer, answered_at, true, answered_by,
                content_item_id
         from questions where answered_at is not null
         union all
         select 'note' || note.id, null, task.title, words, written_at, false, written_by, template_id
         from task_notes note
         join titled_tasks task using (enrolment_id, due_date, template_id, slot)
         where enrolment_id = $1
       ),
       attached (key, photos) as (
         select 'reply' || reply_id,
                json_agg(json_build_object('id', ${PHOTO_ID},
                                           'fileName', file_name) order by position)
         from photos photo where enrolment_id = $1 group by reply_id
       ),
       urgent (key) as (
         select id::text from updates where enrolment_id = $1 and is_urgent
         union all
         select 'reply' || id from update_replies where enrolment_id = $1 and is_urgent
       ),
       noted_tasks (key, id) as (
         select 'note' || note.id, ${taskIdSql('template_id')}
         from task_notes note
         join task_instances task using (enrolment_id, due_date, template_id, slot)
         where enrolment_id = $1 and not (task.is_withdrawn and task.state = 'due')
       )
       select md5($1::text || key)::uuid as id, md5($1::text || answers_key)::uuid as "answersId",
              topic, topic_id as "topicId", noted_tasks.id as "taskId", body, coalesce(photos, '[]') as photos,
              sent_at as "sentAt", is_from_staff as "isFromStaff",
              key in (select key from urgent) as "isUrgent",
              (select json_build_object('id', id, 'name', name) from users where id = author_id) as author
       from messages left join noted_tasks using (key) left join attached using (key)
       order by sent_at`,
      [space.enrolmentId, space.patientId]
    );
    for await (const messages of pages) {
      yield messages.map(({ topicId, ...message }) => ({
        ...message,
        topic: message.topic && phrasebook(message.topic, topicId),
      }));
    }
  }

  /** Those that have arrived. An id and a name are all that is held of each. */
  photos(db: Queryable, { enrolmentId }: Space): Promise<ArrivedPhoto[]> {
    return db.rows(
      `select ${PHOTO_ID} as id, file_name as "fileName"
       from photos photo
       join update_replies reply on reply.enrolment_id = $1 and reply.id = photo.reply_id
       where photo.enrolment_id = $1 and file_name is not null
       order by reply.written_at, photo.position`,
      [enrolmentId]
    );
  }
}
