import type { Translation } from '../contracts/translations';

/**
 * Gives stored words in the reader's language, or as they are if exactly those words were never
 * translated. `within` is their key or a part of it, such as a question's id, because "Right" may be
 * a side in one question and an opinion in the next.
 */
export type Phrasebook = (original: string, within: string) => string;

/** Where one text is listed twice, the first counts. */
export function phrasebookOf(translations: Translation[]): Phrasebook {
  const byOriginal = new Map<string, Translation[]>();
  for (const translation of translations) {
    const alike = byOriginal.get(translation.original);
    if (alike) alike.push(translation);
    else byOriginal.set(translation.original, [translation]);
  }
  return (original, within) => {
    const alike = byOriginal.get(original) ?? [];
    const found =
      alike.find(({ key }) => key === within) ?? alike.find(({ key }) => key.includes(within));
    return found?.text || original;
  };
}
