/**
 * The position of the first item that passes, or the length if none does. The list must be in an
 * order in which every later item passes too, so that it can be searched by halves.
 */
export function firstWhere<Item>(items: Item[], passes: (item: Item) => boolean): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const item = items[middle];
    if (item !== undefined && passes(item)) high = middle;
    else low = middle + 1;
  }
  return low;
}
