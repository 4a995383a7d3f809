import { placesSchema, type Places } from '@mendalong/shared/contracts/providerSettings';
import type { Language } from '@mendalong/shared/text/language';
import { Controller, Get } from '@nestjs/common';
import { ADMINS, Allow } from '#access/access';
import { RequestLanguage } from '#http/parameters';
import { Replies } from '#http/replies';
import { PlacesService } from './places.service';

@Controller()
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Get('time-zones')
  @Allow(ADMINS)
  @Replies(placesSchema)
  async timeZones(@RequestLanguage() language: Language): Promise<Places> {
    return { items: await this.places.timeZones(language) };
  }

  @Get('countries')
  @Allow(ADMINS)
  @Replies(placesSchema)
  countries(@RequestLanguage() language: Language): Places {
    return { items: this.places.countries(language) };
  }
}
