import type {
  ContentMarkRecord,
  ContentQuestion,
  EducationItem,
  LibraryItem,
} from '../contracts/library';
import type { Picture } from '../contracts/pathways';
import type { MediaFile } from '../contracts/uploads';
import { searchIn } from './search';

const SAFE_LINK = /^(https?:\/\/|mailto:|tel:)\S/i;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** About half the usual pace of silent reading, for an older reader who is unwell and must follow it. */
const WORDS_A_MINUTE = 120;

export function searchLibrary(items: LibraryItem[], search: string): LibraryItem[] {
  return searchIn(items, search, (item) => [...textsOf(item), searchTagsOf(item)]);
}

function textsOf(item: LibraryItem): string[] {
  const descriptions = picturesIn([item]).map(({ description }) => description);
  return [item.title, item.body, ...item.steps, ...descriptions];
}

/** Rounded up. A library arrives in its reader's language, so those are the words that count. */
export function readingMinutes(item: LibraryItem): number {
  const words = textsOf(item)
    .flatMap((text) => text.split(/\s+/))
    .filter((word) => LETTER_OR_DIGIT.test(word));
  return Math.max(1, Math.ceil(words.length / WORDS_A_MINUTE));
}

/** Lets a search for "exercise" or "ejercicio" find a video that is only titled "Heel slides". */
function searchTagsOf({ kind, steps }: LibraryItem): string {
  if (kind === 'article') return '';
  return steps.length > 0 ? 'video exercise ejercicio' : 'video';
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
export function videosIn(items: LibraryItem[]): MediaFile[] {
  const videos = items.flatMap((item) => item.video ?? []);
  return [...new Map(videos.map((video) => [video.fileName, video])).values()];
}

export function picturesIn(items: LibraryItem[]): Picture[] {
  return items.flatMap((item) => item.pictures ?? []);
}

export function isUnanswered({ answer }: ContentQuestion): boolean {
  return answer === null;
}

/** A new edition or an answer has made the item unread again. */
export function hasComeBack({ isRead, isUpdated, questions }: LibraryItem): boolean {
  return !isRead && (isUpdated || !questions.every(isUnanswered));
}

/** Items that are unread again come first, then the newest. Of one day's, the last in the pathway leads. */
export function unreadNewestFirst(items: LibraryItem[]): LibraryItem[] {
  const unread = items
    .filter((item) => !item.isRead)
    .sort((first, second) => first.releasedOn.localeCompare(second.releasedOn))
    .reverse();
  return [...unread.filter(hasComeBack), ...unread.filter((item) => !hasComeBack(item))];
}

/** A removed item counts only if it was understood, because the patient can no longer open it. */
export function countUnderstood(items: EducationItem[]): { understood: number; total: number } {
  const understood = items.filter(({ status }) => status === 'understood').length;
  const toDo = items.filter(({ status, isInLibrary }) => isInLibrary && status !== 'understood');
  return { understood, total: understood + toDo.length };
}

/** The item as it will be once the server has these records, which come oldest first. */
export function withMarks(item: LibraryItem, records: ContentMarkRecord[]): LibraryItem {
  const marks = records.filter((record) => record.contentItemId === item.id);
  const asked = marks.filter(({ mark }) => mark === 'question').reduce(withQuestion, item);
  return marks.filter(({ edition }) => edition === item.edition).reduce(withMark, asked);
}

function withQuestion(item: LibraryItem, record: ContentMarkRecord): LibraryItem {
  const { clientId, edition = item.edition, words, changedAt } = record;
  // The server has it already if only its reply was lost.
  if (item.questions.some(({ id }) => id === clientId)) return item;

  const question = { id: clientId, edition, words, askedAt: changedAt, answer: null };
  return { ...item, questions: [...item.questions, question] };
}

function withMark(item: LibraryItem, { mark }: ContentMarkRecord): LibraryItem {
  if (mark === 'opened') return { ...item, isRead: true, isUpdated: false };
  return { ...item, isUnderstood: mark === 'understood' };
}
