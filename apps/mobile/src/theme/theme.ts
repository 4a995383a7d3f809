import { colord, extend, type Colord } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export const DEFAULT_ACCENT = '#0F766E';
const READABLE_CONTRAST = 4.5;

const lightColors = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  field: '#F1F5F9',
  divider: '#E2E8F0',
  outline: '#7C8BA1',
  scrim: 'rgba(15, 23, 42, 0.5)',
  text: '#0F172A',
  secondary: '#475569',
  caption: '#64748B',
  onAccent: '#FFFFFF',
};

const darkColors: typeof lightColors = {
  page: '#0F172A',
  card: '#1E293B',
  field: '#172033',
  divider: '#334155',
  outline: '#7C8BA1',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#F8FAFC',
  secondary: '#CBD5E1',
  caption: '#94A3B8',
  onAccent: '#0F172A',
};

const lightTones = {
  neutral: { ink: '#475569', tint: '#F1F5F9' },
  success: { ink: '#15803D', tint: '#DCFCE7' },
  warning: { ink: '#B45309', tint: '#FEF3C7' },
  error: { ink: '#B91C1C', tint: '#FEE2E2' },
  info: { ink: '#1D4ED8', tint: '#DBEAFE' },
};

const darkTones: typeof lightTones = {
  neutral: { ink: '#CBD5E1', tint: '#334155' },
  success: { ink: '#86EFAC', tint: '#14402A' },
  warning: { ink: '#FCD34D', tint: '#4A2F0B' },
  error: { ink: '#FCA5A5', tint: '#521B1F' },
  info: { ink: '#93C5FD', tint: '#1B3166' },
};

const measures = {
  space: { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 },
  radius: { badge: 6, control: 12, card: 16, sheet: 24 },
  size: { target: 44, control: 52, row: 56 },
  type: {
    display: { size: 32, line: 40, weight: 700 },
    title: { size: 24, line: 32, weight: 700 },
    heading: { size: 20, line: 28, weight: 600 },
    subheading: { size: 18, line: 26, weight: 600 },
    strong: { size: 16, line: 24, weight: 600 },
    body: { size: 16, line: 24, weight: 400 },
    label: { size: 14, line: 20, weight: 600 },
    small: { size: 14, line: 20, weight: 400 },
    caption: { size: 12, line: 16, weight: 600 },
  },
};

export type Tone = 'accent' | keyof typeof lightTones;

export type Theme = typeof measures & {
  isDark: boolean;
  colors: typeof lightColors & { onHero: string; behindVideo: string };
  /** Each ink can be read on its own tint, on a card and on the page. */
  tones: Record<Tone, { ink: string; tint: string }>;
  /** The ends of Today's gradient. White can be read on both. */
  hero: [string, string];
};

export function buildTheme(brandColor: string, isDark: boolean): Theme {
  const brand = colord(brandColor);
  const light = lightAccent(brand);
  return {
    ...measures,
    isDark,
    colors: { ...(isDark ? darkColors : lightColors), onHero: '#FFFFFF', behindVideo: '#000000' },
    tones: isDark ? { ...darkTones, accent: darkAccent(brand) } : { ...lightTones, accent: light },
    hero: [colord(light.ink).darken(0.1).toHex(), light.ink],
  };
}

function lightAccent(brand: Colord): Theme['tones']['accent'] {
  const tint = colord({ ...brand.toHsl(), l: 93 });
  let ink = brand;
  while (!isReadable(ink, [tint, lightColors.page])) ink = ink.darken(0.01);
  return { ink: ink.toHex(), tint: tint.toHex() };
}

function darkAccent(brand: Colord): Theme['tones']['accent'] {
  const tint = colord({ ...brand.toHsl(), l: 15 }).desaturate(0.25);
  let ink = colord({ ...brand.toHsl(), l: 50 }).desaturate(0.1);
  while (!isReadable(ink, [tint, darkColors.card])) ink = ink.lighten(0.01);
  return { ink: ink.toHex(), tint: tint.toHex() };
}

/** Measures the contrast after rounding to hex colours, which is what the screen draws. */
function isReadable(ink: Colord, grounds: (Colord | string)[]): boolean {
  return grounds.every(
    (ground) => colord(ink.toHex()).contrast(colord(ground).toHex()) >= READABLE_CONTRAST
  );
}
