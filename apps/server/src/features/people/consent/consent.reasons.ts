import type { Reason } from '#errors/refusal';

export const termsChanged: Reason = {
  status: 409,
  code: 'terms_changed',
  en: 'The terms have just changed. Please read the new ones.',
  es: 'Las condiciones acaban de cambiar. Lea las nuevas.',
};
