import { spacedCode } from '#access/secrets';
import type { Message } from '#features/notifications/messaging/messaging.service';

export function signInCodeMessage(code: string): Message {
  return {
    en: {
      title: 'Your sign-in code',
      body: `Your Mendalong code is ${code}. It works once, for 10 minutes. Do not share it.`,
    },
    es: {
      title: 'Su código de acceso',
      body: `Su código de Mendalong es ${code}. Sirve una vez, durante 10 minutos. No lo comparta.`,
    },
  };
}

export function resetCodeMessage(code: string): Message {
  return {
    en: {
      title: 'Choose a new Mendalong password',
      body: `To choose a new Mendalong password, type this code in the app within 30 minutes: ${spacedCode(code)}\n\nDo not share it. If you did not ask for it, your password stays as it is.`,
    },
    es: {
      title: 'Elija una contraseña nueva de Mendalong',
      body: `Para elegir una contraseña nueva de Mendalong, escriba este código en la aplicación antes de 30 minutos: ${spacedCode(code)}\n\nNo lo comparta. Si no lo ha pedido, su contraseña no cambia.`,
    },
  };
}
