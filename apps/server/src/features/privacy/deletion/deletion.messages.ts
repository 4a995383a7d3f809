import type { Language } from '@mendalong/shared/text/language';
import type { Message } from '#features/notifications/messaging/messaging.service';
import type { PendingRequest } from './deletion.repository';

export function purgeDate({ purgeAt, timeZone }: PendingRequest, language: Language): string {
  return new Date(purgeAt).toLocaleDateString(language, { dateStyle: 'long', timeZone });
}

export function cancellationLinkMessage(request: PendingRequest, link: string): Message {
  return {
    en: {
      title: 'Your data will be deleted',
      body: `Your Mendalong account is closed, and your data will be deleted for good on ${purgeDate(request, 'en')}. If you did not ask for this, or change your mind, we can cancel it until then. Call us, or open this link:\n${link}`,
    },
    es: {
      title: 'Sus datos se eliminarán',
      body: `Su cuenta de Mendalong está cerrada y sus datos se eliminarán definitivamente el ${purgeDate(request, 'es')}. Si no lo ha pedido usted, o cambia de idea, podemos cancelarlo hasta esa fecha. Llámenos o abra este enlace:\n${link}`,
    },
  };
}
