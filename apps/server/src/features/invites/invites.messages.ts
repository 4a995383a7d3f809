import type { Message } from '../messaging/messaging.service';

export function inviteMessage(link: string, code: string): Message {
  const spacedCode = `${code.slice(0, 4)} ${code.slice(4)}`;
  return {
    en: {
      title: 'Your invite to Mendalong',
      body: `You are invited to the Mendalong app. Open this link on your phone within 7 days:\n${link}\n\nOr open the app and type this code: ${spacedCode}`,
    },
    es: {
      title: 'Su invitación a Mendalong',
      body: `Le invitamos a la aplicación Mendalong. Abra este enlace en su teléfono antes de 7 días:\n${link}\n\nO abra la aplicación y escriba este código: ${spacedCode}`,
    },
  };
}
