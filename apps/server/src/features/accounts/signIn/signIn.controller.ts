import {
  loginReplySchema,
  loginRequestSchema,
  type LoginReply,
  type LoginRequest,
} from '@mendalong/shared/contracts/auth';
import {
  signInOptionsSchema,
  smsCodeRequestSchema,
  verifyCodeRequestSchema,
  type SignInOptions,
  type SmsCodeRequest,
  type VerifyCodeRequest,
} from '@mendalong/shared/contracts/codes';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { AllowBeforeConsent, AllowOldApps, AllowPublic } from '#access/access';
import { SessionsService } from '#access/sessions.service';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { Config } from '#config/config';
import { MessagingService } from '#features/notifications/messaging/messaging.service';
import { Replies, RepliesWithNothing } from '#http/replies';
import { CallerNetwork, NetworkCaller } from '#rateLimits/network';
import type { Caller } from '#turns/turns';
import { CodesService } from './codes.service';
import { SignInService } from './signIn.service';

@Controller('auth')
export class SignInController {
  constructor(
    private readonly codes: CodesService,
    private readonly config: Config,
    private readonly messaging: MessagingService,
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService
  ) {}

  @Get('options')
  @AllowPublic()
  @AllowOldApps()
  @Replies(signInOptionsSchema)
  options(): SignInOptions {
    return {
      offersSms: this.messaging.offersSms,
      appStoreUrl: this.config.iosApp?.storeUrl,
      playStoreUrl: this.config.androidApp?.storeUrl,
    };
  }

  @Post('login')
  @AllowPublic()
  @Replies(loginReplySchema)
  login(
    @Body({ schema: loginRequestSchema }) request: LoginRequest,
    @NetworkCaller() caller: Caller
  ): Promise<LoginReply> {
    return this.signIn.withPassword(request, caller);
  }

  @Post('sms-code')
  @AllowPublic()
  @RepliesWithNothing()
  requestCode(
    @Body({ schema: smsCodeRequestSchema }) { phone }: SmsCodeRequest,
    @CallerNetwork() network: string
  ): Promise<void> {
    return this.codes.request(phone, 'sign_in', network);
  }

  @Post('verify-code')
  @AllowPublic()
  @Replies(loginReplySchema)
  verifyCode(
    @Body({ schema: verifyCodeRequestSchema }) request: VerifyCodeRequest,
    @NetworkCaller() caller: Caller
  ): Promise<LoginReply> {
    return this.signIn.withCode(request, caller);
  }

  @Post('logout')
  @AllowBeforeConsent()
  @AllowOldApps()
  @RepliesWithNothing()
  logout(@CurrentUser() user: SignedInUser): Promise<void> {
    return this.sessions.end(user);
  }
}
