import type { Alert } from '@mendalong/shared/contracts/alerts';
import type { ContactNote } from '@mendalong/shared/contracts/contactNotes';
import type { EpisodeEntry } from '@mendalong/shared/contracts/episodeHistory';
import type { EducationItem } from '@mendalong/shared/contracts/library';
import type { ListedChange } from '@mendalong/shared/contracts/listedChanges';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { AssessmentResponse } from '@mendalong/shared/contracts/responses';
import type { ListedNote } from '@mendalong/shared/contracts/taskNotes';
import type { TimelineItem } from '@mendalong/shared/contracts/timeline';
import { translateHistory } from '@mendalong/shared/rules/storedWords';
import { changeNamedBy } from '@mendalong/shared/rules/toldChanges';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { HistoryRepository } from '#features/enrolments/history.repository';
import { EducationRepository } from '#features/library/education.repository';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';
import { SpacesService } from '#features/spaces/spaces.service';
import { ChangesService } from '#features/today/changes/changes.service';
import { ResponsesRepository } from '#features/today/responses/responses.repository';
import { TaskNotesRepository } from '#features/today/tasks/taskNotes.repository';
import { AlertsRepository } from '#features/worklist/alerts/alerts.repository';
import { ContactNotesRepository } from '#features/worklist/contactNotes/contactNotes.repository';
import { TimelineRepository, type Moment } from './timeline.repository';

/** All that one page's moments name. */
interface Named {
  entries: EpisodeEntry[];
  changes: ListedChange[];
  alerts: Alert[];
  contactNotes: ContactNote[];
  responses: AssessmentResponse[];
  taskNotes: ListedNote[];
  education: EducationItem[];
}

@Injectable()
export class TimelineService {
  constructor(
    private readonly database: Database,
    private readonly alerts: AlertsRepository,
    private readonly changes: ChangesService,
    private readonly contactNotes: ContactNotesRepository,
    private readonly education: EducationRepository,
    private readonly history: HistoryRepository,
    private readonly responses: ResponsesRepository,
    private readonly spaces: SpacesService,
    private readonly taskNotes: TaskNotesRepository,
    private readonly timeline: TimelineRepository,
    private readonly versions: VersionsRepository
  ) {}

  async page(
    staff: SignedInUser,
    enrolmentId: string,
    offset: number
  ): Promise<Page<TimelineItem>> {
    const space = await this.spaces.read(staff, enrolmentId, 'timeline');
    const { items: moments, nextOffset } = await this.timeline.page(this.database, space, offset);
    const named = await this.readNamed(space, moments);
    return { items: moments.flatMap((moment) => itemAt(moment, named) ?? []), nextOffset };
  }

  private async readNamed(space: Space, moments: Moment[]): Promise<Named> {
    const db = this.database;
    const idsOf = (kind: Moment['kind']): string[] =>
      moments.filter((moment) => moment.kind === kind).map(({ id }) => id);

    const entries = await this.history.withIds(db, space.enrolmentId, idsOf('episode'));
    const namesChanges = entries.some(({ event }) => event.kind === 'plan_changed');
    const namesQuestions = idsOf('question').length + idsOf('question_answer').length > 0;
    return {
      entries: translateHistory(entries, await this.versions.phrasebookFor(db, space)),
      changes: namesChanges ? await this.changes.list(db, space) : [],
      alerts: await this.alerts.withIds(db, space, moments.flatMap(alertIdsOf), idsOf('breach')),
      contactNotes: await this.contactNotes.withIds(db, space, idsOf('contact')),
      responses: await this.responses.withIds(db, space, idsOf('response')),
      taskNotes: await this.taskNotes.withIds(db, space, idsOf('task_note')),
      education: namesQuestions ? await this.education.list(db, space) : [],
    };
  }
}

function alertIdsOf(moment: Moment): string[] {
  if (moment.kind === 'breach') return [moment.facts.alertId];
  return moment.kind === 'alert_step' ? moment.facts.alertIds : [];
}

/** Undefined if its row has gone since the moments were read, as a use does when it is undone. */
function itemAt(moment: Moment, named: Named): TimelineItem | undefined {
  const { key, date, at } = moment;
  const place = { key, date, at };
  const isNamed = ({ id }: { id: string | number }): boolean => String(id) === moment.id;
  const alerts = named.alerts.filter(({ id }) => alertIdsOf(moment).includes(id));

  switch (moment.kind) {
    case 'episode': {
      const entry = named.entries.find(isNamed);
      if (!entry) return undefined;
      const change = changeNamedBy(entry.event, named.changes) ?? null;
      return { ...place, kind: 'episode', entry, change };
    }
    case 'breach': {
      const [alert] = alerts;
      const breach = alert?.breaches.find(isNamed);
      if (!alert || !breach) return undefined;
      const { severity, timesThatDay } = moment.facts;
      const asItStood = { ...nameOf(alert), rule: { ...alert.rule, severity } };
      return { ...place, kind: 'breach', alert: asItStood, breach, timesThatDay };
    }
    case 'alert_step':
      return { ...place, kind: 'alert_step', alerts: alerts.map(nameOf), step: moment.facts.step };
    case 'contact': {
      const note = named.contactNotes.find(isNamed);
      return note && { ...place, kind: 'contact', note };
    }
    case 'response': {
      const response = named.responses.find(isNamed);
      return response && { ...place, kind: 'response', response };
    }
    case 'message':
      return { ...place, kind: 'message', message: moment.facts };
    case 'question':
    case 'question_answer': {
      const item = named.education.find(({ questions }) => questions.some(isNamed));
      const question = item?.questions.find(isNamed);
      return item && question && { ...place, kind: moment.kind, itemTitle: item.title, question };
    }
    case 'task_note': {
      const note = named.taskNotes.find(isNamed);
      return note && { ...place, kind: 'task_note', note };
    }
  }
}

function nameOf({ id, rule, subject }: Alert): Pick<Alert, 'id' | 'rule' | 'subject'> {
  return { id, rule, subject };
}
