import type { PathwayDocument } from '@mendalong/shared/contracts/drafts';
import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import type { Translation } from '@mendalong/shared/contracts/translations';
import { NAME_KEY, TREATMENT_KEY } from '@mendalong/shared/rules/pathwayTexts';
import { cleanTranslation, fieldOf } from '@mendalong/shared/rules/translationChecks';
import { isUpToDate, originalLanguageOf, textsOf } from '@mendalong/shared/rules/translations';

/**
 * A program that knows nothing of languages sends neither field, and must not erase them. Where the
 * language changes, the stored translations are into the wrong one.
 */
export function withStoredLanguages(
  sent: PathwayDefinition,
  stored: PathwayDefinition
): PathwayDefinition {
  const language = sent.language ?? originalLanguageOf(stored);
  const kept = language === originalLanguageOf(stored) ? stored.translations : [];
  return { ...sent, language, translations: sent.translations ?? kept };
}

/** Cleans each translation like its field, and drops those that are empty or whose text is gone. */
export function tidyTranslations(document: PathwayDocument): PathwayDefinition {
  const { definition } = document;
  const originals = new Map(textsOf(document).map(({ key, original }) => [key, original]));
  const byKey = new Map<string, Translation>();
  for (const sent of definition.translations ?? []) {
    const key = keyAfterMove(sent, definition);
    const original = originals.get(key);
    const translation = { ...sent, key, text: cleanTranslation(key, sent.text) };
    if (original === undefined || translation.text === '') continue;
    if (!isUpToDate(byKey.get(key), original)) byKey.set(key, translation);
  }

  const tidy: PathwayDefinition = { ...definition, translations: [...byKey.values()] };
  // Either would make the draft differ from a published pathway that never had the field.
  if (byKey.size === 0) delete tidy.translations;
  if (tidy.language === 'en') delete tidy.language;
  return tidy;
}

/** The app suggests a starter's name and treatment in the reader's language. The originals are stored. */
export function withOriginalNaming(document: PathwayDocument): PathwayDocument {
  const { name, treatment, definition } = document;
  const originalOf = (key: string, typed: string): string =>
    definition.translations?.find((each) => each.key === key && each.text === typed)?.original ??
    typed;
  return {
    definition,
    name: originalOf(NAME_KEY, name),
    treatment: originalOf(TREATMENT_KEY, treatment),
  };
}

/** A copy with a name or a treatment of its own does not take the translation of its source's. */
export function withoutOtherNaming({
  name,
  treatment,
  definition,
}: PathwayDocument): PathwayDefinition {
  const naming = new Map([
    [NAME_KEY, name],
    [TREATMENT_KEY, treatment],
  ]);
  const translations = definition.translations?.filter(
    ({ key, original }) => !naming.has(key) || naming.get(key) === original
  );
  return { ...definition, translations: translations?.length ? translations : undefined };
}

/** Makes translations follow the items that have been given new ids. */
export function withKeysRenamed(
  definition: PathwayDefinition,
  newIds: Map<string, string>
): PathwayDefinition {
  if (!definition.translations) return definition;
  const translations = definition.translations.map((translation) => ({
    ...translation,
    key: translation.key.replace(/^[^/]+/, (id) => newIds.get(id) ?? id),
  }));
  return { ...definition, translations };
}

/**
 * The items with a published translation that the draft words differently. An outdated one counts,
 * because its readers have yet to see the change in their own language.
 */
export function retranslatedIds(draft: PathwayDefinition, published: PathwayDefinition): string[] {
  if (originalLanguageOf(draft) !== originalLanguageOf(published)) return [];
  const before = new Map(published.translations?.map(({ key, text }) => [key, text]));
  return [...shownTranslations(draft)]
    .filter(([key, text]) => before.has(key) && before.get(key) !== text)
    .map(([key]) => key.replace(/\/.*/, ''));
}

function shownTranslations(definition: PathwayDefinition): Map<string, string> {
  return new Map(
    textsOf({ name: '', treatment: '', definition }).flatMap(({ key, original, translation }) =>
      isUpToDate(translation, original) ? [[key, translation.text]] : []
    )
  );
}

/** A video's steps are known by their position, so a translation follows its step's words. */
function keyAfterMove({ key, original }: Translation, { contentItems }: PathwayDefinition): string {
  const item = fieldOf(key) === 'step' && contentItems.find(({ id }) => key.startsWith(id));
  if (!item) return key;
  const keys = item.steps.flatMap((step, position) =>
    step === original ? `${item.id}/step${position + 1}` : []
  );
  return keys.includes(key) ? key : (keys[0] ?? key);
}
