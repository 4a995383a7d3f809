import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@mendalong/shared/contracts/paging';
import {
  deactivationSchema,
  roleChangeSchema,
  staffDetailSchema,
  staffInvitedSchema,
  staffInviteSchema,
  staffSummarySchema,
  type Deactivation,
  type RoleChange,
  type StaffDetail,
  type StaffInvite,
  type StaffInvited,
  type StaffSummary,
} from '@mendalong/shared/contracts/staff';
import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import { ADMINS, Allow } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies, RepliesWithNothing } from '#http/replies';
import { StaffService } from './staff.service';

@Controller('staff')
export class StaffController {
  constructor(private readonly staff: StaffService) {}

  @Get()
  @Allow(ADMINS)
  @Replies(pageSchema(staffSummarySchema))
  list(
    @CurrentUser() admin: SignedInUser,
    @Query({ schema: pageQuerySchema }) { offset }: PageQuery
  ): Promise<Page<StaffSummary>> {
    return this.staff.list(admin, offset);
  }

  @Post()
  @Allow(ADMINS)
  @Replies(staffInvitedSchema)
  invite(
    @CurrentUser() admin: SignedInUser,
    @Body({ schema: staffInviteSchema }) request: StaffInvite
  ): Promise<StaffInvited> {
    return this.staff.invite(admin.providerId, request);
  }

  @Get(':staffId')
  @Allow(ADMINS)
  @Replies(staffDetailSchema)
  detail(
    @CurrentUser() admin: SignedInUser,
    @IdParam('staffId') staffId: string
  ): Promise<StaffDetail> {
    return this.staff.detail(admin, staffId);
  }

  @Post(':staffId/invite')
  @Allow(ADMINS)
  @RepliesWithNothing()
  resendInvite(
    @CurrentUser() admin: SignedInUser,
    @IdParam('staffId') staffId: string
  ): Promise<void> {
    return this.staff.resendInvite(admin, staffId);
  }

  @Delete(':staffId/invite')
  @Allow(ADMINS)
  @RepliesWithNothing()
  cancelInvite(
    @CurrentUser() admin: SignedInUser,
    @IdParam('staffId') staffId: string
  ): Promise<void> {
    return this.staff.cancelInvite(admin, staffId);
  }

  @Put(':staffId/role')
  @Allow(ADMINS)
  @RepliesWithNothing()
  setRole(
    @CurrentUser() admin: SignedInUser,
    @IdParam('staffId') staffId: string,
    @Body({ schema: roleChangeSchema }) { role }: RoleChange
  ): Promise<void> {
    return this.staff.setRole(admin, staffId, role);
  }

  @Post(':staffId/deactivation')
  @Allow(ADMINS)
  @RepliesWithNothing()
  deactivate(
    @CurrentUser() admin: SignedInUser,
    @IdParam('staffId') staffId: string,
    @Body({ schema: deactivationSchema }) request: Deactivation
  ): Promise<void> {
    return this.staff.deactivate(admin, staffId, request);
  }

  @Delete(':staffId/deactivation')
  @Allow(ADMINS)
  @RepliesWithNothing()
  reactivate(
    @CurrentUser() admin: SignedInUser,
    @IdParam('staffId') staffId: string
  ): Promise<void> {
    return this.staff.reactivate(admin, staffId);
  }
}
