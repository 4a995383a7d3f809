import type {
  AuditedPerson,
  AuditEntry,
  AuditSearchQuery,
  RecordVisit,
} from '@mendalong/shared/contracts/auditLog';
import type { Page } from '@mendalong/shared/contracts/paging';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../../access/signedInUser';
import { Database } from '../../database/database';
import { notFound } from '../../errors/reasons';
import { Refusal } from '../../errors/refusal';
import { SpacesService } from '../spaces/spaces.service';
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
    const page = await this.log.aboutPatient(this.database, patientId, offset);
    await this.spaces.recordForPatient(this.database, admin, patientId, 'read', 'audit');
    return page;
  }

  async byStaffMember(
    admin: SignedInUser,
    staffId: string,
    offset: number
  ): Promise<Page<AuditEntry>> {
    await this.requireKnown(admin, staffId);
    return this.log.byActor(this.database, staffId, offset);
  }

  /** Covers every episode, so that it still answers once the last one has been archived. */
  visits(patient: SignedInUser, offset: number): Promise<Page<RecordVisit>> {
    return this.log.visits(this.database, patient.id, offset);
  }

  private async requireKnown(admin: SignedInUser, userId: string): Promise<void> {
    const isKnown = await this.log.isAtProvider(this.database, admin.providerId, userId);
    if (!isKnown) throw new Refusal(notFound);
  }
}
