import type { Reason } from '../../errors/refusal';

export const wrongCredentials: Reason = {
  status: 401,
  code: 'wrong_credentials',
  en: 'Those details do not match an account. Check them and try again.',
  es: 'Esos datos no coinciden con ninguna cuenta. Revíselos e inténtelo de nuevo.',
};

export const accountLocked: Reason = {
  status: 423,
  code: 'account_locked',
  en: 'Too many tries. Signing in is locked for 15 minutes.',
  es: 'Demasiados intentos. El acceso queda bloqueado durante 15 minutos.',
};
