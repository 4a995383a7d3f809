import { languageOf } from '../text/language';
import {
  numberNamed,
  type Coding,
  type Concept,
  type ContainedResource,
  type Extensible,
  type Item,
} from './fhirQuestionnaire';
import { codingWording, itemWording, wordingOf, type Languages, type Wording } from './wording';

export interface Choice {
  label: Wording;
  /** What the file's conditions call it. It is never taken for points. */
  code: string | undefined;
  /** Null where the file gives none. */
  points: number | null;
}

const NAMES_FOR_POINTS = [
  'itemWeight',
  'ordinalValue',
  'questionnaire-ordinalValue',
  'valueset-ordinalValue',
  'codesystem-ordinalValue',
  'iso21090-CO-value',
];

const YES_AND_NO = [
  { words: { en: 'Yes', es: 'Sí' }, code: 'true', points: 1 },
  { words: { en: 'No', es: 'No' }, code: 'false', points: 0 },
];

export function valueSetAddressOf(item: Item): string | undefined {
  return item.answerValueSet ?? item.options?.reference;
}

/** Null if the file does not list the choices, and only refers to them. */
export function choicesOf(
  item: Item,
  contained: ContainedResource[],
  languages: Languages
): Choice[] | null {
  if (item.type === 'boolean') return yesAndNo(itemWording(item, languages), languages);

  const defined = contained.flatMap(({ url, concept }) => inSystem(url, flattened(concept)));
  const options = [...item.answerOption, ...item.option];
  if (options.length > 0) {
    return options.map((option) => {
      const { valueCoding, valueString, _valueString, valueInteger } = option;
      if (valueCoding) {
        const coded = choiceOf(valueCoding, defined, languages);
        return { ...coded, points: pointsOf(option) ?? coded.points };
      }
      const code = String(valueString ?? valueInteger ?? '');
      return { label: wordingOf(code, _valueString, languages), code, points: pointsOf(option) };
    });
  }

  const [address] = valueSetAddressOf(item)?.split('|') ?? [];
  if (address === undefined) return null;
  const valueSet = contained.find(({ resourceType, id, url }) =>
    [url, `#${id}`, `${resourceType}/${id}`].includes(address)
  );
  if (!valueSet) return null;

  const listed = listedIn(valueSet, contained);
  const expanded = flattened(valueSet.expansion?.contains ?? []);
  const definitions = [...listed.flat(), ...defined];
  const isListedInFull =
    valueSet.compose?.exclude.length === 0 && listed.every((part) => part.length > 0);
  if (expanded.length === 0 && !isListedInFull) return null;
  const codings = expanded.length > 0 ? expanded : listed.flat();
  return codings.map((coding) => choiceOf(coding, definitions, languages));
}

/** A file does not spell these out, so they follow the languages of their question. */
function yesAndNo(question: Wording, { pathway }: Languages): Choice[] {
  const language = languageOf(question.language);
  return YES_AND_NO.map(({ words, code, points }) => {
    const translation = question.translation && (pathway === 'en' ? words.es : words.en);
    return { label: { original: words[language], language, translation }, code, points };
  });
}

/** The codes of each part of a value set. A part whose codes are not all in the file is empty. */
function listedIn(valueSet: ContainedResource, contained: ContainedResource[]): Coding[][] {
  return (valueSet.compose?.include ?? []).map(({ system, concept, valueSet: others, filter }) => {
    if (others.length > 0 || filter.length > 0) return [];
    if (concept.length > 0) return inSystem(system, concept);
    const whole = contained.find(({ url, content }) => url === system && content !== 'fragment');
    return inSystem(system, flattened(whole?.concept ?? []));
  });
}

/** A code's label and points may be given where it is used, or only where it is defined. */
function choiceOf(coding: Coding, definitions: Coding[], languages: Languages): Choice {
  const mentions = [
    coding,
    ...definitions.filter(({ system, code }) => system === coding.system && code === coding.code),
  ];
  const label = codingWording(mentions, languages);
  return {
    label: label.original ? label : wordingOf(coding.code, undefined, languages),
    code: coding.code,
    points: mentions.map(pointsOfCoding).find((points) => points !== null) ?? null,
  };
}

function pointsOf(element: Extensible): number | null {
  return numberNamed(element, ...NAMES_FOR_POINTS);
}

function pointsOfCoding(coding: Coding): number | null {
  const property = coding.property.find(({ code = '' }) => NAMES_FOR_POINTS.includes(code));
  return pointsOf(coding) ?? property?.valueDecimal ?? property?.valueInteger ?? null;
}

function inSystem(system: string | undefined, codings: Coding[]): Coding[] {
  return codings.map((coding) => ({ ...coding, system }));
}

/** An abstract concept is a heading, which cannot be chosen. */
function flattened(concepts: Concept[]): Coding[] {
  return concepts.flatMap((concept) => [
    ...(concept.abstract ? [] : [concept]),
    ...flattened([...concept.concept, ...concept.contains]),
  ]);
}
