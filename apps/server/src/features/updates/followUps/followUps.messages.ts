import type { Translated } from '@mendalong/shared/text/language';
import type { Message } from '#features/notifications/messaging/messaging.service';

export function unreadMessage(link: string): Message {
  return {
    en: {
      title: 'A message is waiting in Mendalong',
      body: `The care team has written to you in Mendalong. Read it in the app:\n${link}`,
    },
    es: {
      title: 'Tiene un mensaje en Mendalong',
      body: `El equipo de atención le ha escrito en Mendalong. Léalo en la aplicación:\n${link}`,
    },
  };
}

export function urgentMessage(link: string, careTeam: Translated): Message {
  return {
    en: {
      title: 'An urgent message is waiting in Mendalong',
      body: `The care team has sent you an urgent message in Mendalong. Please read it now, or call ${careTeam.en}.\n${link}`,
    },
    es: {
      title: 'Tiene un mensaje urgente en Mendalong',
      body: `El equipo de atención le ha enviado un mensaje urgente en Mendalong. Léalo ahora o llame al ${careTeam.es}.\n${link}`,
    },
  };
}

/** Entries may be waiting on a phone with no signal, so it speaks only of what has arrived. */
export function silenceMessage(link: string, careTeam: Translated): Message {
  return {
    en: {
      title: 'We have not heard from you in Mendalong',
      body: `We have not heard from you in Mendalong for a few days. Please open the app. If you need help, call ${careTeam.en}.\n${link}`,
    },
    es: {
      title: 'No tenemos noticias suyas en Mendalong',
      body: `Hace unos días que no tenemos noticias suyas en Mendalong. Abra la aplicación. Si necesita ayuda, llame al ${careTeam.es}.\n${link}`,
    },
  };
}
