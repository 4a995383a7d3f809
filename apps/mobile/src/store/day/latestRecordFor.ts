import type { Task, TaskChange, TaskRecord } from '@mendalong/shared/contracts/tasks';

export function isFor({ templateId, dueDate }: Task, record: TaskChange): boolean {
  return record.templateId === templateId && record.dueDate === dueDate;
}

export function latestRecordFor(task: Task, records: TaskRecord[]): TaskRecord | undefined {
  return records.filter((record) => isFor(task, record)).at(-1);
}
