import type { PathwayDefinition } from '../contracts/pathways';

export interface PathwayVersion extends PathwayDefinition {
  versionId: string;
}

/** Finds an item that must be in the version, such as one that a foreign key names. Otherwise throws. */
export function itemOf<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`The version has no item ${id}.`);
  return item;
}
