import type { DatedReading, ReadingTask } from '@mendalong/shared/rules/readingTasks';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface PatientDay {
  enrolmentId: string;
  dueDate: string;
}

interface LinkedTask extends ReadingTask, PatientDay {
  /** The reading that completes it. */
  measurementId: string | null;
}

interface ReadingDay {
  tasks: LinkedTask[];
  readings: DatedReading[];
}

@Injectable()
export class ReadingTasksRepository {
  /** For each day, the reading tasks that no person has settled, and the readings of their types. */
  onDays(db: Queryable, days: PatientDay[]): Promise<ReadingDay[]> {
    return db.rows(
      `select tasks, array(
         select json_build_object('id', id, 'type', type, 'date', date, 'start', started_at, 'end', ended_at)
         from counted_measurements
         where enrolment_id = day.enrolment_id and type = any(types) and date = day.due_date
       ) as readings
       from (select distinct * from unnest($1::uuid[], $2::date[])) as day (enrolment_id, due_date)
       cross join lateral (
         select array_agg(distinct reading) as types,
                json_agg(json_build_object(
                  'enrolmentId', enrolment_id, 'dueDate', due_date, 'templateId', template_id,
                  'slot', slot, 'dueAt', due_at, 'reading', reading, 'measurementId', measurement_id
                )) as tasks
         from task_instances
         where enrolment_id = day.enrolment_id and due_date = day.due_date and reading is not null
           and (measurement_id is not null or state in ('due', 'missed') and not is_withdrawn)
       ) unsettled
       where tasks is not null`,
      [days.map((day) => day.enrolmentId), days.map((day) => day.dueDate)]
    );
  }

  /** A task that is left with no reading is due again or, on a past day, missed. */
  async link(tx: Queryable, tasks: LinkedTask[], today: string): Promise<void> {
    await tx.run(
      `update task_instances task
       set measurement_id = link."measurementId",
           state = case
             when link."measurementId" is not null then 'done'
             when task.due_date < $2 and not task.is_withdrawn then 'missed'
             else 'due'
           end,
           completed_by = (
             select changed_by from measurements
             where enrolment_id = task.enrolment_id and id = link."measurementId"
           )
       from json_to_recordset($1) as link (
         "enrolmentId" uuid, "dueDate" date, "templateId" uuid, slot integer, "measurementId" uuid)
       where (task.enrolment_id, task.due_date, task.template_id, task.slot)
         = (link."enrolmentId", link."dueDate", link."templateId", link.slot)`,
      [JSON.stringify(tasks), today]
    );
  }
}
