import { InvalidInput } from '#errors/refusal';

/** Not part of the contract, which has no clock. */
export function refuseFutureBirthDate(dateOfBirth: string, now: Date): void {
  if (new Date(dateOfBirth) > now) throw InvalidInput.at('dateOfBirth', 'dateImplausible');
}
