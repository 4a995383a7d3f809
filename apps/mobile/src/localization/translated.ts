import type { Translated } from '@mendalong/shared/text/language';

/** Makes the compiler check that Spanish has exactly the keys that English has. */
export function translated<Keys extends object>(text: {
  en: Keys;
  es: NoInfer<Keys>;
}): Translated<Keys> {
  return text;
}
