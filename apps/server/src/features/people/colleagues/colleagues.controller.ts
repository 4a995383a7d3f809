import { colleagueSchema, type Colleague } from '@mendalong/shared/contracts/colleagues';
import { Controller, Get } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { Replies } from '#http/replies';
import { ColleaguesService } from './colleagues.service';

@Controller('colleagues')
export class ColleaguesController {
  constructor(private readonly colleagues: ColleaguesService) {}

  @Get()
  @Allow(STAFF)
  @Replies(colleagueSchema.array())
  list(@CurrentUser() staff: SignedInUser): Promise<Colleague[]> {
    return this.colleagues.list(staff);
  }
}
