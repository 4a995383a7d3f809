import { pathwaySummarySchema, type PathwaySummary } from '@mendalong/shared/contracts/pathways';
import { Controller, Get } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { Replies } from '#http/replies';
import { PathwaysService } from './pathways.service';

@Controller('pathways')
export class PathwaysController {
  constructor(private readonly pathways: PathwaysService) {}

  @Get()
  @Allow(STAFF)
  @Replies(pathwaySummarySchema.array())
  list(@CurrentUser() staff: SignedInUser): Promise<PathwaySummary[]> {
    return this.pathways.listPublished(staff);
  }
}
