import { fieldsIn } from '@mendalong/shared/contracts/fieldsIn';
import {
  contentWordsSchema,
  type ContentItem,
  type PathwayDefinition,
} from '@mendalong/shared/contracts/pathways';
import { isDeepStrictEqual } from 'node:util';
import { retranslatedIds } from './translationEdits';

/** The published articles and videos whose words, video, captions or translation differ in the draft. */
export function rewrittenIds(draft: PathwayDefinition, published?: PathwayDefinition): string[] {
  const retranslated = published ? retranslatedIds(draft, published) : [];
  return draft.contentItems
    .filter((item) => {
      const before = published?.contentItems.find(({ id }) => id === item.id);
      if (!before) return false;
      return (
        retranslated.includes(item.id) || !isDeepStrictEqual(whatItSays(before), whatItSays(item))
      );
    })
    .map(({ id }) => id);
}

/** The published articles and videos that stay read and understood once the draft is published. */
export function sameEditionIds(
  draft: PathwayDefinition,
  published: PathwayDefinition | undefined,
  smallCorrectionIds: string[]
): string[] {
  const rewritten = rewrittenIds(draft, published);
  const publishedIds = published?.contentItems.map(({ id }) => id) ?? [];
  return publishedIds.filter((id) => !rewritten.includes(id) || smallCorrectionIds.includes(id));
}

function whatItSays({ mediaId, captions, ...item }: ContentItem): object {
  return { ...fieldsIn(contentWordsSchema, item), mediaId, captions };
}
