import type { Item } from './fhirQuestionnaire';

/** An item, with what its place in the questionnaire says about it. */
export interface PlacedItem {
  item: Item;
  /** The groups and questions that it is nested in, outermost first. */
  parents: Item[];
  /** The headings and instructions that someone filling in the paper form would have read. */
  leadIn: Item[];
}

/** Every item at every depth, in reading order. */
export function placedItems(items: Item[], parents: Item[] = [], above: Item[] = []): PlacedItem[] {
  const placed: PlacedItem[] = [];
  // An instruction holds for the items after it, until another takes its place.
  let instructions: Item[] = [];
  let followsInstruction = false;

  for (const item of items) {
    const isInstruction = item.type === 'display';
    if (isInstruction) instructions = followsInstruction ? [...instructions, item] : [item];
    followsInstruction = isInstruction;

    const leadIn = [...above, ...instructions];
    placed.push({ item, parents, leadIn });
    placed.push(...placedItems(item.item, [...parents, item], [...leadIn, item]));
  }
  return placed;
}
