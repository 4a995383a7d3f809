import {
  auditedPersonSchema,
  auditEntrySchema,
  auditSearchQuerySchema,
  logPageQuerySchema,
  recordVisitSchema,
  type AuditedPerson,
  type AuditEntry,
  type AuditSearchQuery,
  type RecordVisit,
} from '@mendalong/shared/contracts/auditLog';
import { pageSchema, type Page, type PageQuery } from '@mendalong/shared/contracts/paging';
import { Controller, Get, Query } from '@nestjs/common';
import { ADMINS, Allow } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { MayBeFirstApp, subjectForFirstApp } from '#http/firstApp';
import { IdParam } from '#http/parameters';
import { Replies } from '#http/replies';
import { AuditLogService } from './auditLog.service';

@Controller()
export class AuditLogController {
  constructor(private readonly log: AuditLogService) {}

  @Get('audit/people')
  @Allow(ADMINS)
  @Replies(pageSchema(auditedPersonSchema))
  people(
    @CurrentUser() admin: SignedInUser,
    @Query({ schema: auditSearchQuerySchema }) query: AuditSearchQuery
  ): Promise<Page<AuditedPerson>> {
    return this.log.people(admin, query);
  }

  @Get('audit/patients/:patientId')
  @Allow(ADMINS)
  @Replies(pageSchema(auditEntrySchema))
  async aboutPatient(
    @CurrentUser() admin: SignedInUser,
    @IdParam('patientId') patientId: string,
    @Query({ schema: logPageQuerySchema }) { offset }: PageQuery,
    @MayBeFirstApp() mayBeFirstApp: boolean
  ): Promise<Page<AuditEntry>> {
    const page = await this.log.aboutPatient(admin, patientId, offset);
    return mayBeFirstApp ? entriesForFirstApp(page) : page;
  }

  @Get('audit/staff/:staffId')
  @Allow(ADMINS)
  @Replies(pageSchema(auditEntrySchema))
  async byStaffMember(
    @CurrentUser() admin: SignedInUser,
    @IdParam('staffId') staffId: string,
    @Query({ schema: logPageQuerySchema }) { offset }: PageQuery,
    @MayBeFirstApp() mayBeFirstApp: boolean
  ): Promise<Page<AuditEntry>> {
    const page = await this.log.byStaffMember(admin, staffId, offset);
    return mayBeFirstApp ? entriesForFirstApp(page) : page;
  }

  @Get('account/viewers')
  @Allow(['patient'])
  @Replies(pageSchema(recordVisitSchema))
  async visits(
    @CurrentUser() patient: SignedInUser,
    @Query({ schema: logPageQuerySchema }) { offset }: PageQuery,
    @MayBeFirstApp() mayBeFirstApp: boolean
  ): Promise<Page<RecordVisit>> {
    const page = await this.log.visits(patient, offset);
    return mayBeFirstApp ? visitsForFirstApp(page) : page;
  }
}

function entriesForFirstApp(page: Page<AuditEntry>): Page<AuditEntry> {
  const items = page.items.map((entry) => ({
    ...entry,
    subject: subjectForFirstApp(entry.subject),
  }));
  return { ...page, items };
}

function visitsForFirstApp(page: Page<RecordVisit>): Page<RecordVisit> {
  const items = page.items.map((visit) => ({
    ...visit,
    subjects: [...new Set(visit.subjects.map(subjectForFirstApp))],
  }));
  return { ...page, items };
}
