import type { ReadingField } from '../contracts/alertRules';
import type { Language } from '../text/language';
import { fieldOf, isReportable, typeOfField } from './catalogue';
import { readingWords } from './readingWords';
import { toShown, type Unit } from './units';

const WORDS = {
  en: {
    systolic: 'The top number is outside',
    diastolic: 'The bottom number is outside',
    other: 'That is outside',
    range: (min: string, max: string) => `${min} to ${max}`,
    advice: 'Please measure again. If it is right, or you feel unwell, call your care team.',
  },
  es: {
    systolic: 'El número superior está fuera del intervalo',
    diastolic: 'El número inferior está fuera del intervalo',
    other: 'Está fuera del intervalo',
    range: (min: string, max: string) => `de ${min} a ${max}`,
    advice: 'Vuelva a medir. Si es correcto o se siente mal, llame a su equipo de atención.',
  },
};

/** For example: "That is outside 10 to 900 mg/dL (0.6 to 49.9 mmol/L)." */
export function describeLimits(field: ReadingField, language: Language): string {
  const words = WORDS[language];
  const { min, max, units } = fieldOf(field);

  // Rounded inwards to a tenth, so that both ends can be typed.
  function rangeIn(unit: Unit): string {
    const lowest = (Math.ceil(toShown(min, unit, 4) * 10) / 10).toLocaleString(language);
    const highest = (Math.floor(toShown(max, unit, 4) * 10) / 10).toLocaleString(language);
    const range = `${words.range(lowest, highest)} ${readingWords[language].unit[unit]}`;
    return unit === units[0] ? range : `(${range})`;
  }

  const opening = field === 'systolic' || field === 'diastolic' ? words[field] : words.other;
  const sentence = `${opening} ${units.map(rangeIn).join(' ')}.`;
  return isReportable(typeOfField(field)) ? `${sentence} ${words.advice}` : sentence;
}
