import type { Translation } from '@mendalong/shared/contracts/translations';
import { originalLanguageOf } from '@mendalong/shared/rules/translations';
import type { Language } from '@mendalong/shared/text/language';
import { editDefinition, type Edit } from '../edits';

/** Each takes the place of the one with its key. The server drops one whose text is empty. */
export function saveTranslations(saved: Translation[]): Edit {
  return editDefinition(({ translations = [] }) => {
    const byKey = new Map([...translations, ...saved].map((each) => [each.key, each]));
    return { translations: [...byKey.values()] };
  });
}

/** The translations go, because they would be shown to readers of the wrong language. */
export function changeLanguage(language: Language): Edit {
  return editDefinition((definition) =>
    originalLanguageOf(definition) === language ? {} : { language, translations: [] }
  );
}
