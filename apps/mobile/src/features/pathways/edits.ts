import type { PathwayDocument } from '@mendalong/shared/contracts/drafts';
import type { Assessment, PathwayDefinition } from '@mendalong/shared/contracts/pathways';

/** A change to a draft. It is a function so that it can be made again on a later revision. */
export type Edit = (pathway: PathwayDocument) => PathwayDocument;

type ListName = Exclude<keyof PathwayDefinition, 'language' | 'translations'>;

interface Identified {
  id: string;
}

/** Replaces the item that has its id, or else adds it at the end. */
export function including<Item extends Identified>(items: Item[], item: Item): Item[] {
  if (!isListed(items, item)) return [...items, item];
  return items.map((other) => (other.id === item.id ? item : other));
}

export function without<Item extends Identified>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

/** The ticked ids, after a tap on one of their boxes. */
export function toggled(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}

export function swapped<Item extends Identified>(
  items: Item[],
  oneId: string,
  otherId: string
): Item[] {
  const one = items.find(({ id }) => id === oneId);
  const other = items.find(({ id }) => id === otherId);
  if (!one || !other) return items;
  return items.map((item) => {
    if (item === one) return other;
    return item === other ? one : item;
  });
}

export function isListed(items: Identified[], { id }: Identified): boolean {
  return items.some((item) => item.id === id);
}

export function editDefinition(
  change: (definition: PathwayDefinition) => Partial<PathwayDefinition>
): Edit {
  return (pathway) => ({
    ...pathway,
    definition: { ...pathway.definition, ...change(pathway.definition) },
  });
}

export function saveItem<List extends ListName>(
  list: List,
  item: NonNullable<PathwayDefinition[List]>[number]
): Edit {
  return editDefinition((definition) => ({
    [list]: including<Identified>(definition[list] ?? [], item),
  }));
}

export function removeItem(list: ListName, id: string): Edit {
  return editDefinition((definition) => ({
    [list]: without<Identified>(definition[list] ?? [], id),
  }));
}

export function swapItems(list: ListName, oneId: string, otherId: string): Edit {
  return editDefinition((definition) => ({
    [list]: swapped<Identified>(definition[list] ?? [], oneId, otherId),
  }));
}

/** Changes only some fields of the latest assessment, so that other edits to it are kept. */
export function editAssessment(
  opened: Assessment,
  change: (assessment: Assessment) => Partial<Assessment>
): Edit {
  return editDefinition(({ assessments }) => {
    const current = assessments.find(({ id }) => id === opened.id) ?? opened;
    return { assessments: including(assessments, { ...current, ...change(current) }) };
  });
}
