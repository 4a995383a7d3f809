import type { Units } from '@mendalong/shared/contracts/profile';
import type { TaskNote } from '@mendalong/shared/contracts/taskNotes';
import type { Task } from '@mendalong/shared/contracts/tasks';
import type { TaskCounts } from '@mendalong/shared/rules/adherence';
import { templateAsIssued } from '@mendalong/shared/rules/buildTask';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { TASK_COUNTS, type DayCounts } from '#features/monitoring/adherence/adherence.repository';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';
import { tallyByWording, type TaskTally } from './taskTallies';

export interface Reader {
  name: string;
  units: Units;
}

type SettledRow = TaskCounts & Pick<Task, 'templateId' | 'dueDate' | 'versionId' | 'revision'>;

export interface PrintedNote
  extends
    Pick<Task, 'title' | 'dueDate' | 'dueAt' | 'note'>,
    Pick<TaskNote, 'state' | 'writtenAt'> {
  /** Null once their account has been purged. */
  authorName: string | null;
}

export interface SentPhoto {
  fileName: string;
  writtenAt: string;
  authorName: string | null;
}

@Injectable()
export class SummaryRepository {
  constructor(private readonly versions: VersionsRepository) {}

  reader(db: Queryable, userId: string): Promise<Reader> {
    return db.one('select name, units from users where id = $1', [userId]);
  }

  settledByDay(db: Queryable, enrolmentId: string): Promise<DayCounts[]> {
    return db.rows(
      `select due_date as date,
              ${TASK_COUNTS}
       from task_instances where enrolment_id = $1 group by due_date`,
      [enrolmentId]
    );
  }

  async settledTasks(db: Queryable, space: Space): Promise<TaskTally[]> {
    const { enrolmentId, schedule } = space;
    const rows = await db.rows<SettledRow>(
      `select template_id as "templateId", due_date as "dueDate", version_id as "versionId", revision,
              ${TASK_COUNTS}
       from titled_tasks
       where enrolment_id = $1 and state <> 'due'
       group by due_date, template_id, version_id, revision
       order by due_date, min(position), min(due_at)`,
      [enrolmentId]
    );
    const days = await this.versions.buildEachFor(db, space, rows, (version, row) => {
      const template = templateAsIssued(version, schedule, row);
      if (!template) throw new Error(`The plan has no task ${row.templateId}.`);
      const published = version.taskTemplates.find(({ id }) => id === template.id);
      const hasOwnInstructions = template.instructions !== published?.instructions;
      return { ...row, template, hasOwnInstructions };
    });
    return tallyByWording(days);
  }

  /** Those that have arrived, the earliest first. */
  photos(db: Queryable, enrolmentId: string): Promise<SentPhoto[]> {
    return db.rows(
      `select photo.file_name as "fileName", reply.written_at as "writtenAt",
              (select name from users where id = reply.author_id) as "authorName"
       from photos photo
       join update_replies reply on reply.enrolment_id = $1 and reply.id = photo.reply_id
       where photo.enrolment_id = $1 and photo.arrived_at is not null
       order by reply.written_at, reply.sequence, photo.position`,
      [enrolmentId]
    );
  }

  /** The earliest of them first. */
  async latestTaskNotes(db: Queryable, space: Space, most: number): Promise<PrintedNote[]> {
    const notes = await db.rows<PrintedNote & { templateId: string }>(
      `select task.title, template_id as "templateId",
              due_date as "dueDate", case when not needs_call then due_at end as "dueAt",
              note.state, words as note, written_at as "writtenAt",
              (select name from users where id = written_by) as "authorName"
       from task_notes note
       join titled_tasks task using (enrolment_id, due_date, template_id, slot)
       where enrolment_id = $1 order by written_at desc, sequence desc limit $2`,
      [space.enrolmentId, most]
    );
    const phrasebook = await this.versions.phrasebookFor(db, space);
    return notes
      .reverse()
      .map((note) => ({ ...note, title: phrasebook(note.title, note.templateId) }));
  }
}
