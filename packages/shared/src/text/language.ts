import { z } from 'zod';

export const languageSchema = z.enum(['en', 'es']);
export type Language = z.infer<typeof languageSchema>;

/** One wording in every language, so that the compiler finds a missing translation. */
export type Translated<Wording = string> = Record<Language, Wording>;

/** Takes a locale such as `es-MX`, or an Accept-Language header. */
export function languageOf(locale: string | undefined): Language {
  return locale?.toLowerCase().startsWith('es') ? 'es' : 'en';
}
