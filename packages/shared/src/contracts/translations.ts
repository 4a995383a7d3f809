import { z } from 'zod';
import { problem, textSchema } from './fields';

const MOST_TRANSLATIONS = 10_000;

export const translatedWordsSchema = textSchema.max(20_000, problem('articleTooLong'));

/** One text of a pathway in its second language. */
const translationSchema = z.object({
  /** Names the text by the ids of what holds it, and its field: `<assessment>/<question>/text`. */
  key: z.string().max(200),
  text: translatedWordsSchema,
  /** The original as it was when it was translated. */
  original: translatedWordsSchema,
});
export type Translation = z.infer<typeof translationSchema>;

export const translationsSchema = z.array(translationSchema).max(MOST_TRANSLATIONS);
