import type { TaskKind, TaskTemplate } from '../contracts/pathways';
import type { TaskNote } from '../contracts/taskNotes';
import type { Task, TaskNoteRecord, TaskRecord } from '../contracts/tasks';
import { skipReasons } from '../text/skipReasons';

/** A template with no kind that keeps its dates is a course of medicine. */
export function taskKindOf({
  kind,
  keepsDates,
}: Pick<TaskTemplate, 'kind' | 'keepsDates'>): TaskKind {
  return kind ?? (keepsDates ? 'medicine' : 'other');
}

/** Null for a tick or an undo that came with no words. */
export function noteIn(record: TaskRecord | TaskNoteRecord): Omit<TaskNote, 'author'> | null {
  if (record.note === '') return null;
  const state = record.kind === 'task' && record.state !== 'due' ? record.state : null;
  return { id: record.clientId, state, words: record.note, writtenAt: record.changedAt };
}

/** Whatever is written on a task waits for staff, except "Too tired" for what is not a medicine. */
export function waitsForStaff(
  { state, words }: Pick<TaskNote, 'state' | 'words'>,
  kind: TaskKind
): boolean {
  const isOnlyTired =
    state === 'skipped' && Object.values(skipReasons).some(({ tired }) => tired === words);
  return kind === 'medicine' || !isOnlyTired;
}

/** A carer reads neither the patient's words nor another carer's. */
export function asCarerSeesIt(task: Task, carerId: string): Task {
  const ownNotes = task.notes.filter(({ author }) => author?.id === carerId);
  return withNotes(task, ownNotes);
}

/** The task as it will be once the server has this record, which `author` made. */
export function withRecord(
  task: Task,
  record: TaskRecord | TaskNoteRecord,
  author: TaskNote['author']
): Task {
  const note = noteIn(record);
  // The server has the note already if only its reply was lost.
  const isNew = note !== null && !task.notes.some(({ id }) => id === note.id);
  const notes = isNew ? [...task.notes, { ...note, author }] : task.notes;
  if (record.kind === 'task_note') return withNotes(task, notes);

  const isSettled = record.state !== 'due';
  const outcome = {
    state: record.state,
    completedBy: isSettled ? author : null,
    completedAt: isSettled ? record.changedAt : null,
    measurement: null,
  };
  return withNotes({ ...task, ...outcome }, notes);
}

/** The task with these notes in place of its own, and with the `note` that follows from them. */
export function withNotes(task: Omit<Task, 'note'>, notes: TaskNote[]): Task {
  const isSkipped = task.state === 'skipped';
  const latest = notes.filter(({ state }) => (state === 'skipped') === isSkipped).at(-1);
  return { ...task, notes, note: latest?.words ?? '' };
}
