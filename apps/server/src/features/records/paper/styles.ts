import { createRequire } from 'node:module';

// The fonts built into PDF readers cover only western European letters.
const { resolve } = createRequire(import.meta.url);
const REGULAR = resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
const BOLD = resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf');

/** Nothing that has to be read is in the provider's colour, which may be too pale for a copier. */
export const INKS = { text: '#0F172A', secondary: '#475569', rule: '#CBD5E1', error: '#B91C1C' };

export const STYLES = {
  title: { font: BOLD, size: 20, ink: INKS.text },
  figure: { font: BOLD, size: 15, ink: INKS.text },
  heading: { font: BOLD, size: 12, ink: INKS.text },
  strong: { font: BOLD, size: 9, ink: INKS.text },
  urgent: { font: BOLD, size: 9, ink: INKS.error },
  body: { font: REGULAR, size: 9, ink: INKS.text },
  caption: { font: REGULAR, size: 8, ink: INKS.secondary },
};

export interface Paragraph {
  style: keyof typeof STYLES;
  text: string;
}

export const strong = (text: string): Paragraph => ({ style: 'strong', text });
export const urgent = (text: string): Paragraph => ({ style: 'urgent', text });
export const body = (text: string): Paragraph => ({ style: 'body', text });
export const caption = (text: string): Paragraph => ({ style: 'caption', text });
