import type { ReadingField } from '@mendalong/shared/contracts/alertRules';
import { fieldOf } from '@mendalong/shared/readings/catalogue';
import { readingWords } from '@mendalong/shared/readings/readingWords';
import { readAmount, type Unit } from '@mendalong/shared/readings/units';
import { isWithinLimits } from '@mendalong/shared/rules/measurementLimits';
import { plainWordsOf } from '@mendalong/shared/rules/search';
import type { Read } from './cells';
import { problemWords, unitNeeded } from './rowWords';

const OTHER_SPELLINGS: Partial<Record<Unit, string[]>> = {
  kg: ['kgs', 'kilos', 'kilograms', 'kilogramos'],
  lb: ['lbs', 'pounds', 'libras'],
  '°C': ['celsius'],
  '°F': ['fahrenheit'],
  hours: ['h', 'hrs'],
  degrees: ['deg'],
};

const AMOUNT_AND_UNIT = /^([\d.,\s]*)(.*)$/;
const UNIT_AT_END = /[\s,_-]+((in|en) )?(kgs?|lbs?|mmhg|bpm|ml|mg\/dl|mmol\/l|[°º][cf]|%)$/i;

export function withoutUnit(heading: string): string {
  return heading.replace(UNIT_AT_END, '');
}

/** In the stored unit. Where there is a choice of units, the cell or its heading must name one. */
export function readTarget(cell: string, heading: string, field: ReadingField): Read<number> {
  const { units } = fieldOf(field);
  const [, amount = '', suffix = ''] = AMOUNT_AND_UNIT.exec(cell) ?? [];
  if (amount.trim() === '') return { fault: problemWords('notANumber') };

  const [unit, otherUnit] = suffix
    ? units.filter((one) => isSpellingOf(one, suffix))
    : unitsByHeading(units, heading);
  if (!unit || otherUnit) return { fault: unitNeeded(units) };

  const read = readAmount(amount, unit);
  if ('problem' in read) return { fault: problemWords(read.problem) };
  return isWithinLimits(field, read.value) ? read : { fault: problemWords(`${field}OutOfRange`) };
}

function unitsByHeading(units: readonly Unit[], heading: string): readonly Unit[] {
  if (units.length === 1) return units;
  return units.filter((unit) =>
    spellingsOf(unit).some((spelling) => ` ${plain(heading)} `.includes(` ${spelling} `))
  );
}

function isSpellingOf(unit: Unit, text: string): boolean {
  return spellingsOf(unit).includes(plain(text));
}

function spellingsOf(unit: Unit): string[] {
  return [unit, readingWords.es.unit[unit], ...(OTHER_SPELLINGS[unit] ?? [])].map(plain);
}

function plain(text: string): string {
  return plainWordsOf(text.replace(/[°º]/g, ' ')).join(' ');
}
