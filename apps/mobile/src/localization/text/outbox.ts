import { translated } from '../translated';

export const outbox = translated({
  en: {
    title: 'Unsent entries',
    offline: 'You are offline',
    offlineWaiting_one: 'Offline · 1 entry waiting',
    offlineWaiting_other: 'Offline · {{count, number}} entries waiting',
    waiting_one: '1 entry waiting to be sent',
    waiting_other: '{{count, number}} entries waiting to be sent',
    refused_one: '1 entry was not accepted',
    refused_other: '{{count, number}} entries were not accepted',
    isWaiting: 'Saved on this phone. It will be sent when there is a connection.',
    sendAgain: 'Send again',
    discard: 'Discard',
    emptyTitle: 'Everything has been sent',
    emptyBody: 'Your care team has all of your entries.',
  },
  es: {
    title: 'Registros sin enviar',
    offline: 'Sin conexión',
    offlineWaiting_one: 'Sin conexión · 1 registro pendiente',
    offlineWaiting_other: 'Sin conexión · {{count, number}} registros pendientes',
    waiting_one: '1 registro pendiente de enviar',
    waiting_other: '{{count, number}} registros pendientes de enviar',
    refused_one: '1 registro no fue aceptado',
    refused_other: '{{count, number}} registros no fueron aceptados',
    isWaiting: 'Guardado en este teléfono. Se enviará cuando haya conexión.',
    sendAgain: 'Enviar de nuevo',
    discard: 'Descartar',
    emptyTitle: 'Se ha enviado todo',
    emptyBody: 'Su equipo de atención tiene todos sus registros.',
  },
});
