import type { Translated } from '@mendalong/shared/text/language';
import type { Message } from '#features/notifications/messaging/messaging.service';

export function planChangedMessage(careTeam: Translated): Message {
  return {
    en: {
      title: 'The plan in Mendalong has changed',
      body: `Your care team has changed the plan in Mendalong. Open the app with an internet connection before following it again. Questions? Call ${careTeam.en}.`,
    },
    es: {
      title: 'El plan de Mendalong ha cambiado',
      body: `Su equipo de atención ha cambiado el plan de Mendalong. Abra la aplicación con conexión a internet antes de seguir con él. ¿Dudas? Llame al ${careTeam.es}.`,
    },
  };
}

export function appointmentMessage(careTeam: Translated): Message {
  return {
    en: {
      title: 'The appointments in Mendalong have changed',
      body: `Your care team has added, changed or cancelled an appointment in Mendalong. Open the app with an internet connection to see what stands now. Questions? Call ${careTeam.en}.`,
    },
    es: {
      title: 'Las citas de Mendalong han cambiado',
      body: `Su equipo de atención ha añadido, cambiado o cancelado una cita en Mendalong. Abra la aplicación con conexión a internet para ver cómo quedan. ¿Dudas? Llame al ${careTeam.es}.`,
    },
  };
}

export function planPausedMessage(careTeam: Translated): Message {
  return {
    en: {
      title: 'The plan in Mendalong is paused',
      body: `Your care team has changed the plan in Mendalong, and it is paused for now. Tasks that the app still shows are out of date. If you are unsure what to keep doing, call ${careTeam.en}.`,
    },
    es: {
      title: 'El plan de Mendalong está en pausa',
      body: `Su equipo de atención ha cambiado el plan de Mendalong, que por ahora está en pausa. Las tareas que aún muestre la aplicación no están al día. Si no sabe qué debe seguir haciendo, llame al ${careTeam.es}.`,
    },
  };
}

export function planEndedMessage(careTeam: Translated, emergencyPhone: string): Message {
  return {
    en: {
      title: 'The plan in Mendalong has ended',
      body: `The plan in Mendalong has ended, and nobody is monitoring it any more. You can still read it for 90 days. For help call ${careTeam.en}, or ${emergencyPhone} in an emergency.`,
    },
    es: {
      title: 'El plan de Mendalong ha terminado',
      body: `El plan de Mendalong ha terminado y ya nadie lo supervisa. Aún puede consultarlo durante 90 días. Si necesita ayuda, llame al ${careTeam.es}; en una emergencia, al ${emergencyPhone}.`,
    },
  };
}
