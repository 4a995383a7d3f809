import { colord } from 'colord';
import type { Theme } from './theme';

/** From the back of a drawn cover to its front. */
export interface CoverColors {
  sky: string;
  sun: string;
  far: string;
  middle: string;
  near: string;
}

/** A vivid brand colour is softened, because a screen shows many covers at once. */
const MOST_SATURATION = 48;

/** Shades of the provider's colour, turned by some degrees of hue so that covers differ. */
export function coverColors({ hero, isDark }: Theme, turn: number): CoverColors {
  const { h: hue, s: saturation } = colord(hero[1]).rotate(turn).toHsl();
  const shade = (lightness: number): string =>
    colord({ h: hue, s: Math.min(saturation, MOST_SATURATION), l: lightness }).toHex();
  return isDark
    ? { sky: shade(20), sun: shade(78), far: shade(29), middle: shade(38), near: shade(48) }
    : { sky: shade(89), sun: shade(99), far: shade(75), middle: shade(56), near: shade(36) };
}
