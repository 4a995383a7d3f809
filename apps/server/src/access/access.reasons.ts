import type { Reason } from '#errors/refusal';

export const signInExpired: Reason = {
  status: 401,
  code: 'sign_in_expired',
  en: 'Please sign in again.',
  es: 'Vuelva a iniciar sesión.',
};

export const notAllowed: Reason = {
  status: 403,
  code: 'not_allowed',
  en: 'Your account is not allowed to do that.',
  es: 'Su cuenta no tiene permiso para hacer eso.',
};

export const consentNeeded: Reason = {
  status: 403,
  code: 'consent_needed',
  en: 'Please read and accept the terms first.',
  es: 'Primero lea y acepte las condiciones.',
};

export const updateNeeded: Reason = {
  status: 426,
  code: 'update_needed',
  en: 'This version of the app is too old. Please update it.',
  es: 'Esta versión de la aplicación es demasiado antigua. Actualícela.',
};
