import type { Enrolled } from '@mendalong/shared/contracts/enrolments';
import type {
  ContentMarkRecord,
  ContentQuestion,
  EducationItem,
  LibraryItem,
} from '@mendalong/shared/contracts/library';
import type { SyncResult } from '@mendalong/shared/contracts/sync';
import { bodyOf, type Reply } from './client';
import type { Member } from './member';
import type { StaffMember } from './staffMember';

interface MarkedItem {
  id: string;
  edition?: number;
}

export function libraryOf(member: Member): Promise<LibraryItem[]> {
  return bodyOf(member.get('/library', { enrolmentId: member.enrolmentId }));
}

/** A mark on an article or video. It is not sent yet. */
export async function markRecord(
  member: Member,
  item: MarkedItem,
  mark: ContentMarkRecord['mark'],
  words = ''
): Promise<ContentMarkRecord> {
  return {
    ...(await member.newChange()),
    kind: 'content_mark',
    contentItemId: item.id,
    edition: item.edition,
    mark,
    words,
  };
}

export async function sendMark(
  member: Member,
  item: MarkedItem,
  mark: ContentMarkRecord['mark'],
  words?: string
): Promise<SyncResult | undefined> {
  const [result] = await member.sync(await markRecord(member, item, mark, words));
  return result;
}

export function educationOf(
  staff: StaffMember,
  { enrolmentId }: Enrolled
): Promise<EducationItem[]> {
  return bodyOf(staff.get(`/enrolments/${enrolmentId}/education`));
}

export function answerQuestion(
  staff: StaffMember,
  { enrolmentId }: Enrolled,
  { id }: Pick<ContentQuestion, 'id'>,
  words = ''
): Promise<Reply> {
  return staff.post(`/enrolments/${enrolmentId}/education/questions/${id}/answer`, { words });
}
