import { normalisePhone } from '@mendalong/shared/rules/phoneNumbers';
import { Injectable } from '@nestjs/common';
import { Database } from '#database/database';
import { ProvidersRepository } from '#features/people/providers/providers.repository';
import { AccountLookupRepository, type Account } from './accountLookup.repository';

interface Match {
  /** What was typed, in the form that is stored. Undefined if it is neither an address nor a number. */
  spelling: string | undefined;
  accounts: Account[];
}

@Injectable()
export class AccountLookupService {
  constructor(
    private readonly database: Database,
    private readonly accounts: AccountLookupRepository,
    private readonly providers: ProvidersRepository
  ) {}

  async match(identifier: string): Promise<Match> {
    const spellings = await this.storedSpellings(identifier);
    const accounts = await this.accounts.findActive(this.database, spellings);
    return { spelling: spellings[0], accounts };
  }

  /** The provider is not known yet, so a national number is tried with every provider's country code. */
  async storedSpellings(identifier: string): Promise<string[]> {
    if (identifier.includes('@')) return [identifier.toLowerCase()];
    const countries = await this.providers.countriesInUse(this.database);
    return countries.flatMap((country) => normalisePhone(identifier, country) ?? []).sort();
  }
}
