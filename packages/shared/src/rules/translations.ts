import type { PathwayDocument } from '../contracts/drafts';
import type { PathwayDefinition } from '../contracts/pathways';
import type { Translation } from '../contracts/translations';
import type { Language } from '../text/language';
import { NAME_KEY, rewordPathway, TREATMENT_KEY } from './pathwayTexts';

type Translatable = Pick<PathwayDefinition, 'language' | 'translations'>;

export interface PathwayText {
  key: string;
  original: string;
  translation: Translation | undefined;
}

export function originalLanguageOf({ language = 'en' }: Translatable): Language {
  return language;
}

export function secondLanguageOf(definition: Translatable): Language {
  return originalLanguageOf(definition) === 'en' ? 'es' : 'en';
}

/** Every text that a patient can read, with advice first. */
export function textsOf({ name, treatment, definition }: PathwayDocument): PathwayText[] {
  const byKey = translationsByKey(definition);
  const texts: PathwayText[] = [];
  const note = (key: string, original: string): string => {
    texts.push({ key, original, translation: byKey.get(key) });
    return original;
  };
  rewordPathway(definition, note);
  note(NAME_KEY, name);
  if (treatment) note(TREATMENT_KEY, treatment);
  return texts;
}

/**
 * A translation whose original has changed since is never shown, because it may give the old dose or
 * the old advice.
 */
export function isUpToDate(
  translation: Translation | undefined,
  original: string
): translation is Translation {
  return translation !== undefined && translation.text !== '' && translation.original === original;
}

/** The pathway as a reader of that language gets it. A text with no translation stays as it is. */
export function inLanguage<Pathway extends PathwayDefinition>(
  pathway: Pathway,
  language: Language
): Pathway {
  if (language === originalLanguageOf(pathway) || !pathway.translations?.length) return pathway;
  const byKey = translationsByKey(pathway);
  const translated = rewordPathway(pathway, (key, original) => {
    const translation = byKey.get(key);
    return isUpToDate(translation, original) ? translation.text : original;
  });
  return { ...pathway, ...translated };
}

function translationsByKey({ translations = [] }: Translatable): Map<string, Translation> {
  return new Map(translations.map((translation) => [translation.key, translation]));
}
