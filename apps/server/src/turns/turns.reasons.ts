import type { Reason } from '#errors/refusal';

export const busy: Reason = {
  status: 429,
  code: 'busy',
  en: 'The service is busy with other requests like this one. Please try again in a minute.',
  es: 'El servicio está ocupado con otras solicitudes como esta. Inténtelo de nuevo en un minuto.',
};
