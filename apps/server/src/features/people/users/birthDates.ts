import { InvalidInput } from '#errors/refusal';

/** The contract cannot check this, because it has no clock. */
export function refuseFutureBirthDate(dateOfBirth: string, now: Date): void {
  if (new Date(dateOfBirth) > now) throw InvalidInput.at('dateOfBirth', 'dateImplausible');
}
