import type {
  ContentMarkRecord,
  ContentQuestion,
  LibraryItem,
  VideoFile,
} from '../contracts/library';
import { searchIn } from './search';

const SAFE_LINK = /^(https?:\/\/|mailto:|tel:)\S/i;

export function searchLibrary(items: LibraryItem[], search: string): LibraryItem[] {
  return searchIn(items, search, ({ title, body, steps }) => [title, body, ...steps]);
}

/** What the patient needs now comes first. Within a stage, the pathway's order stays. */
export function latestStageFirst(items: LibraryItem[]): LibraryItem[] {
  return [...items].sort(
    (first, second) => second.stage.startDayOffset - first.stage.startDayOffset
  );
}

/** Any other scheme could start another app, or an action in this one. */
export function isSafeLink(url: string): boolean {
  return SAFE_LINK.test(url);
}

/** Each file once, though several items may share it. */
export function videosIn(items: LibraryItem[]): VideoFile[] {
  const videos = items.flatMap((item) => item.video ?? []);
  return [...new Map(videos.map((video) => [video.fileName, video])).values()];
}

export function isUnanswered({ answer }: ContentQuestion): boolean {
  return answer === null;
}

export function hasUnseenAnswer({ isRead, questions }: LibraryItem): boolean {
  return !isRead && !questions.every(isUnanswered);
}

/** Answers first, then the latest releases. Of one day's, the furthest along the pathway leads. */
export function unreadNewestFirst(items: LibraryItem[]): LibraryItem[] {
  const unread = items
    .filter((item) => !item.isRead)
    .sort((first, second) => first.releasedOn.localeCompare(second.releasedOn))
    .reverse();
  return [...unread.filter(hasUnseenAnswer), ...unread.filter((item) => !hasUnseenAnswer(item))];
}

/** The item as it will be once the server has these records, which come oldest first. */
export function withMarks(item: LibraryItem, records: ContentMarkRecord[]): LibraryItem {
  return records.filter((record) => record.contentItemId === item.id).reduce(withMark, item);
}

function withMark(item: LibraryItem, record: ContentMarkRecord): LibraryItem {
  const { mark, clientId, words, changedAt } = record;
  if (mark === 'opened') return { ...item, isRead: true };
  if (mark === 'understood') return { ...item, isUnderstood: true };
  // The server has it already if only its reply was lost.
  if (item.questions.some(({ id }) => id === clientId)) return { ...item, isUnderstood: false };

  const question = { id: clientId, words, askedAt: changedAt, answer: null };
  return { ...item, isUnderstood: false, questions: [...item.questions, question] };
}
