import type { Reason } from '#errors/refusal';

export const spanBackwards: Reason = {
  status: 400,
  code: 'span_backwards',
  en: 'The last start date comes before the first.',
  es: 'La última fecha de inicio es anterior a la primera.',
};

export const changeOfZero: Reason = {
  status: 400,
  code: 'change_of_zero',
  en: 'A meaningful change cannot be 0.',
  es: 'Un cambio significativo no puede ser 0.',
};

export const scoreRemoved: Reason = {
  status: 409,
  code: 'score_removed',
  en: 'The published pathway does not ask for that score at time points.',
  es: 'El programa publicado no pide esa puntuación en momentos fijos.',
};
