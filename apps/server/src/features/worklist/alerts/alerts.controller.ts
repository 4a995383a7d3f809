import {
  acknowledgeAlertRequestSchema,
  alertNoteRequestSchema,
  alertSchema,
  resolveAlertRequestSchema,
  type AcknowledgeAlertRequest,
  type Alert,
  type AlertNoteRequest,
  type ResolveAlertRequest,
} from '@mendalong/shared/contracts/alerts';
import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@mendalong/shared/contracts/paging';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies, RepliesWithNothing } from '#http/replies';
import { AlertsService } from './alerts.service';

@Controller('enrolments/:enrolmentId/alerts')
export class AlertsController {
  constructor(private readonly alerts: AlertsService) {}

  @Get()
  @Allow(STAFF)
  @Replies(pageSchema(alertSchema))
  list(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Query({ schema: pageQuerySchema }) { offset }: PageQuery
  ): Promise<Page<Alert>> {
    return this.alerts.list(staff, enrolmentId, offset);
  }

  @Post(':alertId/acknowledge')
  @Allow(STAFF)
  @RepliesWithNothing()
  acknowledge(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('alertId') alertId: string,
    @Body({ schema: acknowledgeAlertRequestSchema }) request: AcknowledgeAlertRequest
  ): Promise<void> {
    return this.alerts.acknowledge(staff, enrolmentId, alertId, request);
  }

  @Post(':alertId/resolve')
  @Allow(STAFF)
  @RepliesWithNothing()
  resolve(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('alertId') alertId: string,
    @Body({ schema: resolveAlertRequestSchema }) request: ResolveAlertRequest
  ): Promise<void> {
    return this.alerts.resolve(staff, enrolmentId, alertId, request);
  }

  @Post(':alertId/notes')
  @Allow(STAFF)
  @RepliesWithNothing()
  addNote(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('alertId') alertId: string,
    @Body({ schema: alertNoteRequestSchema }) request: AlertNoteRequest
  ): Promise<void> {
    return this.alerts.addNote(staff, enrolmentId, alertId, request);
  }
}
