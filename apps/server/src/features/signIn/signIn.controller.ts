import {
  loginReplySchema,
  loginRequestSchema,
  type LoginReply,
  type LoginRequest,
} from '@mendalong/shared/contracts/auth';
import { Body, Controller, Post } from '@nestjs/common';
import { AllowBeforeConsent, AllowPublic } from '../../access/access';
import { SessionsService } from '../../access/sessions.service';
import { CurrentUser, type SignedInUser } from '../../access/signedInUser';
import { Replies, RepliesWithNothing } from '../../http/replies';
import { SignInService } from './signIn.service';

@Controller('auth')
export class SignInController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService
  ) {}

  @Post('login')
  @AllowPublic()
  @Replies(loginReplySchema)
  login(@Body({ schema: loginRequestSchema }) request: LoginRequest): Promise<LoginReply> {
    return this.signIn.withPassword(request);
  }

  @Post('logout')
  @AllowBeforeConsent()
  @RepliesWithNothing()
  logout(@CurrentUser() user: SignedInUser): Promise<void> {
    return this.sessions.end(user);
  }
}
