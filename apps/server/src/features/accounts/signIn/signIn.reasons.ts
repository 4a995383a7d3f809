import type { Reason } from '#errors/refusal';

export const wrongCredentials: Reason = {
  status: 401,
  code: 'wrong_credentials',
  en: 'Those details do not match an account. Check them and try again.',
  es: 'Esos datos no coinciden con ninguna cuenta. Revíselos e inténtelo de nuevo.',
};

export const lastTryFailed: Reason = {
  status: 401,
  code: 'last_try_failed',
  en: 'That was the fifth wrong try, so signing in is now locked for 15 minutes.',
  es: 'Ha sido el quinto intento fallido, así que el acceso queda bloqueado durante 15 minutos.',
};

export const accountLocked: Reason = {
  status: 423,
  code: 'account_locked',
  en: 'Too many tries. Signing in is locked for 15 minutes.',
  es: 'Demasiados intentos. El acceso queda bloqueado durante 15 minutos.',
};

export const wrongCode: Reason = {
  status: 401,
  code: 'wrong_code',
  en: 'That code is wrong or has run out. Check the newest message, or ask for a new code.',
  es: 'Ese código es incorrecto o ha caducado. Revise el último mensaje o pida otro código.',
};

export const notAnAddress: Reason = {
  status: 400,
  code: 'not_an_address',
  en: 'We cannot send a code there. Check it, and give a phone number with its area code.',
  es: 'No podemos enviar un código ahí. Revíselo y, si es un teléfono, incluya el prefijo.',
};

export const birthDateNeeded: Reason = {
  status: 401,
  code: 'birth_date_needed',
  en: 'This is the first code sent to this address, so please give your date of birth too.',
  es: 'Es el primer código enviado a esta dirección, así que indique también su fecha de nacimiento.',
};

export const birthDateWrong: Reason = {
  status: 401,
  code: 'birth_date_wrong',
  en: 'That date of birth does not match our records. Ask for a new code to try again.',
  es: 'Esa fecha de nacimiento no coincide con nuestros datos. Pida un código nuevo para volver a intentarlo.',
};
