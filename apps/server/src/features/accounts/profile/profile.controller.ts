import { profileSchema, type Profile } from '@mendalong/shared/contracts/profile';
import { Controller, Get } from '@nestjs/common';
import { AllowBeforeConsent } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { Replies } from '#http/replies';
import { ProfileService } from './profile.service';

@Controller('profile')
export class ProfileController {
  constructor(private readonly profiles: ProfileService) {}

  @Get()
  @AllowBeforeConsent()
  @Replies(profileSchema)
  get(@CurrentUser() user: SignedInUser): Promise<Profile> {
    return this.profiles.get(user);
  }
}
