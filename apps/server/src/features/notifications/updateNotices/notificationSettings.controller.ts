import {
  notificationSettingsSchema,
  type NotificationSettings,
} from '@mendalong/shared/contracts/updates';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { Allow, MEMBERS } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { Replies, RepliesWithNothing } from '#http/replies';
import { UpdateNoticesService } from './updateNotices.service';

@Controller('account/notifications')
export class NotificationSettingsController {
  constructor(private readonly notices: UpdateNoticesService) {}

  @Get()
  @Allow(MEMBERS)
  @Replies(notificationSettingsSchema)
  get(@CurrentUser() user: SignedInUser): Promise<NotificationSettings> {
    return this.notices.settings(user);
  }

  @Put()
  @Allow(MEMBERS)
  @RepliesWithNothing()
  change(
    @CurrentUser() user: SignedInUser,
    @Body({ schema: notificationSettingsSchema }) settings: NotificationSettings
  ): Promise<void> {
    return this.notices.changeSettings(user, settings);
  }
}
