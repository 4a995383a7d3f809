import { firstNameOf } from '@mendalong/shared/rules/names';
import { spacedCode } from '#access/secrets';
import type { Message } from '#features/notifications/messaging/messaging.service';

/** A carer is told the patient's first name, so that they know whose invite it is. */
export function inviteMessage(link: string, code: string, invitedBy: string | null): Message {
  const name = invitedBy && firstNameOf(invitedBy);
  const opening = name
    ? { en: `${name} has invited you`, es: `${name} le invita` }
    : { en: 'You are invited', es: 'Le invitamos' };
  return {
    en: {
      title: 'Your invite to Mendalong',
      body: `${opening.en} to the Mendalong app. Open this link on your phone within 7 days:\n${link}\n\nOr open the app and type this code: ${spacedCode(code)}`,
    },
    es: {
      title: 'Su invitación a Mendalong',
      body: `${opening.es} a la aplicación Mendalong. Abra este enlace en su teléfono antes de 7 días:\n${link}\n\nO abra la aplicación y escriba este código: ${spacedCode(code)}`,
    },
  };
}

export function inviteFollowUpMessage(
  link: string,
  code: string,
  invitedBy: string | null
): Message {
  const name = invitedBy && firstNameOf(invitedBy);
  const from = name ? { en: ` from ${name}`, es: ` de ${name}` } : { en: '', es: '' };
  return {
    en: {
      title: 'Your invite to Mendalong expires soon',
      body: `Your invite${from.en} to the Mendalong app expires soon. Open this link on your phone:\n${link}\n\nOr open the app and type this code: ${spacedCode(code)}`,
    },
    es: {
      title: 'Su invitación a Mendalong caduca pronto',
      body: `Su invitación${from.es} a la aplicación Mendalong caduca pronto. Abra este enlace en su teléfono:\n${link}\n\nO abra la aplicación y escriba este código: ${spacedCode(code)}`,
    },
  };
}
