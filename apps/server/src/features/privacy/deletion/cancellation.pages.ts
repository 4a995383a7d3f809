import type { Language } from '@mendalong/shared/text/language';
import type { BrandedPage } from '#http/brandedPage';
import { purgeDate } from './deletion.messages';
import type { PendingRequest } from './deletion.repository';

export function questionPage(request: PendingRequest): BrandedPage {
  const { language, provider } = request;
  const date = purgeDate(request, language);
  const { button, ...wording } = {
    en: {
      title: 'Keep your account?',
      paragraphs: [
        `Your account is closed, and your data will be deleted for good on ${date}.`,
        'Until then you can have everything back as it was. To go on with the deletion, just close this page.',
      ],
      button: 'Keep my account',
    },
    es: {
      title: '¿Quiere conservar su cuenta?',
      paragraphs: [
        `Su cuenta está cerrada y sus datos se eliminarán definitivamente el ${date}.`,
        'Hasta entonces puede recuperarlo todo tal como estaba. Para seguir con la eliminación, cierre esta página.',
      ],
      button: 'Conservar mi cuenta',
    },
  }[language];
  const controls = `<form method="post"><button>${button}</button></form>`;
  return { language, provider, ...wording, controls };
}

export function cancelledPage({ language, provider }: PendingRequest): BrandedPage {
  const wording = {
    en: {
      title: 'Your account is back',
      paragraphs: ['Nothing was deleted. Open Mendalong and sign in as before.'],
    },
    es: {
      title: 'Su cuenta vuelve a estar activa',
      paragraphs: ['No se ha borrado nada. Abra Mendalong e inicie sesión como antes.'],
    },
  }[language];
  return { language, provider, ...wording };
}

export function deadLinkPage(language: Language): BrandedPage {
  const wording = {
    en: {
      title: 'This link no longer works',
      paragraphs: [
        'Either the deletion was cancelled, or the data has now been deleted.',
        'Try signing in to Mendalong. If you cannot, ask your care team.',
      ],
    },
    es: {
      title: 'Este enlace ya no funciona',
      paragraphs: [
        'O bien se canceló la eliminación, o bien los datos ya se han eliminado.',
        'Intente iniciar sesión en Mendalong. Si no puede, consulte a su equipo de atención.',
      ],
    },
  }[language];
  return { language, ...wording };
}
