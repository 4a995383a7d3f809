import type { ProviderDetails } from '@mendalong/shared/contracts/providerSettings';
import { normalisePhone } from '@mendalong/shared/rules/phoneNumbers';
import { InvalidInput } from '../../errors/refusal';

type Phones = Pick<ProviderDetails, 'careTeamPhone' | 'emergencyPhone'>;

/** Such as 911, 112 or 15. */
const SHORT_NUMBER = /^\d{2,6}$/;

export function readProviderPhones(typed: Phones, country: string): Phones {
  const careTeamPhone = normalisePhone(typed.careTeamPhone, country);
  if (!careTeamPhone) throw InvalidInput.at('careTeamPhone', 'phoneInvalid');

  const compact = typed.emergencyPhone.replace(/[\s-]/g, '');
  const emergencyPhone = SHORT_NUMBER.test(compact) ? compact : normalisePhone(compact, country);
  if (!emergencyPhone) throw InvalidInput.at('emergencyPhone', 'emergencyPhoneInvalid');

  // The stored spelling has no room for one, and patients would reach a switchboard unawares.
  for (const field of ['careTeamPhone', 'emergencyPhone'] as const) {
    if (/[a-z#,;~]/i.test(typed[field])) throw InvalidInput.at(field, 'phoneHasExtension');
  }
  return { careTeamPhone, emergencyPhone };
}
