import type { PathwayDocument } from '@mendalong/shared/contracts/drafts';
import { pathwayDefinitionSchema } from '@mendalong/shared/contracts/pathways';
import { textsOf } from '@mendalong/shared/rules/translations';
import { tidyDefinition } from '../drafts/tidyDefinition';

/** Picks one of the two, so that a starter can keep each text beside its translation. */
export type Say = (english: string, spanish: string) => string;

/** Writes the pathway once in each language, and keeps the Spanish as the translations of the English. */
export function inBothLanguages(write: (say: Say) => PathwayDocument): PathwayDocument {
  const english = write((text) => text);
  const spanish = write((_english, text) => text);
  const spanishByKey = new Map(textsOf(spanish).map(({ key, original }) => [key, original]));
  const translations = textsOf(english).map(({ key, original }) => ({
    key,
    original,
    text: spanishByKey.get(key),
  }));
  const definition = pathwayDefinitionSchema.parse({ ...english.definition, translations });
  return { ...english, definition: tidyDefinition(definition) };
}
