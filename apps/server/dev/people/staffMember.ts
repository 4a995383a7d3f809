import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { ContactNote, ContactNoteRequest } from '@mendalong/shared/contracts/contactNotes';
import type { DashboardFilter, DashboardRow } from '@mendalong/shared/contracts/dashboard';
import type { DischargeReason } from '@mendalong/shared/contracts/endings';
import type { Enrolled, PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { EpisodeEntry } from '@mendalong/shared/contracts/episodeHistory';
import type { ListedChange } from '@mendalong/shared/contracts/listedChanges';
import type { Decision } from '@mendalong/shared/contracts/ownChanges';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { AssessmentResponse } from '@mendalong/shared/contracts/responses';
import type { ListedNote } from '@mendalong/shared/contracts/taskNotes';
import type { Task } from '@mendalong/shared/contracts/tasks';
import type { TimelineItem } from '@mendalong/shared/contracts/timeline';
import { randomUUID } from 'node:crypto';
import { bodyOf, Person, type Reply } from './client';

export class StaffMember extends Person {
  dashboard(filter: DashboardFilter = {}): Promise<DashboardRow[]> {
    return this.firstPage('/dashboard', filter);
  }

  detailOf({ enrolmentId }: Enrolled): Promise<PatientDetail> {
    return bodyOf(this.get(`/enrolments/${enrolmentId}`));
  }

  changesOf({ enrolmentId }: Enrolled): Promise<ListedChange[]> {
    return bodyOf(this.get(`/enrolments/${enrolmentId}/plan/changes`));
  }

  historyOf({ enrolmentId }: Enrolled): Promise<EpisodeEntry[]> {
    return bodyOf(this.get(`/enrolments/${enrolmentId}/history`));
  }

  timelineOf({ enrolmentId }: Enrolled): Promise<TimelineItem[]> {
    return this.firstPage(`/enrolments/${enrolmentId}/timeline`);
  }

  alertsOf({ enrolmentId }: Enrolled): Promise<Alert[]> {
    return this.firstPage(`/enrolments/${enrolmentId}/alerts`);
  }

  tasksOf({ enrolmentId }: Enrolled): Promise<Task[]> {
    return this.firstPage(`/enrolments/${enrolmentId}/tasks`);
  }

  notesOf({ enrolmentId }: Enrolled): Promise<ListedNote[]> {
    return this.firstPage(`/enrolments/${enrolmentId}/task-notes`);
  }

  markSeen({ enrolmentId }: Enrolled, note: ListedNote): Promise<Reply> {
    return this.post(`/enrolments/${enrolmentId}/task-notes/${note.id}/seen`);
  }

  contactNotesOf({ enrolmentId }: Enrolled): Promise<ContactNote[]> {
    return this.firstPage(`/enrolments/${enrolmentId}/contact-notes`);
  }

  noteContact({ enrolmentId }: Enrolled, note: Partial<ContactNoteRequest> = {}): Promise<Reply> {
    const request = { id: randomUUID(), outcome: 'no_answer', words: '', ...note };
    return this.post(`/enrolments/${enrolmentId}/contact-notes`, request);
  }

  markFollowedUp({ enrolmentId }: Enrolled, note: Pick<ContactNote, 'id'>): Promise<Reply> {
    return this.post(`/enrolments/${enrolmentId}/contact-notes/${note.id}/followed-up`);
  }

  responsesOf({ enrolmentId }: Enrolled): Promise<AssessmentResponse[]> {
    return this.firstPage(`/enrolments/${enrolmentId}/responses`);
  }

  acknowledge({ enrolmentId }: Enrolled, alert: Alert): Promise<Reply> {
    const request = { seenBreaches: alert.breaches.length };
    return this.post(`/enrolments/${enrolmentId}/alerts/${alert.id}/acknowledge`, request);
  }

  resolve({ enrolmentId }: Enrolled, alert: Alert, note = 'Phoned the patient.'): Promise<Reply> {
    const request = { note, seenBreaches: alert.breaches.length };
    return this.post(`/enrolments/${enrolmentId}/alerts/${alert.id}/resolve`, request);
  }

  moveStage({ enrolmentId }: Enrolled, stageId: string | null): Promise<Reply> {
    return this.post(`/enrolments/${enrolmentId}/stage`, { stageId });
  }

  changeStartDate(
    { enrolmentId }: Enrolled,
    startDate: string,
    startTime?: string
  ): Promise<Reply> {
    return this.post(`/enrolments/${enrolmentId}/start-date`, { startDate, startTime });
  }

  decide({ enrolmentId }: Enrolled, decision: Decision): Promise<Reply> {
    return this.post(`/enrolments/${enrolmentId}/plan/changes`, { decision });
  }

  pause({ enrolmentId }: Enrolled): Promise<Reply> {
    return this.post(`/enrolments/${enrolmentId}/pause`);
  }

  resume({ enrolmentId }: Enrolled): Promise<Reply> {
    return this.post(`/enrolments/${enrolmentId}/resume`);
  }

  reassign({ enrolmentId }: Enrolled, colleague: Person): Promise<Reply> {
    return this.put(`/enrolments/${enrolmentId}/assignment`, { staffId: colleague.id });
  }

  discharge({ enrolmentId }: Enrolled, reason?: DischargeReason): Promise<Reply> {
    return this.post(`/enrolments/${enrolmentId}/discharge`, reason && { reason });
  }

  correctReason({ enrolmentId }: Enrolled, reason: DischargeReason | null): Promise<Reply> {
    return this.put(`/enrolments/${enrolmentId}/discharge/reason`, { reason });
  }

  recordReadmission({ enrolmentId }: Enrolled, admittedOn: string): Promise<Reply> {
    return this.post(`/enrolments/${enrolmentId}/readmissions`, { admittedOn });
  }

  takeBackReadmission({ enrolmentId }: Enrolled, admittedOn: string): Promise<Reply> {
    return this.delete(`/enrolments/${enrolmentId}/readmissions/${admittedOn}`);
  }

  async firstPage<Item>(path: string, query?: object): Promise<Item[]> {
    const { items } = await bodyOf(this.get<Page<Item>>(path, query));
    return items;
  }
}
