import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import type { Translated } from '@mendalong/shared/text/language';

export interface CareTeamNumbers {
  country: string;
  careTeamPhone: string;
  outOfHoursPhone: string | null;
}

/** What follows "call" in a message. It gives both numbers, because it may be read at any hour. */
export function numbersToCall(numbers: CareTeamNumbers): Translated {
  const usual = formatPhone(numbers.careTeamPhone, numbers.country);
  if (!numbers.outOfHoursPhone) return { en: usual, es: usual };
  const other = formatPhone(numbers.outOfHoursPhone, numbers.country);
  return {
    en: `${usual} or, out of hours, ${other}`,
    es: `${usual} o, fuera de horario, al ${other}`,
  };
}
