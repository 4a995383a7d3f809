import type { Message } from '../messaging/messaging.service';

export const newUpdateMessage: Message = {
  en: { title: 'New update', body: 'The care team has written. Tap to read it.' },
  es: {
    title: 'Nuevo mensaje',
    body: 'El equipo de atención le ha escrito. Toque para leerlo.',
  },
};

export const newAnswerMessage: Message = {
  en: { title: 'New answer', body: 'The care team has answered you. Tap to read it.' },
  es: {
    title: 'Nueva respuesta',
    body: 'El equipo de atención le ha respondido. Toque para leerlo.',
  },
};
