import type { Task, TaskRecord } from '@mendalong/shared/contracts/tasks';

export function latestRecordFor(
  { templateId, dueDate }: Task,
  records: TaskRecord[]
): TaskRecord | undefined {
  return records
    .filter((record) => record.templateId === templateId && record.dueDate === dueDate)
    .at(-1);
}
