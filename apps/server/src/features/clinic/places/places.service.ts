import type { Place } from '@mendalong/shared/contracts/providerSettings';
import { callingCodeOf, COUNTRIES } from '@mendalong/shared/rules/phoneNumbers';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import { Database } from '#database/database';
import { InvalidInput } from '#errors/refusal';
import { Clock } from '#services/clock';
import { PlacesRepository } from './places.repository';

@Injectable()
export class PlacesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly places: PlacesRepository
  ) {}

  async timeZones(language: Language): Promise<Place[]> {
    const names = await this.places.timeZones(this.database);
    const zones = names.flatMap((name) => this.describeTimeZone(name, language) ?? []);
    return byLabel(zones, language);
  }

  /** The stored spelling of a time zone that was typed in any case. */
  async readTimeZone(typed: string): Promise<string> {
    const names = await this.places.timeZones(this.database);
    const wanted = typed.replaceAll(' ', '_').toLowerCase();
    const name = names.find((candidate) => candidate.toLowerCase() === wanted);
    if (name && this.describeTimeZone(name, 'en')) return name;
    throw InvalidInput.at('timeZone', 'timeZoneUnknown');
  }

  countries(language: Language): Place[] {
    const names = new Intl.DisplayNames(language, { type: 'region' });
    const countries = COUNTRIES.map((country) => ({
      value: country,
      label: names.of(country) ?? country,
      caption: callingCodeOf(country),
    }));
    return byLabel(countries, language);
  }

  /** Null for a zone that PostgreSQL knows and this Node does not: dates in messages need both. */
  private describeTimeZone(timeZone: string, language: Language): Place | null {
    try {
      const caption = this.clock.now().toLocaleTimeString(language, {
        timeZone,
        weekday: 'short',
        hour: 'numeric',
        minute: '2-digit',
        timeZoneName: 'long',
      });
      return { value: timeZone, label: placeNameIn(timeZone), caption };
    } catch {
      return null;
    }
  }
}

/** `America/North_Dakota/Center` is "Center, North Dakota". */
function placeNameIn(timeZone: string): string {
  const withoutContinent = timeZone.replace(/^\w+\//, '');
  return withoutContinent.split('/').reverse().join(', ').replaceAll('_', ' ');
}

function byLabel(places: Place[], language: Language): Place[] {
  const collator = new Intl.Collator(language);
  return places.toSorted((first, second) => collator.compare(first.label, second.label));
}
