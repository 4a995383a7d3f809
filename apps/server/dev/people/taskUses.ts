import type { ListedUse, TaskUseRecord } from '@mendalong/shared/contracts/asNeeded';
import { randomUUID } from 'node:crypto';
import type { Member } from './member';
import type { StaffMember } from './staffMember';

/** A use, made now, of the first of today's as-needed tasks. It is not sent yet. */
export async function taskUseRecord(
  member: Member,
  fields: Partial<TaskUseRecord> = {}
): Promise<TaskUseRecord> {
  const [task] = (await member.today()).asNeeded;
  if (!task) throw new Error('Today has no as-needed task');
  const { templateId, versionId, revision } = task;
  const use = { id: randomUUID(), templateId, versionId, revision, isUndone: false };
  return { ...(await member.newChange()), kind: 'task_use', ...use, ...fields };
}

export async function recordUse(
  member: Member,
  fields: Partial<TaskUseRecord> = {}
): Promise<TaskUseRecord> {
  const record = await taskUseRecord(member, fields);
  const [result] = await member.sync(record);
  if (result?.status === 'refused') throw new Error(`The server refused a use: ${result.reason}`);
  return record;
}

export function usesOf(staff: StaffMember, { enrolmentId }: Member): Promise<ListedUse[]> {
  return staff.firstPage(`/enrolments/${enrolmentId}/task-uses`);
}
