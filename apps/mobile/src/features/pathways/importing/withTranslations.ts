import type { Translation } from '@mendalong/shared/contracts/translations';
import { editDefinition, type Edit } from '../edits';

/** Saves an imported questionnaire's translations in the same step as its questions. */
export function withTranslations(edit: Edit, imported: Translation[] = []): Edit {
  if (imported.length === 0) return edit;
  const importedKeys = new Set(imported.map(({ key }) => key));
  const addTranslations = editDefinition(({ translations = [] }) => ({
    translations: [...translations.filter(({ key }) => !importedKeys.has(key)), ...imported],
  }));
  return (pathway) => addTranslations(edit(pathway));
}
