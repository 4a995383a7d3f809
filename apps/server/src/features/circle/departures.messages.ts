import { z } from 'zod';
import type { Message } from '#features/notifications/messaging/messaging.service';

/** `left` and `back` tell a patient about a carer. `noRoom` tells a carer about a patient. */
export const circleNewsSchema = z.enum(['left', 'back', 'noRoom']);
export type CircleNews = z.infer<typeof circleNewsSchema>;

export function circleMessage(news: CircleNews, name: string): Message {
  return {
    left: {
      en: {
        title: 'Someone has left your care circle',
        body: `${name} has left your care circle in Mendalong, and no longer sees your plan.`,
      },
      es: {
        title: 'Alguien ha dejado su círculo de cuidado',
        body: `${name} ha dejado su círculo de cuidado en Mendalong y ya no ve su plan.`,
      },
    },
    back: {
      en: {
        title: 'Someone is back in your care circle',
        body: `${name} has reopened their Mendalong account, and is back in your care circle. You can change that under Care Circle.`,
      },
      es: {
        title: 'Alguien ha vuelto a su círculo de cuidado',
        body: `${name} ha reabierto su cuenta de Mendalong y vuelve a estar en su círculo. Puede cambiarlo en Círculo de cuidado.`,
      },
    },
    noRoom: {
      en: {
        title: 'A care circle is now full',
        body: `${name}’s care circle filled up while your Mendalong account was closed, so you are no longer in it. ${name} can invite you again when there is room.`,
      },
      es: {
        title: 'Un círculo de cuidado se ha completado',
        body: `El círculo de cuidado de ${name} se completó mientras su cuenta de Mendalong estaba cerrada, y usted ya no está en él. ${name} puede invitarle de nuevo cuando haya sitio.`,
      },
    },
  }[news];
}
