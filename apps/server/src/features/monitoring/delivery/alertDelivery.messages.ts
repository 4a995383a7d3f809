import type { DispatchReason } from '@mendalong/shared/contracts/dispatches';
import type { Message } from '#features/notifications/messaging/messaging.service';

const highAlert: Message = {
  en: { title: 'High alert', body: 'A patient needs your attention. Open Mendalong to see who.' },
  es: {
    title: 'Alerta alta',
    body: 'Un paciente necesita su atención. Abra Mendalong para ver quién es.',
  },
};

const colleaguesAlert: Message = {
  en: {
    title: 'High alert',
    body: 'A colleague is away, and a patient needs your attention. Open Mendalong to see who.',
  },
  es: {
    title: 'Alerta alta',
    body: 'Un colega está ausente y un paciente necesita su atención. Abra Mendalong para ver quién es.',
  },
};

const onCallAlert: Message = {
  en: {
    title: 'High alert',
    body: 'It is out of hours, and a patient needs your attention. Open Mendalong to see who.',
  },
  es: {
    title: 'Alerta alta',
    body: 'Un paciente necesita su atención fuera de horario. Abra Mendalong para ver quién es.',
  },
};

const unansweredAlert: Message = {
  en: {
    title: 'High alert not acknowledged',
    body: 'Nobody has acknowledged a high alert for 15 minutes or more. Open Mendalong to see who needs attention.',
  },
  es: {
    title: 'Alerta alta sin atender',
    body: 'Nadie ha atendido una alerta alta en 15 minutos o más. Abra Mendalong para ver quién necesita atención.',
  },
};

const testAlert: Message = {
  en: { title: 'Test alert', body: 'This is the test alert that you asked for. All is well.' },
  es: { title: 'Alerta de prueba', body: 'Esta es la alerta de prueba que pidió. Todo va bien.' },
};

export const dispatchMessages: Record<DispatchReason, Message> = {
  assigned: highAlert,
  cover: colleaguesAlert,
  on_call: onCallAlert,
  stand_in: colleaguesAlert,
  escalation: unansweredAlert,
  test: testAlert,
};

export function severalAlertsMessage(total: number): Message {
  return {
    en: {
      title: `${total} high alerts`,
      body: `${total} high alerts need your attention. Open Mendalong to see them.`,
    },
    es: {
      title: `${total} alertas altas`,
      body: `${total} alertas altas necesitan su atención. Abra Mendalong para verlas.`,
    },
  };
}
