import type { SignedIn } from '@mendalong/shared/contracts/auth';
import type { Change } from '@mendalong/shared/contracts/change';
import type { Answers } from '@mendalong/shared/contracts/questions';
import type { PendingAssessment, ResponseRecord } from '@mendalong/shared/contracts/responses';
import type { SyncReply, SyncResult } from '@mendalong/shared/contracts/sync';
import { keyOfTask } from '@mendalong/shared/contracts/taskKey';
import type {
  Task,
  TaskChange,
  TaskNoteRecord,
  TaskRecord,
} from '@mendalong/shared/contracts/tasks';
import type { Plan, Today } from '@mendalong/shared/contracts/today';
import { randomUUID } from 'node:crypto';
import { bodyOf, Person } from './client';

/** A patient or carer in one space, doing what their phone would. */
export class Member extends Person {
  constructor(
    apiUrl: string,
    signedIn: SignedIn,
    readonly enrolmentId: string
  ) {
    super(apiUrl, signedIn);
  }

  today(): Promise<Today> {
    return bodyOf(this.get('/today', { enrolmentId: this.enrolmentId }));
  }

  plan(): Promise<Plan> {
    return bodyOf(this.get('/plan', { enrolmentId: this.enrolmentId }));
  }

  async task(title: string): Promise<Task> {
    return titled((await this.today()).tasks, title);
  }

  async assessment(title: string): Promise<PendingAssessment> {
    return titled((await this.today()).assessments, title);
  }

  /** The fields that every record has, for a change made now. */
  async newChange(): Promise<Change> {
    return {
      clientId: randomUUID(),
      enrolmentId: this.enrolmentId,
      changedAt: await this.serverTime(),
    };
  }

  /** A tick, unless `fields` say otherwise. It is not sent yet. */
  async taskRecord(task: Task, fields: Partial<TaskRecord> = {}): Promise<TaskRecord> {
    return { ...(await this.taskChange(task)), kind: 'task', state: 'done', note: '', ...fields };
  }

  /** A note that leaves the task as it is. It is not sent yet. */
  async noteRecord(task: Task, note: string): Promise<TaskNoteRecord> {
    return { ...(await this.taskChange(task)), kind: 'task_note', note };
  }

  private async taskChange(task: Task): Promise<TaskChange> {
    const { versionId, revision } = task;
    return { ...(await this.newChange()), ...keyOfTask(task), versionId, revision };
  }

  async responseRecord(
    { assessmentId, versionId, dueDate }: PendingAssessment,
    answers: Answers
  ): Promise<ResponseRecord> {
    return {
      ...(await this.newChange()),
      kind: 'response',
      assessmentId,
      versionId,
      dueDate,
      answers,
    };
  }

  /** A response to today's assessment of this title. It is not sent yet. */
  async answerRecord(title: string, answers: Answers): Promise<ResponseRecord> {
    return this.responseRecord(await this.assessment(title), answers);
  }

  async confirmChanges(revision: number): Promise<SyncResult[]> {
    return this.sync({ ...(await this.newChange()), kind: 'change_confirmation', revision });
  }

  async sync(...records: object[]): Promise<SyncResult[]> {
    const request = { sentAt: await this.serverTime(), records };
    const { results } = await bodyOf(this.post<SyncReply>('/sync', request));
    return results;
  }

  async complete(title: string, note = ''): Promise<SyncResult[]> {
    return this.sync(await this.taskRecord(await this.task(title), { note }));
  }

  async undo(title: string): Promise<SyncResult[]> {
    return this.sync(await this.taskRecord(await this.task(title), { state: 'due' }));
  }

  async skip(title: string, note = 'Too sore'): Promise<SyncResult[]> {
    return this.sync(await this.taskRecord(await this.task(title), { state: 'skipped', note }));
  }

  async answer(title: string, answers: Answers): Promise<SyncResult[]> {
    return this.sync(await this.answerRecord(title, answers));
  }
}

function titled<Item extends { title: string }>(items: Item[], title: string): Item {
  const item = items.find((candidate) => candidate.title === title);
  if (!item) throw new Error(`Today has nothing titled "${title}"`);
  return item;
}
