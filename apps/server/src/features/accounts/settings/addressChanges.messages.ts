import type { Message } from '#features/notifications/messaging/messaging.service';

export function addressCodeMessage(code: string): Message {
  return {
    en: {
      title: 'Confirm your new contact details',
      body: `${code} is the code to confirm your new contact details in Mendalong. It works for 10 minutes. Never share it.`,
    },
    es: {
      title: 'Confirme sus nuevos datos de contacto',
      body: `${code} es el código para confirmar sus nuevos datos de contacto en Mendalong. Vale durante 10 minutos. No lo comparta.`,
    },
  };
}
