import type { ProviderDetails } from '@mendalong/shared/contracts/providerSettings';
import { readShortNumber } from '@mendalong/shared/rules/phoneNumbers';
import { phoneToStore } from '@mendalong/shared/rules/phoneToStore';
import { InvalidInput } from '#errors/refusal';

type Phones = Pick<ProviderDetails, 'careTeamPhone' | 'emergencyPhone'>;

export function readProviderPhones(typed: Phones, country: string): Phones {
  const careTeamPhone = phoneToStore(typed.careTeamPhone, country);
  if (!careTeamPhone) throw InvalidInput.at('careTeamPhone', 'phoneInvalid');

  const emergencyPhone =
    readShortNumber(typed.emergencyPhone) ?? phoneToStore(typed.emergencyPhone, country);
  if (!emergencyPhone) throw InvalidInput.at('emergencyPhone', 'emergencyPhoneInvalid');

  // A stored number cannot hold an extension. Dropping one would send patients to a switchboard.
  for (const field of ['careTeamPhone', 'emergencyPhone'] as const) {
    if (/[a-z#,;~]/i.test(typed[field])) throw InvalidInput.at(field, 'phoneHasExtension');
  }
  return { careTeamPhone, emergencyPhone };
}
