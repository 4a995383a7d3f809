import {
  acknowledgeAlertRequestSchema,
  acknowledgeAlertsRequestSchema,
  alertNoteRequestSchema,
  alertSchema,
  alertsLeftSchema,
  resolveAlertRequestSchema,
  resolveAlertsRequestSchema,
  type AcknowledgeAlertRequest,
  type AcknowledgeAlertsRequest,
  type Alert,
  type AlertNoteRequest,
  type AlertsLeft,
  type ResolveAlertRequest,
  type ResolveAlertsRequest,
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
import { ForFirstApp } from '#http/firstApp';
import { withOnCallAsCover } from '#http/firstAppReplies';
import { IdParam } from '#http/parameters';
import { Replies, RepliesWithNothing } from '#http/replies';
import { AlertsService } from './alerts.service';

@Controller('enrolments/:enrolmentId/alerts')
export class AlertsController {
  constructor(private readonly alerts: AlertsService) {}

  @Get()
  @Allow(STAFF)
  @Replies(pageSchema(alertSchema))
  @ForFirstApp(withOnCallAsCover)
  list(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Query({ schema: pageQuerySchema }) { offset }: PageQuery
  ): Promise<Page<Alert>> {
    return this.alerts.list(staff, enrolmentId, offset);
  }

  @Post('acknowledge')
  @Allow(STAFF)
  @Replies(alertsLeftSchema)
  acknowledgeSeveral(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Body({ schema: acknowledgeAlertsRequestSchema }) request: AcknowledgeAlertsRequest
  ): Promise<AlertsLeft> {
    return this.alerts.acknowledge(staff, enrolmentId, request);
  }

  @Post('resolve')
  @Allow(STAFF)
  @Replies(alertsLeftSchema)
  resolveSeveral(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Body({ schema: resolveAlertsRequestSchema }) request: ResolveAlertsRequest
  ): Promise<AlertsLeft> {
    return this.alerts.resolve(staff, enrolmentId, request);
  }

  @Post(':alertId/acknowledge')
  @Allow(STAFF)
  @RepliesWithNothing()
  async acknowledge(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('alertId') alertId: string,
    @Body({ schema: acknowledgeAlertRequestSchema }) seen: AcknowledgeAlertRequest
  ): Promise<void> {
    await this.alerts.acknowledge(staff, enrolmentId, { alerts: [{ alertId, ...seen }] });
  }

  @Post(':alertId/resolve')
  @Allow(STAFF)
  @RepliesWithNothing()
  async resolve(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('alertId') alertId: string,
    @Body({ schema: resolveAlertRequestSchema }) { note, ...seen }: ResolveAlertRequest
  ): Promise<void> {
    await this.alerts.resolve(staff, enrolmentId, { note, alerts: [{ alertId, ...seen }] });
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
