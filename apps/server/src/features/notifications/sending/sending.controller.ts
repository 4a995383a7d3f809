import { failingChannelsSchema, type FailingChannels } from '@mendalong/shared/contracts/sending';
import { Controller, Get } from '@nestjs/common';
import { ADMINS, Allow } from '#access/access';
import { Replies } from '#http/replies';
import { SendOutcomesService } from './sendOutcomes.service';

@Controller()
export class SendingController {
  constructor(private readonly outcomes: SendOutcomesService) {}

  @Get('failing-channels')
  @Allow(ADMINS)
  @Replies(failingChannelsSchema)
  failingChannels(): Promise<FailingChannels> {
    return this.outcomes.failingChannels();
  }
}
