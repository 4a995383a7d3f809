import type { Message } from '../messaging/messaging.service';

export const highAlertMessage: Message = {
  en: { title: 'High alert', body: 'A patient needs your attention. Open Mendalong to see who.' },
  es: {
    title: 'Alerta alta',
    body: 'Un paciente necesita su atención. Abra Mendalong para ver quién es.',
  },
};
