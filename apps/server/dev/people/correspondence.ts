import type { Enrolled } from '@mendalong/shared/contracts/enrolments';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { SyncResult } from '@mendalong/shared/contracts/sync';
import type {
  AnswerReplyRequest,
  MessageRecord,
  ReplyRecord,
  SendUpdateRequest,
  Update,
} from '@mendalong/shared/contracts/updates';
import { answerCount } from '@mendalong/shared/rules/threads';
import { randomUUID } from 'node:crypto';
import { bodyOf, type Person, type Reply } from './client';
import type { Member } from './member';
import type { StaffMember } from './staffMember';

export async function feedOf(reader: Person, { enrolmentId }: Enrolled): Promise<Update[]> {
  const { items } = await bodyOf(reader.get<Page<Update>>(`/enrolments/${enrolmentId}/updates`));
  return items;
}

/** An update to the whole circle, unless `fields` say otherwise. */
export function updateRequest(fields: Partial<SendUpdateRequest> = {}): SendUpdateRequest {
  return { clientId: randomUUID(), audience: 'circle', body: 'Your X-ray looks good.', ...fields };
}

export async function sendUpdate(
  staff: StaffMember,
  patient: Enrolled,
  fields: Partial<SendUpdateRequest> = {}
): Promise<Update> {
  const request = updateRequest(fields);
  await bodyOf(staff.post(`/enrolments/${patient.enrolmentId}/updates`, request));
  const update = (await feedOf(staff, patient)).find(({ body }) => body === request.body);
  if (!update) throw new Error('The update is not in the feed');
  return update;
}

export async function markRead(member: Member, update: Update): Promise<SyncResult[]> {
  const change = await member.newChange();
  const seenAnswers = answerCount(update);
  return member.sync({ ...change, kind: 'update_read', updateId: update.id, seenAnswers });
}

/** It is not sent yet. */
export async function replyRecord(
  member: Member,
  update: Update,
  body = 'May I shower?'
): Promise<ReplyRecord> {
  return { ...(await member.newChange()), kind: 'reply', updateId: update.id, body };
}

export async function sendReply(
  member: Member,
  update: Update,
  body?: string
): Promise<ReplyRecord> {
  const record = await replyRecord(member, update, body);
  await member.sync(record);
  return record;
}

/** It is not sent yet. */
export async function messageRecord(
  member: Member,
  fields: Partial<MessageRecord> = {}
): Promise<MessageRecord> {
  return { ...(await member.newChange()), kind: 'message', body: 'My calf is swollen.', ...fields };
}

export async function sendMessage(
  member: Member,
  fields: Partial<MessageRecord> = {}
): Promise<MessageRecord> {
  const record = await messageRecord(member, fields);
  await member.sync(record);
  return record;
}

export function answerReply(
  staff: StaffMember,
  reply: MessageRecord | ReplyRecord,
  fields: Partial<AnswerReplyRequest> = {}
): Promise<Reply> {
  const request = { clientId: randomUUID(), body: 'Yes, from tomorrow.', ...fields };
  return staff.post(`/enrolments/${reply.enrolmentId}/replies/${reply.clientId}/answer`, request);
}
