import { extensionNamed, numberNamed, type Item } from './fhirQuestionnaire';

const NUMBER_TYPES = ['integer', 'decimal', 'quantity'];
const NAME_OF_TOTAL =
  /\b(total|sum|mean|average|raw|summary|t)[ -]?score\b|\bscore total\b|^(total|score)\W*$|(puntuaci[oó]n|puntaje) total/i;

export function isQuestion({ type }: Item): boolean {
  return type !== 'group' && type !== 'display';
}

export function isNumber({ type }: Item): boolean {
  return NUMBER_TYPES.includes(type);
}

export function isFromZeroToTen(item: Item): boolean {
  return numberNamed(item, 'minValue') === 0 && numberNamed(item, 'maxValue') === 10;
}

export function isHidden(item: Item): boolean {
  return extensionNamed(item, 'questionnaire-hidden')?.valueBoolean === true;
}

export function hasConditionFormula(item: Item): boolean {
  return extensionNamed(item, 'sdc-questionnaire-enableWhenExpression') !== undefined;
}

/** Undefined for an item that is not calculated, and empty where its formula is kept elsewhere. */
export function formulaOf(item: Item): string | undefined {
  const extension = extensionNamed(
    item,
    'sdc-questionnaire-calculatedExpression',
    'questionnaire-calculatedExpression',
    'cqf-expression',
    'cqif-calculatedValue'
  );
  return extension && (extension.valueExpression?.expression ?? '');
}

export function unitOf(item: Item): string {
  const unit = extensionNamed(item, 'questionnaire-unit', 'questionnaire-unitOption')?.valueCoding;
  return unit?.display ?? unit?.code ?? '';
}

/**
 * Forms made from LOINC panels list their total as a plain number, so only its name tells. A "Pain
 * score" from 0 to 10 is still a question.
 */
export function isNamedAsTotal(item: Item): boolean {
  if (!isNumber(item) || item.text.includes('?')) return false;
  if (NAME_OF_TOTAL.test(item.text)) return true;
  return /score/i.test(unitOf(item)) && /\bscore\b/i.test(item.text) && !isFromZeroToTen(item);
}
