import type { ProviderDetails } from '@mendalong/shared/contracts/providerSettings';
import { readShortNumber } from '@mendalong/shared/rules/phoneNumbers';
import { phoneToStore } from '@mendalong/shared/rules/phoneToStore';
import { InvalidInput } from '#errors/refusal';

type Phones = Pick<ProviderDetails, 'careTeamPhone' | 'emergencyPhone'>;

export function readProviderPhones(typed: Phones, country: string): Phones {
  const careTeamPhone = readDirectLine('careTeamPhone', typed.careTeamPhone, country);

  const emergencyPhone =
    readShortNumber(typed.emergencyPhone) ?? phoneToStore(typed.emergencyPhone, country);
  if (!emergencyPhone) throw InvalidInput.at('emergencyPhone', 'emergencyPhoneInvalid');
  refuseExtension('emergencyPhone', typed.emergencyPhone);
  return { careTeamPhone, emergencyPhone };
}

export function readDirectLine(field: string, typed: string, country: string): string {
  const phone = phoneToStore(typed, country);
  if (!phone) throw InvalidInput.at(field, 'phoneInvalid');
  refuseExtension(field, typed);
  return phone;
}

/** A stored number cannot hold an extension. Dropping one would send patients to a switchboard. */
function refuseExtension(field: string, typed: string): void {
  if (/[a-z#,;~]/i.test(typed)) throw InvalidInput.at(field, 'phoneHasExtension');
}
