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
import { ForFirstApp } from '#http/firstApp';
import { entriesWithKnownSubjects, visitsWithKnownSubjects } from '#http/firstAppReplies';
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
  @ForFirstApp(entriesWithKnownSubjects)
  aboutPatient(
    @CurrentUser() admin: SignedInUser,
    @IdParam('patientId') patientId: string,
    @Query({ schema: logPageQuerySchema }) { offset }: PageQuery
  ): Promise<Page<AuditEntry>> {
    return this.log.aboutPatient(admin, patientId, offset);
  }

  @Get('audit/staff/:staffId')
  @Allow(ADMINS)
  @Replies(pageSchema(auditEntrySchema))
  @ForFirstApp(entriesWithKnownSubjects)
  byStaffMember(
    @CurrentUser() admin: SignedInUser,
    @IdParam('staffId') staffId: string,
    @Query({ schema: logPageQuerySchema }) { offset }: PageQuery
  ): Promise<Page<AuditEntry>> {
    return this.log.byStaffMember(admin, staffId, offset);
  }

  @Get('account/viewers')
  @Allow(['patient'])
  @Replies(pageSchema(recordVisitSchema))
  @ForFirstApp(visitsWithKnownSubjects)
  visits(
    @CurrentUser() patient: SignedInUser,
    @Query({ schema: logPageQuerySchema }) { offset }: PageQuery
  ): Promise<Page<RecordVisit>> {
    return this.log.visits(patient, offset);
  }
}
