import type { Branding } from '@mendalong/shared/contracts/profile';
import type { Language } from '@mendalong/shared/text/language';
import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

export interface BrandedPage {
  language: Language;
  /** Left out where the link does not say whose it is. */
  provider?: Branding;
  title: string;
  paragraphs: string[];
  /** Markup, already escaped, to follow the paragraphs. */
  controls?: string;
}

const ownBranding = { name: 'Mendalong', logoUrl: null, primaryColor: '#0F766E' };

// The provider's colour may be too pale or too dark to carry text, so it only edges the card.
const STYLE = `
  :root { color-scheme: light dark; --page: #f8fafc; --card: #fff; --text: #0f172a; --secondary: #475569 }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0f172a; --card: #1e293b; --text: #f8fafc; --secondary: #cbd5e1 }
  }
  body { max-width: 28rem; margin: 0 auto; padding: 32px 20px; font: min(1.125rem, 10vw)/1.5 system-ui, sans-serif;
    background: var(--page); color: var(--text); overflow-wrap: anywhere }
  header { display: flex; align-items: center; gap: 12px; margin-bottom: 20px; font-weight: 600 }
  header img { width: 48px; height: 48px; border-radius: 12px; object-fit: contain }
  main { padding: 24px 20px; border-top: 6px solid var(--brand); border-radius: 16px;
    background: var(--card); box-shadow: 0 2px 8px rgba(15, 23, 42, 0.08) }
  h1 { margin: 0; font-size: min(1.5rem, 11vw); line-height: 1.3 }
  h2 { margin: 28px 0 0; font-size: 1em }
  p { margin: 12px 0 0; color: var(--secondary) }
  p a { display: inline-block; padding: 10px 0; color: var(--text) }
  code { display: block; margin-top: 12px; padding: 16px 8px; border-radius: 12px; background: var(--page);
    font: 700 min(1.875rem, 11vw)/1.2 ui-monospace, monospace; letter-spacing: 0.08em; text-align: center;
    -webkit-user-select: all; user-select: all }
  button, .button { width: 100%; min-height: 52px; margin-top: 24px; padding: 8px 16px; border: 0;
    border-radius: 12px; background: var(--text); color: var(--card); font: inherit; font-weight: 600;
    cursor: pointer }
  .button { display: flex; align-items: center; justify-content: center; box-sizing: border-box;
    margin-top: 12px; text-align: center; text-decoration: none }
  button:active, .button:active { opacity: 0.85 }`;

/** Answers a link that was opened in a browser, rather than in the app. */
export function sendBrandedPage(reply: FastifyReply, page: BrandedPage): void {
  const { name, logoUrl, primaryColor } = page.provider ?? ownBranding;
  const logo = logoUrl ? `<img src="${escapeHtml(logoUrl)}" alt="">` : '';
  reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="${page.language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(page.title)}</title>
<style>${STYLE}</style>
<body style="--brand: ${escapeHtml(primaryColor)}">
<header>${logo}${escapeHtml(name)}</header>
<main>
<h1>${escapeHtml(page.title)}</h1>
${page.paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('\n')}
${page.controls ?? ''}
</main>
</body>
</html>`);
}

export function linkButton(url: string, label: string): string {
  return `<a class="button" href="${escapeHtml(url)}">${escapeHtml(label)}</a>`;
}
