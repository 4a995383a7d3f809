import { pairedDevicesSchema, type PairedDevice } from '@mendalong/shared/contracts/devices';
import { Controller, Get } from '@nestjs/common';
import { Allow, EVERYONE } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies } from '#http/replies';
import { DevicesService } from './devices.service';

@Controller('enrolments/:enrolmentId/devices')
export class DevicesController {
  constructor(private readonly devices: DevicesService) {}

  @Get()
  @Allow(EVERYONE)
  @Replies(pairedDevicesSchema)
  paired(
    @CurrentUser() user: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string
  ): Promise<PairedDevice[]> {
    return this.devices.paired(user, enrolmentId);
  }
}
