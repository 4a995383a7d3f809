import type { Reason } from '#errors/refusal';

export const coverNotAvailable: Reason = {
  status: 409,
  code: 'cover_not_available',
  en: 'That colleague cannot cover for you. Choose someone who is not away.',
  es: 'Ese colega no puede sustituirle. Elija a alguien que no esté ausente.',
};
