import {
  syncReplySchema,
  syncRequestSchema,
  type SyncReply,
  type SyncRequest,
} from '@mendalong/shared/contracts/sync';
import type { Language } from '@mendalong/shared/text/language';
import { Body, Controller, Post } from '@nestjs/common';
import { Allow, AllowOldApps, MEMBERS } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { RequestLanguage } from '#http/parameters';
import { Replies } from '#http/replies';
import { SyncService } from './sync.service';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Post()
  @Allow(MEMBERS)
  @AllowOldApps()
  @Replies(syncReplySchema)
  receive(
    @CurrentUser() user: SignedInUser,
    @Body({ schema: syncRequestSchema }) request: SyncRequest,
    @RequestLanguage() language: Language
  ): Promise<SyncReply> {
    return this.sync.receive(user, request, language);
  }
}
