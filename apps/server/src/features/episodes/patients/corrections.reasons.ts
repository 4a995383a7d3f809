import type { Reason } from '#errors/refusal';

export const detailsChanged: Reason = {
  status: 409,
  code: 'details_changed',
  en: 'Someone else has just changed the same detail, so nothing was saved. Try again to see their change.',
  es: 'Otra persona acaba de cambiar el mismo dato, así que no se guardó nada. Inténtelo de nuevo para ver su cambio.',
};
