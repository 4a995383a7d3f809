import type { Reason } from '#errors/refusal';

export const alreadyResolved: Reason = {
  status: 409,
  code: 'alert_resolved',
  en: 'This alert has already been resolved.',
  es: 'Esta alerta ya está resuelta.',
};

export const unseenBreach: Reason = {
  status: 409,
  code: 'unseen_breach',
  en: 'A new report arrived. Please look at it, and then try again.',
  es: 'Ha llegado un nuevo dato. Revíselo y vuelva a intentarlo.',
};
