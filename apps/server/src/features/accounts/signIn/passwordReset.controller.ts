import { loginReplySchema, type LoginReply } from '@mendalong/shared/contracts/auth';
import {
  resetCodeRequestSchema,
  resetPasswordRequestSchema,
  type ResetCodeRequest,
  type ResetPasswordRequest,
} from '@mendalong/shared/contracts/codes';
import { Body, Controller, Post } from '@nestjs/common';
import { AllowPublic } from '#access/access';
import { Replies, RepliesWithNothing } from '#http/replies';
import { CallerNetwork } from '#rateLimits/network';
import { CodesService } from './codes.service';
import { PasswordResetService } from './passwordReset.service';

@Controller('auth')
export class PasswordResetController {
  constructor(
    private readonly codes: CodesService,
    private readonly resets: PasswordResetService
  ) {}

  @Post('reset-code')
  @AllowPublic()
  @RepliesWithNothing()
  requestCode(
    @Body({ schema: resetCodeRequestSchema }) { identifier }: ResetCodeRequest,
    @CallerNetwork() network: string
  ): Promise<void> {
    return this.codes.request(identifier, 'password_reset', network);
  }

  @Post('reset-password')
  @AllowPublic()
  @Replies(loginReplySchema)
  reset(
    @Body({ schema: resetPasswordRequestSchema }) request: ResetPasswordRequest,
    @CallerNetwork() network: string
  ): Promise<LoginReply> {
    return this.resets.reset(request, network);
  }
}
