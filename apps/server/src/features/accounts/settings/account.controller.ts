import {
  addressChangeSchema,
  addressProofSchema,
  nameChangeSchema,
  passwordChangeSchema,
  preferencesSchema,
  type AddressChange,
  type AddressProof,
  type NameChange,
  type PasswordChange,
  type Preferences,
} from '@mendalong/shared/contracts/account';
import { Body, Controller, Delete, Post, Put } from '@nestjs/common';
import { Allow, EVERYONE } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { RepliesWithNothing } from '#http/replies';
import { AccountService } from './account.service';
import { AddressChangesService } from './addressChanges.service';

@Controller('account')
export class AccountController {
  constructor(
    private readonly accounts: AccountService,
    private readonly addresses: AddressChangesService
  ) {}

  @Put('preferences')
  @Allow(EVERYONE)
  @RepliesWithNothing()
  setPreferences(
    @CurrentUser() user: SignedInUser,
    @Body({ schema: preferencesSchema }) preferences: Preferences
  ): Promise<void> {
    return this.accounts.setPreferences(user, preferences);
  }

  @Put('name')
  @Allow(EVERYONE)
  @RepliesWithNothing()
  setName(
    @CurrentUser() user: SignedInUser,
    @Body({ schema: nameChangeSchema }) { name }: NameChange
  ): Promise<void> {
    return this.accounts.setName(user, name);
  }

  @Post('address')
  @Allow(EVERYONE)
  @RepliesWithNothing()
  changeAddress(
    @CurrentUser() user: SignedInUser,
    @Body({ schema: addressChangeSchema }) change: AddressChange
  ): Promise<void> {
    return this.addresses.begin(user, change);
  }

  @Post('address/confirm')
  @Allow(EVERYONE)
  @RepliesWithNothing()
  confirmAddress(
    @CurrentUser() user: SignedInUser,
    @Body({ schema: addressProofSchema }) { code }: AddressProof
  ): Promise<void> {
    return this.addresses.confirm(user, code);
  }

  @Post('password')
  @Allow(EVERYONE)
  @RepliesWithNothing()
  changePassword(
    @CurrentUser() user: SignedInUser,
    @Body({ schema: passwordChangeSchema }) change: PasswordChange
  ): Promise<void> {
    return this.accounts.changePassword(user, change);
  }

  @Delete('sessions')
  @Allow(EVERYONE)
  @RepliesWithNothing()
  signOutEverywhere(@CurrentUser() user: SignedInUser): Promise<void> {
    return this.accounts.signOutEverywhere(user);
  }
}
