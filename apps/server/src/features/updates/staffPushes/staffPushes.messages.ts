import type { Message } from '#features/notifications/messaging/messaging.service';
import type { StaffPush } from './staffPushes.jobs';

const newReply: Message = {
  en: { title: 'New reply', body: 'A patient or carer has replied. Tap to read it.' },
  es: {
    title: 'Nueva respuesta',
    body: 'Un paciente o cuidador ha respondido. Toque para leerlo.',
  },
};

export const staffPushMessages: Record<StaffPush['about'], Message> = {
  message: {
    en: { title: 'New message', body: 'A patient or carer has written. Tap to read it.' },
    es: { title: 'Nuevo mensaje', body: 'Un paciente o cuidador ha escrito. Toque para leerlo.' },
  },
  reply: newReply,
  listReply: newReply,
  photo: {
    en: { title: 'New photo', body: 'A photo has arrived for an answered message. Tap to see it.' },
    es: {
      title: 'Nueva foto',
      body: 'Ha llegado una foto de un mensaje ya contestado. Toque para verla.',
    },
  },
};
