import type {
  AuditedPerson,
  AuditEntry,
  AuditSearchQuery,
  RecordVisit,
  Visit,
} from '@mendalong/shared/contracts/auditLog';
import type { Page } from '@mendalong/shared/contracts/paging';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { SpacesService } from '#features/spaces/spaces.service';
import { AuditLogRepository } from './auditLog.repository';

@Injectable()
export class AuditLogService {
  constructor(
    private readonly database: Database,
    private readonly log: AuditLogRepository,
    private readonly spaces: SpacesService
  ) {}

  people(admin: SignedInUser, query: AuditSearchQuery): Promise<Page<AuditedPerson>> {
    return this.log.people(this.database, admin.providerId, query);
  }

  async aboutPatient(
    admin: SignedInUser,
    patientId: string,
    offset: number
  ): Promise<Page<AuditEntry>> {
    await this.requireKnown(admin, patientId);
    const page = await this.log.visits(this.database, admin, 'patient', patientId, offset);
    await this.spaces.recordLogReading(admin, patientId);
    return asEntries(page);
  }

  async byStaffMember(
    admin: SignedInUser,
    staffId: string,
    offset: number
  ): Promise<Page<AuditEntry>> {
    await this.requireKnown(admin, staffId);
    return asEntries(await this.log.visits(this.database, admin, 'staffMember', staffId, offset));
  }

  /** Covers every episode, so that it still answers once the last one has been archived. */
  async visits(patient: SignedInUser, offset: number): Promise<Page<RecordVisit>> {
    const page = await this.log.visits(
      this.database,
      patient,
      'patientsVisitors',
      patient.id,
      offset
    );
    return { ...page, items: page.items.map(withOpenedSubjects) };
  }

  private async requireKnown(admin: SignedInUser, userId: string): Promise<void> {
    const isKnown = await this.log.isAtProvider(this.database, admin.providerId, userId);
    if (!isKnown) throw new Refusal(notFound);
  }
}

function asEntries(page: Page<Visit>): Page<AuditEntry> {
  const entries = page.items.flatMap(({ id, activities, ...visit }) =>
    activities.map((activity) => ({ ...visit, ...activity, visitId: id }))
  );
  return { ...page, items: entries.sort(newestFirst) };
}

function newestFirst(one: AuditEntry, other: AuditEntry): number {
  return Date.parse(other.occurredAt) - Date.parse(one.occurredAt) || other.id - one.id;
}

function withOpenedSubjects(visit: Visit): RecordVisit {
  const views = visit.activities.filter(
    ({ action, isAutomatic }) => action === 'read' && !isAutomatic
  );
  return { ...visit, subjects: [...new Set(views.map(({ subject }) => subject))] };
}
