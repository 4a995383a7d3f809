const ACCENTS = /[\u0300-\u036f]/g;

/** An iPhone's keyboard curls the apostrophe, and a computer's does not. */
function fold(text: string): string {
  return text.normalize('NFD').replace(ACCENTS, '').replaceAll('’', "'").toLowerCase();
}

/** The items that hold every word, in any order, whatever its case or accents. */
export function searchIn<Item>(
  items: Item[],
  search: string,
  textsOf: (item: Item) => string[]
): Item[] {
  if (search.trim() === '') return items;
  const words = fold(search).split(/\s+/);
  return items.filter((item) => {
    const text = fold(textsOf(item).join(' '));
    return words.every((word) => text.includes(word));
  });
}
