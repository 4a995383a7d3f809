import { cleanLine } from '../text/cleanLine';

/** An iPhone's keyboard curls the apostrophe, a computer's does not, and many people leave it out. */
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
const BETWEEN_WORDS = /[\s\p{P}]+/u;

/** English and Spanish endings, where enough of the word is left to tell it from others. */
const ENDING = /(?<=.{4})(ing|ies|es|ed|e|y)$|(?<=.{3})s$/;

function fold(text: string): string {
  return cleanLine(text).normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '').toLowerCase();
}

/** A text's words, without their case, accents or punctuation. */
export function plainWordsOf(text: string): string[] {
  return fold(text).split(BETWEEN_WORDS).filter(Boolean);
}

/** The items that hold every word, in any order, whatever its case, accents or ending. */
export function searchIn<Item>(
  items: Item[],
  search: string,
  textsOf: (item: Item) => string[]
): Item[] {
  if (search.trim() === '') return items;
  const stems = plainWordsOf(search).map((word) => word.replace(ENDING, ''));
  return items.filter((item) => {
    const text = fold(textsOf(item).join(' '));
    return stems.every((stem) => text.includes(stem));
  });
}
