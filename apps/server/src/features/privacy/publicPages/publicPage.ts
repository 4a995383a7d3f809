import type { Language, Translated } from '@mendalong/shared/text/language';
import escapeHtml from 'escape-html';
import { linkButton, type BrandedPage } from '#http/brandedPage';

export interface Section {
  heading: string;
  paragraphs: string[];
  link?: { url: string; label: string };
}

export interface PublicText {
  title: string;
  intro: string;
  sections: Section[];
}

const OTHER_LANGUAGE_LINK: Translated = {
  en: '<p><a href="?language=es" lang="es">Leer en español</a></p>',
  es: '<p><a href="?language=en" lang="en">Read in English</a></p>',
};

/** It names no provider, because one server may hold several and the visitor is unknown. */
export function publicPage(text: Translated<PublicText>, language: Language): BrandedPage {
  const { title, intro, sections } = text[language];
  const controls = [OTHER_LANGUAGE_LINK[language], ...sections.map(markupOf)].join('\n');
  return { language, title, paragraphs: [intro], controls };
}

function markupOf({ heading, paragraphs, link }: Section): string {
  return [
    `<h2>${escapeHtml(heading)}</h2>`,
    ...paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`),
    link ? linkButton(link.url, link.label) : '',
  ].join('\n');
}

export function mailLink(email: string | undefined): Section['link'] {
  return email ? { url: `mailto:${email}`, label: email } : undefined;
}
