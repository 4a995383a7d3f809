import { openingHoursSchema, type OpeningHours } from '@mendalong/shared/contracts/openingHours';
import { providerSchema, type Provider } from '@mendalong/shared/contracts/profile';
import {
  colorChangeSchema,
  countryChangeSchema,
  providerDetailsSchema,
  timeZoneChangeSchema,
  type ColorChange,
  type CountryChange,
  type ProviderDetails,
  type TimeZoneChange,
} from '@mendalong/shared/contracts/providerSettings';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { ADMINS, Allow } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { Replies } from '#http/replies';
import { OpeningHoursService } from './openingHours.service';
import { ProviderSettingsService } from './providerSettings.service';

@Controller('provider')
export class ProviderSettingsController {
  constructor(
    private readonly openingHours: OpeningHoursService,
    private readonly settings: ProviderSettingsService
  ) {}

  @Put('details')
  @Allow(ADMINS)
  @Replies(providerSchema)
  setDetails(
    @CurrentUser() admin: SignedInUser,
    @Body({ schema: providerDetailsSchema }) details: ProviderDetails
  ): Promise<Provider> {
    return this.settings.setDetails(admin.providerId, details);
  }

  @Get('opening-hours')
  @Allow(ADMINS)
  @Replies(openingHoursSchema)
  getOpeningHours(@CurrentUser() admin: SignedInUser): Promise<OpeningHours> {
    return this.openingHours.get(admin.providerId);
  }

  @Put('opening-hours')
  @Allow(ADMINS)
  @Replies(providerSchema)
  setOpeningHours(
    @CurrentUser() admin: SignedInUser,
    @Body({ schema: openingHoursSchema }) hours: OpeningHours
  ): Promise<Provider> {
    return this.settings.setOpeningHours(admin.providerId, hours);
  }

  @Put('color')
  @Allow(ADMINS)
  @Replies(providerSchema)
  setColor(
    @CurrentUser() admin: SignedInUser,
    @Body({ schema: colorChangeSchema }) { primaryColor }: ColorChange
  ): Promise<Provider> {
    return this.settings.setColor(admin.providerId, primaryColor);
  }

  @Put('country')
  @Allow(ADMINS)
  @Replies(providerSchema)
  setCountry(
    @CurrentUser() admin: SignedInUser,
    @Body({ schema: countryChangeSchema }) { country }: CountryChange
  ): Promise<Provider> {
    return this.settings.setCountry(admin.providerId, country);
  }

  @Put('time-zone')
  @Allow(ADMINS)
  @Replies(providerSchema)
  setTimeZone(
    @CurrentUser() admin: SignedInUser,
    @Body({ schema: timeZoneChangeSchema }) { timeZone }: TimeZoneChange
  ): Promise<Provider> {
    return this.settings.setTimeZone(admin.providerId, timeZone);
  }
}
