import {
  availabilityRequestSchema,
  availabilitySchema,
  type Availability,
  type AvailabilityRequest,
} from '@mendalong/shared/contracts/availability';
import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { AlertDeliveryService } from '#features/monitoring/delivery/alertDelivery.service';
import { Replies, RepliesWithNothing } from '#http/replies';
import { AvailabilityService } from './availability.service';

@Controller('availability')
export class AvailabilityController {
  constructor(
    private readonly availability: AvailabilityService,
    private readonly delivery: AlertDeliveryService
  ) {}

  @Get()
  @Allow(STAFF)
  @Replies(availabilitySchema)
  get(@CurrentUser() staff: SignedInUser): Promise<Availability> {
    return this.availability.get(staff);
  }

  @Put()
  @Allow(STAFF)
  @RepliesWithNothing()
  set(
    @CurrentUser() staff: SignedInUser,
    @Body({ schema: availabilityRequestSchema }) request: AvailabilityRequest
  ): Promise<void> {
    return this.availability.set(staff, request);
  }

  @Post('test-alert')
  @Allow(STAFF)
  @RepliesWithNothing()
  sendTestAlert(@CurrentUser() staff: SignedInUser): Promise<void> {
    return this.delivery.sendTest(staff.id);
  }
}
