import { librarySchema, type LibraryItem } from '@mendalong/shared/contracts/library';
import { spaceQuerySchema, type SpaceQuery } from '@mendalong/shared/contracts/spaces';
import { Controller, Get, Query } from '@nestjs/common';
import { Allow, MEMBERS } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { StreamsIfLarge } from '#http/largeReplies';
import { Replies } from '#http/replies';
import { LibraryService } from './library.service';

@Controller('library')
export class LibraryController {
  constructor(private readonly library: LibraryService) {}

  @Get()
  @Allow(MEMBERS)
  @Replies(librarySchema)
  @StreamsIfLarge()
  list(
    @CurrentUser() user: SignedInUser,
    @Query({ schema: spaceQuerySchema }) { enrolmentId }: SpaceQuery
  ): Promise<LibraryItem[]> {
    return this.library.list(user, enrolmentId);
  }
}
