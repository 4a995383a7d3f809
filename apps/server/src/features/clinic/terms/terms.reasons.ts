import type { Reason } from '#errors/refusal';

export const termsAlreadyReplaced: Reason = {
  status: 409,
  code: 'terms_already_replaced',
  en: 'A newer version has been published since you began. Copy your changes, go back, and start from that one.',
  es: 'Se ha publicado una versión más reciente desde que empezó. Copie sus cambios, vuelva atrás y parta de esa.',
};

export const termsUnchanged: Reason = {
  status: 409,
  code: 'terms_unchanged',
  en: 'This is the same as the current version, so there is nothing to publish.',
  es: 'Es igual que la versión actual, así que no hay nada que publicar.',
};
