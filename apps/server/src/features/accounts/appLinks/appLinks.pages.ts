import type { Language } from '@mendalong/shared/text/language';
import escapeHtml from 'escape-html';
import { spacedCode } from '#access/secrets';
import type { Config } from '#config/config';
import type { Reason } from '#errors/refusal';
import { linkButton, type BrandedPage } from '#http/brandedPage';

const inviteWording = {
  en: {
    title: 'You are invited to Mendalong',
    intro: 'It is the phone app that your care team uses to keep in touch.',
    getApp: '1. Get the app',
    appStore: 'App Store (iPhone)',
    playStore: 'Google Play (Android)',
    noStores: 'Ask your care team how to put Mendalong on your phone.',
    useCode: '2. Open it and type this code',
    open: 'I have the app: open it',
  },
  es: {
    title: 'Le invitamos a Mendalong',
    intro: 'Es la aplicación móvil que usa su equipo de atención para estar en contacto.',
    getApp: '1. Instale la aplicación',
    appStore: 'App Store (iPhone)',
    playStore: 'Google Play (Android)',
    noStores: 'Pregunte a su equipo de atención cómo instalar Mendalong en su teléfono.',
    useCode: '2. Ábrala y escriba este código',
    open: 'Ya la tengo: abrirla',
  },
};

const openWording = {
  en: {
    title: 'Continue in the Mendalong app',
    intro:
      'To keep it private, what your care team sends can be read only in the app, on your phone.',
    open: 'Open Mendalong',
    noApp: 'Not on this phone?',
  },
  es: {
    title: 'Continúe en la aplicación Mendalong',
    intro:
      'Por privacidad, lo que envía su equipo de atención solo se puede leer en la aplicación, en su teléfono.',
    open: 'Abrir Mendalong',
    noApp: '¿No la tiene en este teléfono?',
  },
};

/** Names nobody, because link previews and mail scanners read it too. */
export function invitePage(code: string, config: Config, language: Language): BrandedPage {
  const wording = inviteWording[language];

  const controls = [
    `<h2>${wording.getApp}</h2>`,
    storeLinks(config, language),
    `<h2>${wording.useCode}</h2>`,
    `<code translate="no">${escapeHtml(spacedCode(code))}</code>`,
    linkButton(`mendalong://join/${code}`, wording.open),
  ].join('\n');
  return { language, title: wording.title, paragraphs: [wording.intro], controls };
}

export function unusableInvitePage(reason: Reason, language: Language): BrandedPage {
  const title = { en: 'This invite cannot be opened', es: 'No se puede abrir esta invitación' };
  const paragraphs = [reason[language]];
  if (reason.detail) paragraphs.push(reason.detail[language]);
  return { language, title: title[language], paragraphs };
}

export function openAppPage(place: string, config: Config, language: Language): BrandedPage {
  const wording = openWording[language];
  const controls = [
    linkButton(`mendalong://open/${encodeURIComponent(place)}`, wording.open),
    `<h2>${wording.noApp}</h2>`,
    storeLinks(config, language),
  ].join('\n');
  return { language, title: wording.title, paragraphs: [wording.intro], controls };
}

function storeLinks(config: Config, language: Language): string {
  const wording = inviteWording[language];
  const stores = [
    { url: config.iosApp?.storeUrl, label: wording.appStore },
    { url: config.androidApp?.storeUrl, label: wording.playStore },
  ].flatMap(({ url, label }) => (url ? linkButton(url, label) : []));
  return stores.length > 0 ? stores.join('\n') : `<p>${wording.noStores}</p>`;
}
