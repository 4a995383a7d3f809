import { z } from 'zod';
import { languageSchema } from '../text/language';
import { unitsSchema } from './profile';

/** What is left out stays as it is. */
export const preferencesSchema = unitsSchema.extend({ language: languageSchema }).partial();
export type Preferences = z.infer<typeof preferencesSchema>;
